import {
  addResult,
  EMPTY_TRANSCRIPT,
  getProvisionalLength,
  getTranscriptText,
} from '../../src/dictation/transcript';

const partial = (transcript, details = {}) => ({
  transcript,
  isFinal: false,
  isUtteranceEnd: false,
  firstSegmentTimestamp: 0,
  receivedAt: 0,
  ...details,
});
const ended = (transcript, details = {}) =>
  partial(transcript, { isUtteranceEnd: true, ...details });
const final = (transcript, details = {}) => partial(transcript, { isFinal: true, ...details });

const accumulate = results => results.reduce(addResult, EMPTY_TRANSCRIPT);

test.each([
  ['replaces a revised partial result', [partial('By me'), partial('Buy milk')], 'Buy milk'],
  ['replaces a number that becomes digits', [partial('Twenty five'), partial('25')], '25'],
  [
    'replaces a partial result that is revised as the utterance ends',
    [partial('By me'), ended('Buy milk.', { receivedAt: 2000 })],
    'Buy milk.',
  ],
  [
    'replaces an utterance that the final result revises',
    [
      ended('By milk', { firstSegmentTimestamp: 1 }),
      final('Buy milk', { firstSegmentTimestamp: 1 }),
    ],
    'Buy milk',
  ],
  [
    'appends a restart that begins with the same word',
    [ended('Buy milk.'), partial('Buy'), partial('Buy bread')],
    'Buy milk. Buy bread',
  ],
  [
    'appends a restart that repeats the whole earlier utterance',
    [ended('Buy milk.'), partial('Buy'), partial('Buy milk'), ended('Buy milk powder.')],
    'Buy milk. Buy milk powder.',
  ],
  [
    'appends a restart after a pause with no metadata',
    [partial('Buy milk'), partial('And', { receivedAt: 2000 })],
    'Buy milk and',
  ],
  [
    'appends a restart after a pause in which the result was repeated',
    [
      partial('Buy milk'),
      partial('Buy milk', { receivedAt: 1900 }),
      partial('And', { receivedAt: 2000 }),
    ],
    'Buy milk and',
  ],
  [
    'appends a restart that only its length reveals',
    [partial('Call the dentist'), partial('Next')],
    'Call the dentist Next',
  ],
  [
    'appends the same words at a later timestamp',
    [
      ended('Stretch.', { firstSegmentTimestamp: 1 }),
      ended('Stretch.', { firstSegmentTimestamp: 4 }),
    ],
    'Stretch. Stretch.',
  ],
  [
    'extends a cumulative transcript after an utterance ends',
    [ended('Buy milk.'), partial('Buy milk and')],
    'Buy milk and',
  ],
  [
    'takes a cumulative final result after a restart once',
    [ended('Buy milk.'), partial('Call'), partial('Call Jo'), final('Buy milk. Call Jo.')],
    'Buy milk. Call Jo.',
  ],
  [
    'continues a sentence across a pause',
    [ended('Buy milk.'), partial('And tea')],
    'Buy milk and tea',
  ],
  ['ignores a repeated result', [ended('Buy milk.'), final('Buy milk.')], 'Buy milk.'],
  ['ignores an empty final result', [partial('Buy milk'), final('')], 'Buy milk'],
  ['joins Japanese without a space', [ended('牛乳を買う'), partial('明日')], '牛乳を買う明日'],
  ['extends cumulative Japanese', [ended('牛乳を'), partial('牛乳を買う')], '牛乳を買う'],
])('%s', (_, results, expectedText) => {
  expect(getTranscriptText(accumulate(results))).toBe(expectedText);
});

test('counts only the unfinished utterance as provisional', () => {
  expect(getProvisionalLength(accumulate([ended('Buy milk'), partial('And tea')]))).toBe(7);
});

test('counts nothing as provisional after an empty final result', () => {
  expect(getProvisionalLength(accumulate([partial('Buy milk'), final('')]))).toBe(0);
});
