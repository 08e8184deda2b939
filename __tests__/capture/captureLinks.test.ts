import { isCaptureUrl, parseCaptureUrl } from '../../src/capture/captureLinks';

test.each([
  ['app://capture?text=a', true],
  ['tickjot://capture?text=a', true],
  ['Tickjot://capture/?text=a', true],
  ['tickjot://capture', true],
  ['tickjot://captured?text=a', false],
  ['tickjot://task?file=a.md', false],
  ['https://capture?text=a', false],
])('isCaptureUrl(%s) is %s', (url, expected) => {
  expect(isCaptureUrl(url)).toBe(expected);
});

test.each([
  ['text=C%2B%2B%20%26%2050%25', 'C++ & 50%'],
  ['text=C++ & 50%', 'C++ & 50%'],
  ['text=%F0%9F%8E%89%20Caf%C3%A9', '🎉 Café'],
  ['text=100%%20sure%20%E9%20%F0%9F%20%zz', '100% sure %E9 %F0%9F %zz'],
  ['text=%2541', '%41'],
  ['text=Room #4', 'Room #4'],
  ['source=shortcut&text=Milk', 'Milk'],
  ['text=Nul%00byte', 'Nulbyte'],
  ['text=Call%20Ann%20tomorrow', 'Call Ann tomorrow'],
  ['text=%23important', '\\#important'],
])('the query %s gives the text %s', (query, text) => {
  expect(parseCaptureUrl(`app://capture?${query}`)).toEqual({ text, note: '' });
});

test('lines after the first become the note', () => {
  const draft = parseCaptureUrl('app://capture?text=%0APack%0D%0ASocks%0AHat');
  expect(draft).toEqual({ text: 'Pack', note: 'Socks\nHat' });
});

test.each(['', '?text=', '?text=%20%0A', '?context=a'])('"%s" has no text', query => {
  expect(parseCaptureUrl(`app://capture${query}`)).toBe('emptyText');
});

test('an oversized text is rejected', () => {
  expect(parseCaptureUrl(`app://capture?text=${'a'.repeat(20_001)}`)).toBe('tooLong');
});
