import { expect, test } from 'vitest';

import { formatFeedback } from '../../scripts/formatFeedback.js';

test.each([
  ['line breaks', 'a\nb\r\nc', '  a\n  b\n  c'],
  ['tabs, emoji and CJK text', 'a\t👩‍👧 日本語', '  a\t👩‍👧 日本語'],
  ['an ANSI sequence', '\u001b[2J', '  \\u001b[2J'],
  ['an OSC sequence', '\u001b]0;title\u0007', '  \\u001b]0;title\\u0007'],
  ['a C1 control', '\u009b2J', '  \\u009b2J'],
  ['a carriage return and a backspace', 'a\rb\b', '  a\\u000db\\u0008'],
  ['a bidirectional override', '\u202eabc', '  \\u202eabc'],
])('formats text with %s', (_description, text, expectedBody) => {
  const output = formatFeedback({ id: 7, createdAt: new Date('2027-01-11T09:30:00Z'), text });

  expect(output).toBe(`#7 2027-01-11T09:30:00.000Z\n${expectedBody}`);
});
