import { act, screen } from '@testing-library/react-native';
import {
  getField,
  openBankTask,
  pressControl,
  queryDetailForm,
  readHomeBody,
  setFieldText,
} from '../support/taskDetail';

describe('saving', () => {
  test('writes every changed field in one write', async () => {
    const services = await openBankTask();
    const replaceFile = jest.spyOn(services.fileSystem, 'replaceFile');
    await setFieldText('Task', 'Call the bank');
    await setFieldText('Note', 'Ask about fees');
    await pressControl('Important', 'radio');
    await pressControl('Save');
    expect(readHomeBody(services)).toBe('- [ ] Call the bank #important\n  Ask about fees\n');
    expect(replaceFile).toHaveBeenCalledTimes(1);
  });

  test('returns to the list, which shows the change', async () => {
    await openBankTask();
    await setFieldText('Task', 'Call the dentist');
    await pressControl('Save');
    expect(queryDetailForm()).toBeNull();
    expect(screen.getByRole('button', { name: 'Call the dentist' })).toBeOnTheScreen();
  });

  test('keeps the spelling of unchanged fields', async () => {
    const services = await openBankTask('* [ ] Call bank due:2031-02-03 #FAILED ^a1 \n\tOld\n');
    await setFieldText('Note', 'New');
    await pressControl('Save');
    expect(readHomeBody(services)).toBe('* [ ] Call bank due:2031-02-03 #FAILED ^a1 \n\tNew\n');
  });

  test('writes nothing when nothing changed', async () => {
    const services = await openBankTask();
    const replaceFile = jest.spyOn(services.fileSystem, 'replaceFile');
    await pressControl('Save');
    expect(queryDetailForm()).toBeNull();
    expect(replaceFile).not.toHaveBeenCalled();
  });

  test('can be undone from the list', async () => {
    const services = await openBankTask();
    await setFieldText('Task', 'Call the dentist');
    await pressControl('Save');
    await pressControl('Undo');
    expect(readHomeBody(services)).toBe('- [ ] Call bank\n');
  });

  test.each(['', '  \n', '#important'])('rejects the text %j beside the field', async text => {
    const services = await openBankTask();
    await setFieldText('Task', text);
    await pressControl('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('A task needs some text.');
    expect(readHomeBody(services)).toBe('- [ ] Call bank\n');
  });

  test('does not cut a task that is longer than the limit for new tasks', async () => {
    const text = `Call bank ${'again '.repeat(120)}today`;
    const services = await openBankTask(`- [ ] ${text}\n`);
    await setFieldText('Task', `${text}!`);
    await pressControl('Save');
    expect(readHomeBody(services)).toBe(`- [ ] ${text}!\n`);
  });
});

describe('note', () => {
  test('is edited as raw Markdown', async () => {
    await openBankTask('- [ ] Call bank\n  See [fees](https://example.com) ![](a.png)\n');
    expect(getField('Note')).toHaveDisplayValue('See [fees](https://example.com) ![](a.png)');
  });

  test('shows a thumbnail as soon as its embed is typed', async () => {
    await openBankTask(undefined, { 'files/card.png': 'png' });
    await setFieldText('Note', '![[card.png]]');
    expect(screen.getByRole('button', { name: 'Picture card.png' })).toBeOnTheScreen();
  });
});

describe('acceptance: flag', () => {
  test('Needs input is written to the line and shown in the list', async () => {
    const services = await openBankTask();
    await pressControl('Needs input', 'radio');
    await pressControl('Save');
    expect(readHomeBody(services)).toBe('- [ ] Call bank #needs-input\n');
    expect(screen.getByText('Needs input')).toBeOnTheScreen();
  });

  test.each([
    ['Failed', '- [ ] Call bank #failed\n'],
    ['None', '- [ ] Call bank\n'],
  ])('%s replaces the previous flag', async (choice, expectedBody) => {
    const services = await openBankTask('- [ ] Call bank #needs-input\n');
    await pressControl(choice, 'radio');
    await pressControl('Save');
    expect(readHomeBody(services)).toBe(expectedBody);
    expect(screen.queryByText('Needs input')).toBeNull();
  });
});

describe('due date', () => {
  beforeEach(() => {
    // Late on a Monday, when it is already Tuesday in UTC.
    jest.useFakeTimers({ now: new Date(2027, 0, 11, 23), advanceTimers: true });
  });
  afterEach(() => jest.useRealTimers());

  test.each([
    ['Tomorrow', '2027-01-12'],
    ['This weekend', '2027-01-16'],
    ['Next week', '2027-01-18'],
  ])('%s sets %s', async (shortcut, expectedDate) => {
    const services = await openBankTask();
    await pressControl(shortcut);
    await pressControl('Save');
    expect(readHomeBody(services)).toBe(`- [ ] Call bank 📅 ${expectedDate}\n`);
  });

  test('is chosen in the date picker', async () => {
    const services = await openBankTask();
    await pressControl('Due date, Pick a date');
    await setFieldText('Picked date', '2027-02-01');
    await pressControl('Confirm date');
    expect(screen.getByText('Monday, 1 February')).toBeOnTheScreen();
    await pressControl('Save');
    expect(readHomeBody(services)).toBe('- [ ] Call bank 📅 2027-02-01\n');
  });

  test('is cleared', async () => {
    const services = await openBankTask('- [ ] Call bank 📅 2027-01-11\n');
    await pressControl('Clear due date');
    await pressControl('Save');
    expect(readHomeBody(services)).toBe('- [ ] Call bank\n');
  });
});

describe('dictation', () => {
  test.each([
    ['Dictate task', 'about fees', '- [ ] Call bank about fees\n'],
    ['Dictate note', 'Ask about fees', '- [ ] Call bank\n  Ask about fees\n'],
  ])('Save during "%s" keeps the words', async (micLabel, speech, expectedBody) => {
    const services = await openBankTask();
    await pressControl(micLabel);
    await act(() => services.speech.emitResult(speech));
    await pressControl('Save');
    expect(readHomeBody(services)).toBe(expectedBody);
    expect(services.speech.isRecording()).toBe(false);
  });
});

describe('circle and Delete', () => {
  test('the circle ticks the task at once and keeps unsaved text', async () => {
    const services = await openBankTask();
    await setFieldText('Note', 'Ask about fees');
    await pressControl('Done', 'checkbox');
    expect(readHomeBody(services)).toBe('- [x] Call bank\n');
    await pressControl('Save');
    expect(readHomeBody(services)).toBe('- [x] Call bank\n  Ask about fees\n');
  });

  test('Delete removes the block and returns to the list', async () => {
    const services = await openBankTask('- [ ] Call bank\n  Note\n- [ ] Pay rent\n');
    await pressControl('Delete');
    expect(readHomeBody(services)).toBe('- [ ] Pay rent\n');
    expect(queryDetailForm()).toBeNull();
  });

  test('Delete can be undone', async () => {
    const services = await openBankTask('- [ ] Call bank\n  Note\n');
    await pressControl('Delete');
    await pressControl('Undo');
    expect(readHomeBody(services)).toBe('- [ ] Call bank\n  Note\n');
  });
});
