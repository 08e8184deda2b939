import { parseDictation } from '../../src/dictation/parseDictation';
import cases from '../fixtures/dictation-cases.json';

// A Monday.
const currentDate = '2027-01-11';

const parseTexts = transcript =>
  parseDictation(transcript, { currentDate }).map(({ text }) => text);

test.each(cases)('$name', ({ transcript, expectedDrafts }) => {
  expect(parseDictation(transcript, { currentDate })).toEqual(expectedDrafts);
});

describe('ordinary titles', () => {
  test.each([
    'Buy a joint for the Sunday roast',
    'Sunday roast with the neighbours',
    'Check the deals on Black Friday',
    'Good Friday',
    'Call May',
    'Ask May about the keys',
    'Ask May first',
    'Book the hotel on the 3rd and 4th',
    'Block out March 3 to 7',
    'Wish Ann a happy Friday',
    'Pay Jan 20 for the tickets',
    'Watch Saturday Night Live',
    'Email April and June',
    'Ask if we may 2 extra guests',
    'Fix the sat nav',
    'Get the second key cut',
    'Book the 15th anniversary dinner',
    'Meet Sam on the 15th floor',
    'Read chapter 3 of 12',
    'Call the bank at 3 pm',
    'Stretch in 10 minutes',
    'Run for 30 days',
    'Watch Friday the 13th',
    'Watch Tomorrow Never Dies',
    'Watch “The Day After Tomorrow”',
    'Renew Psychology Today',
    'Cancel monday.com',
    'Print tomorrow’s agenda',
    'Book Friday night dinner',
    'Book a table for Saturday',
    'Move the meeting from Monday to Friday',
    'Take Monday and Tuesday off',
    'Choose Monday or Tuesday',
    'Water the plants every Sunday',
    'Type up the notes from last Friday',
    'Find the receipt from today',
    'Plan next week',
    'Plan the weekend',
    'Today is bin day',
    'Tomorrow',
    'Pay the invoice on February 30th',
    'File the letter dated March 3rd 2020',
    'Cut 3/4 of the plank',
    'Link [[Standup January 15th]]',
    'Write down the next task for Sam',
    'Choose my next task',
    'Ask about Sam’s next task',
    'Next task for the builder is tiling',
    'Polish the scratch that Tom made',
    'Fill the deep scratch that runs along the door',
    'Scratch that itch',
    'Try not to scratch that pan',
    'Flag important emails',
    'Ask why the feature flag failed',
    'Tell Jo the draft is ready for review',
    'Ask Sam to remind me to pay',
    'iPhone backup',
    'eBay the old bike',
    'Learn C++',
    'Ring the school at 9 a.m.',
    'Get some sun',
    'Remind me this is to be signed',
    'Call Jo, but not tomorrow',
    'Call Jo, not on Friday',
    'Call Jo today, or tomorrow',
    'Order the cake two days before March 3rd',
    'Renew the lease on March 3rd next year',
    'Discuss next task with Priya',
    'Focus on next task at work',
  ])('extracts nothing from %j', text => {
    expect(parseDictation(text, { currentDate })).toEqual([{ text, dueDate: null, flag: 'none' }]);
  });
});

