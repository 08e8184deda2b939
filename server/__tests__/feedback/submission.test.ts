import { describe, expect, test } from 'vitest';

import { startTestServer } from '../support/fixtures.js';
import { postFeedback, readError } from '../support/requests.js';

describe('a valid submission', () => {
  test('gets 204 with an empty body', async () => {
    const response = await postFeedback(await startTestServer());

    expect(response.status).toBe(204);
    expect(await response.text()).toBe('');
  });

  test.each([
    ['whitespace and line breaks', '  One\r\n\ttwo\n'],
    ['right-to-left, CJK and emoji text', 'مرحبا 日本語 👩‍👩‍👧'],
    ['SQL and HTML syntax', `'); drop table feedback; -- <b>$1</b>`],
    ['5,000 ASCII characters', 'a'.repeat(5000)],
    ['5,000 astral characters', '😀'.repeat(5000)],
    ['5,000 characters that JSON escapes', '\u0001'.repeat(5000)],
  ])('with %s is stored unchanged', async (_description, text) => {
    const server = await startTestServer();

    await postFeedback(server, { text });

    expect(await server.readFeedbackTexts()).toEqual([text]);
  });

  test('truncated inside a surrogate pair is stored with U+FFFD', async () => {
    const server = await startTestServer();

    await postFeedback(server, { text: 'Hi 😀'.slice(0, -1) });

    expect(await server.readFeedbackTexts()).toEqual(['Hi \uFFFD']);
  });

  test.each([
    [{ device: 'iPhone 16', appVersion: '1.2' }, 'Hello\nDevice: iPhone 16, App version: 1.2'],
    [{ device: 'iPhone 16' }, 'Hello\nDevice: iPhone 16'],
    [{ appVersion: '1.2' }, 'Hello\nApp version: 1.2'],
    [{ device: ' ', appVersion: '' }, 'Hello'],
  ])('with %j is stored as %j', async (deviceFields, expectedText) => {
    const server = await startTestServer();

    await postFeedback(server, { text: 'Hello', ...deviceFields });

    expect(await server.readFeedbackTexts()).toEqual([expectedText]);
  });

  test('has a text limit that excludes the device line', async () => {
    const submission = { text: 'a'.repeat(5000), device: 'iPhone 16' };

    const response = await postFeedback(await startTestServer(), submission);

    expect(response.status).toBe(204);
  });
});

describe('an invalid submission gets 400 with the cause and is not stored', () => {
  test.each([
    ['empty text', { text: '' }, /^text: must not be blank$/],
    ['whitespace text', { text: ' \n\t\u00A0\u3000' }, /^text: must not be blank$/],
    ['5,001 characters', { text: 'a'.repeat(5001) }, /^text: must have at most 5000 characters$/],
    ['a NUL in text', { text: 'a\0b' }, /^text: must not contain a NUL/],
    ['missing text', {}, /^text: .*expected string/],
    ['numeric text', { text: 1 }, /^text: .*expected string/],
    ['an unknown field', { text: 'a', email: 'b' }, /^body: Unrecognized key: "email"$/],
    ['an array body', [], /^body: .*expected object/],
    ['a null body', null, /^body: .*expected object/],
    ['a line feed in device', { text: 'a', device: 'b\nc' }, /^device: .*line breaks/],
    ['U+2028 in device', { text: 'a', device: 'b\u2028c' }, /^device: .*line breaks/],
    ['a NUL in device', { text: 'a', device: 'b\0' }, /^device: .*control characters/],
    ['a long device', { text: 'a', device: 'b'.repeat(101) }, /^device: .*at most 100/],
    ['a carriage return in appVersion', { text: 'a', appVersion: '1\r2' }, /^appVersion: .*line/],
  ])('%s', async (_description, submission, expectedError) => {
    const server = await startTestServer();

    const { status, error } = await readError(await postFeedback(server, submission));

    expect(status).toBe(400);
    expect(error).toMatch(expectedError);
    expect(await server.readFeedbackTexts()).toEqual([]);
  });
});
