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
  [
    'replaces a long number that becomes digits',
    [partial('Pay two hundred and fifty dollars'), partial('Pay $250')],
    'Pay $250',
  ],
  [
    'replaces a number that becomes digits after a pause',
    [partial('Buy two'), partial('Buy 2 lemons', { receivedAt: 2000 })],
    'Buy 2 lemons',
  ],
  ['replaces a number that grows', [partial('Pay 20'), partial('Pay 25')], 'Pay 25'],
  [
    'replaces words that are revised after a pause',
    [partial('By oat milk'), partial('Buy oat milk and', { receivedAt: 2000 })],
    'Buy oat milk and',
  ],
  [
    'ignores a partial result that falls back to the first word',
    [partial('Call the dentist about'), partial('Call'), partial('Call the dentist about Jo')],
    'Call the dentist about Jo',
  ],
  [
    'appends a restart after a pause in which only the punctuation changed',
    [
      partial('Buy oat milk'),
      partial('Buy oat milk.', { receivedAt: 1500 }),
      partial('Buy', { receivedAt: 2000 }),
      partial('Buy tea', { receivedAt: 2200 }),
    ],
    'Buy oat milk. Buy tea',
  ],
  [
    'replaces a partial result whose timestamp was a placeholder',
    [
      partial('Buy milk', { firstSegmentTimestamp: 0.01 }),
      ended('Buy milk.', { firstSegmentTimestamp: 2 }),
    ],
    'Buy milk.',
  ],
  [
    'appends one word that is said twice',
    [
      ended('Stretch.', { firstSegmentTimestamp: 1 }),
      partial('Stretch'),
      ended('Stretch.', { firstSegmentTimestamp: 4 }),
    ],
    'Stretch. Stretch.',
  ],
  [
    'appends a restart that seemed to extend the earlier utterance',
    [
      ended('Milk.', { firstSegmentTimestamp: 1 }),
      partial('Milk chocolate'),
      ended('Milk chocolate.', { firstSegmentTimestamp: 4 }),
    ],
    'Milk. Milk chocolate.',
  ],
  [
    'takes a cumulative final result that revises both utterances once',
    [ended('By oat milk.'), partial('Call Jo to morrow'), final('Buy oat milk. Call Jo tomorrow.')],
    'Buy oat milk. Call Jo tomorrow.',
  ],
  [
    'keeps a short utterance before a long one that begins with the same word',
    [
      ended('Buy milk.'),
      partial('Buy'),
      partial('Buy bread for the kids on the way home'),
      ended('Buy bread for the kids on the way home from work.'),
    ],
    'Buy milk. Buy bread for the kids on the way home from work.',
  ],
  [
    'ignores a final result that has only the last words',
    [partial('Buy milk and call Jo'), final('Call Jo')],
    'Buy milk and call Jo',
  ],
  [
    'appends a restart that ends with the earlier utterance',
    [partial('Milk.'), partial('Buy milk', { receivedAt: 2000 })],
    'Milk. Buy milk',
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