describe('dates', () => {
  test.each([
    ['call the vet Thursday', 'Call the vet', '2027-01-14'],
    ['Call the vet on Monday.', 'Call the vet', '2027-01-18'],
    ['Call the vet this Monday', 'Call the vet', '2027-01-11'],
    ['Call the vet this coming Friday', 'Call the vet', '2027-01-15'],
    ['Call the vet next Friday', 'Call the vet', '2027-01-22'],
    ['Call the vet Tuesday next week', 'Call the vet', '2027-01-19'],
    ['Call the vet next week on Wednesday', 'Call the vet', '2027-01-20'],
    ['Call the vet the day after tomorrow', 'Call the vet', '2027-01-13'],
    ['Call the vet a week from Friday', 'Call the vet', '2027-01-22'],
    ['Call the vet three days from now', 'Call the vet', '2027-01-14'],
    ['Call the vet in a couple of days', 'Call the vet', '2027-01-13'],
    ['Call the vet in a fortnight', 'Call the vet', '2027-01-25'],
    ['Call the vet in two weeks’ time', 'Call the vet', '2027-01-25'],
    ['Call the vet in a week’s time', 'Call the vet', '2027-01-18'],
    ['Clear the shed this weekend', 'Clear the shed', '2027-01-16'],
    ['Clear the shed next weekend', 'Clear the shed', '2027-01-23'],
    ['Clear the shed next week', 'Clear the shed', '2027-01-18'],
    ['Clear the shed next month', 'Clear the shed', '2027-02-01'],
    ['Send the invoice by the end of the month', 'Send the invoice', '2027-01-31'],
    ['Send the invoice by end of week', 'Send the invoice', '2027-01-15'],
    ['Pay rent on the 15th', 'Pay rent', '2027-01-15'],
    ['Pay rent by the 1st.', 'Pay rent', '2027-02-01'],
    ['Pay rent on Friday the 15th', 'Pay rent', '2027-01-15'],
    ['Essay is due on the 3rd of May', 'Essay', '2027-05-03'],
    ['Essay due May first', 'Essay', '2027-05-01'],
    ['Call May on 5 May', 'Call May', '2027-05-05'],
    ['Renew the lease on Friday, January 22nd', 'Renew the lease', '2027-01-22'],
    ['Renew the lease March 3, 2028.', 'Renew the lease', '2028-03-03'],
    ['Renew the lease on January 11th', 'Renew the lease', '2027-01-11'],
    ['Throw a party on February 29th', 'Throw a party', '2028-02-29'],
    ['Take the bins out tonight', 'Take the bins out tonight', '2027-01-11'],
    ['Ring Dad this evening', 'Ring Dad this evening', '2027-01-11'],
    ['Ring Dad tomorrow morning', 'Ring Dad in the morning', '2027-01-12'],
    ['Ring Dad on Friday night', 'Ring Dad at night', '2027-01-15'],
    ['Ring Dad at 3:30 p.m. tomorrow.', 'Ring Dad at 3:30 p.m.', '2027-01-12'],
    ['Ring Dad, tomorrow, about the car', 'Ring Dad, about the car', '2027-01-12'],
    ['Ring Dad. Tomorrow.', 'Ring Dad', '2027-01-12'],
    ['Finish the slides before Friday', 'Finish the slides before Friday', '2027-01-15'],
    ['Submit the report, it’s due Friday.', 'Submit the report', '2027-01-15'],
    ['Fetch the keys at Sam’s tomorrow', 'Fetch the keys at Sam’s', '2027-01-12'],
    ['Get milk tomorrow as well', 'Get milk as well', '2027-01-12'],
    ['on Friday call the vet', 'Call the vet', '2027-01-15'],
    ['tomorrow take the bins out', 'Take the bins out', '2027-01-12'],
    ['Remind me tomorrow to call the bank', 'Call the bank', '2027-01-12'],
    ['Turn the heating on tomorrow', 'Turn the heating on', '2027-01-12'],
    ['Ask Jo to stop by Friday', 'Ask Jo to stop by', '2027-01-15'],
    ['Cook the Sunday roast on Saturday', 'Cook the Sunday roast', '2027-01-16'],
    ['Call the vet a week on Friday', 'Call the vet', '2027-01-22'],
    ['Call the vet two weeks tomorrow', 'Call the vet', '2027-01-26'],
    ['Call the vet in a week from Friday', 'Call the vet', '2027-01-22'],
    ['Call the vet on Tuesday of next week', 'Call the vet', '2027-01-19'],
    ['Call the vet Friday this week', 'Call the vet', '2027-01-15'],
    ['Call the vet by the end of next week', 'Call the vet', '2027-01-22'],
    ['Call the vet at the end of next month', 'Call the vet', '2027-02-28'],
    ['Call the vet no later than Friday', 'Call the vet', '2027-01-15'],
    ['Call the vet Tuesday 19th', 'Call the vet', '2027-01-19'],
    ['Call the vet Fri 15 Jan', 'Call the vet', '2027-01-15'],
    ['Call the vet thurs', 'Call the vet', '2027-01-14'],
    ['Call the vet on Sat', 'Call the vet', '2027-01-16'],
    ['Call the vet tmrw', 'Call the vet', '2027-01-12'],
    ['Call the vet tomorrow, no, Wednesday', 'Call the vet', '2027-01-13'],
    ['Call the vet on Friday. Sorry, I mean Thursday.', 'Call the vet', '2027-01-14'],
    ['Call the vet tomorrow regarding the bill', 'Call the vet regarding the bill', '2027-01-12'],
    ['Call Jo at 9 am tomorrow', 'Call Jo at 9 am', '2027-01-12'],
    ['Put the trash can out tomorrow', 'Put the trash can out', '2027-01-12'],
    ['Buy a hat tomorrow, sun cream too', 'Buy a hat, sun cream too', '2027-01-12'],
    ['The party is on Friday', 'The party is on Friday', '2027-01-15'],
    ['Ask if Jo can do Friday', 'Ask if Jo can do Friday', '2027-01-15'],
    ['Pay rent every month on the 1st', 'Pay rent every month on the 1st', '2027-02-01'],
    ['Swim once a week on Friday', 'Swim once a week on Friday', '2027-01-15'],
    ['Remind me on Friday at 5 to leave', 'Leave at 5', '2027-01-15'],
    ['Remind me tomorrow morning to call Jo', 'Call Jo in the morning', '2027-01-12'],
    ['Ask Jo tomorrow about the gig on Friday', 'Ask Jo about the gig on Friday', '2027-01-12'],
  ])('reads %j', (transcript, text, dueDate) => {
    expect(parseDictation(transcript, { currentDate })).toEqual([{ text, dueDate, flag: 'none' }]);
  });

  test.each([
    ['this weekend', '2027-01-17', '2027-01-17'],
    ['next week', '2027-01-17', '2027-01-18'],
    ['on the 31st', '2027-02-10', '2027-03-31'],
    ['tomorrow', '2027-12-31', '2028-01-01'],
    ['tomorrow', '2027-03-13', '2027-03-14'],
  ])('reads %j on %s as %s', (phrase, today, dueDate) => {
    expect(parseDictation(`Pay rent ${phrase}`, { currentDate: today })[0].dueDate).toBe(dueDate);
  });
});

