import { insertSpeech } from '../../src/dictation/spacing';

// "|" marks the caret.
test.each([
  ['|', 'Buy milk.', 'Buy milk.|'],
  ['Call|', 'Anna', 'Call Anna|'],
  ['Call |', 'Anna', 'Call Anna|'],
  ['Call|', 'The bank', 'Call the bank|'],
  ['Call Jo.|', 'The bank too', 'Call Jo. The bank too|'],
  ['Call |today', 'Anna.', 'Call Anna| today'],
  ['Call|, then eat', 'Anna.', 'Call Anna|, then eat'],
  ['Call (|)', 'Anna', 'Call (Anna|)'],
  ['Call "|"', 'Anna', 'Call "Anna|"'],
  ['Read "Emma"|', 'Again', 'Read "Emma" Again|'],
  ['First line\n|', 'The second', 'First line\nThe second|'],
  ['牛乳を|買う', '明日', '牛乳を明日|買う'],
  ['우유|', '사기', '우유 사기|'],
  ['اتصل|', 'بالبنك', 'اتصل بالبنك|'],
])('inserts into %j', (field, speech, expectedField) => {
  const [before, after] = field.split('|');
  const { text, caretIndex } = insertSpeech({ before, after }, speech);
  expect(`${text.slice(0, caretIndex)}|${text.slice(caretIndex)}`).toBe(expectedField);
});