describe('flags', () => {
  test.each([
    ['Fix the build flag agent working', 'agentWorking'],
    ['Fix the build. Flag needs input.', 'needsInput'],
    ['Fix the build, flag it as ready for review', 'readyForReview'],
    ['Fix the build, flagged failed', 'failed'],
    ['Fix the build and mark it as important', 'important'],
    ['Fix the build. Flag, important.', 'important'],
    ['Flag important, fix the build', 'important'],
  ])('reads %j', (transcript, flag) => {
    expect(parseDictation(transcript, { currentDate })).toEqual([
      { text: 'Fix the build', dueDate: null, flag },
    ]);
  });

  test('reads a flag that precedes the date', () => {
    expect(parseDictation('pay rent flag important tomorrow', { currentDate })).toEqual([
      { text: 'Pay rent', dueDate: '2027-01-12', flag: 'important' },
    ]);
  });
});

describe('commands', () => {
  test.each([
    ['buy milk next task call the vet', ['Buy milk', 'Call the vet']],
    ['Find someone to talk to Next task call the vet', ['Find someone to talk to', 'Call the vet']],
    ['Buy milk and next task call the vet', ['Buy milk', 'Call the vet']],
    ['Buy milk. OK, next task: call the vet', ['Buy milk', 'Call the vet']],
    ['Buy milk. Next task is to call the vet', ['Buy milk', 'Call the vet']],
    ['Buy milk next task issue the refund', ['Buy milk', 'Issue the refund']],
    ['Next task. Next task, buy milk', ['Buy milk']],
    ['Put the heating on next task buy milk', ['Put the heating on', 'Buy milk']],
    ['Buy milk next task list the old bike', ['Buy milk', 'List the old bike']],
    ['Get 2" screws next task get 3" nails', ['Get 2" screws', 'Get 3" nails']],
    ['Buy paint scratch that buy brushes', ['Buy brushes']],
    ['Buy milk\nCall the vet', ['Buy milk', 'Call the vet']],
    ['call the bank scratch that call the vet', ['Call the vet']],
    ['Call the bank tomorrow. No, scratch that.', []],
    ['Buy milk. Next task. Scratch that.', ['Buy milk']],
    ['Buy milk. Next task, please remind me to call the vet', ['Buy milk', 'Call the vet']],
  ])('splits %j', (transcript, expectedTexts) => {
    expect(parseTexts(transcript)).toEqual(expectedTexts);
  });
});

describe('other languages', () => {
  test('has no commands or dates', () => {
    const drafts = parseDictation('écrire next task 5 august.', { currentDate, locale: 'fr-FR' });
    expect(drafts).toEqual([{ text: 'Écrire next task 5 august', dueDate: null, flag: 'none' }]);
  });

  test('removes an ideographic full stop', () => {
    expect(parseDictation('牛乳を買う。', { currentDate, locale: 'ja-JP' })[0].text).toBe(
      '牛乳を買う',
    );
  });
});
