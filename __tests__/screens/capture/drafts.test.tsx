import { act, fireEvent, screen } from '@testing-library/react-native';
import { flushPromises, relaunchApp } from '../../support/renderApp';
import {
  advanceClock,
  dictateDrafts,
  getDraftTexts,
  getTaskLines,
  HOME,
  installFakeClock,
  openCaptureSheet,
  pressButton,
  queryButton,
  startDictation,
  typeTask,
} from './captureSheet';

installFakeClock();

const TWO_TASKS = 'Call the vet by Friday, flag important. Next task, buy milk.';

async function editDraft(text, editedText) {
  await pressButton(text);
  await fireEvent.changeText(screen.getByLabelText('Task text'), editedText);
  await fireEvent(screen.getByLabelText('Task text'), 'blur');
}

async function chooseTarget(title) {
  await pressButton('Add to Inbox');
  await fireEvent.press(screen.getByRole('radio', { name: new RegExp(`^${title}`) }));
}

describe('editing', () => {
  test('a typed date gets a chip', async () => {
    await openCaptureSheet();
    await typeTask('Pay rent tomorrow');
    expect(queryButton('Remove Tomorrow')).toBeOnTheScreen();
  });

  test('Return starts another task', async () => {
    await openCaptureSheet();
    await typeTask('Pay rent');
    await fireEvent(screen.getByLabelText('New task'), 'submitEditing');
    expect(getDraftTexts()).toEqual(['Pay rent']);
  });

  test('Return in an empty row adds the drafts', async () => {
    const services = await dictateDrafts('Buy milk');
    await fireEvent(screen.getByLabelText('New task'), 'submitEditing');
    await flushPromises();
    expect(getTaskLines(services)).toEqual(['- [ ] Buy milk']);
  });

  test('removing a date chip puts its words back', async () => {
    const services = await dictateDrafts(TWO_TASKS);
    await pressButton('Remove Fri 15 Jan');
    await pressButton('Add 2 tasks');
    expect(getTaskLines(services)[0]).toBe('- [ ] Call the vet by Friday #important');
  });

  test('removing a flag chip puts its words back', async () => {
    await dictateDrafts(TWO_TASKS);
    await pressButton('Remove Important');
    expect(getDraftTexts()[0]).toBe('Call the vet, flag important');
  });

  test('a chip removed during the recording stays removed', async () => {
    const { speech } = await startDictation();
    await act(() => speech.emitResult('Call the vet tomorrow'));
    await pressButton('Remove Tomorrow');
    await act(() => speech.emitResult('Call the vet tomorrow. Next task, buy milk tomorrow'));
    await pressButton('Stop dictation');
    expect(getDraftTexts()).toEqual(['Call the vet tomorrow', 'Buy milk']);
  });

  test('a draft can be edited', async () => {
    const services = await dictateDrafts(TWO_TASKS);
    await editDraft('Buy milk', 'Buy oat milk today');
    await pressButton('Add 2 tasks');
    expect(getTaskLines(services)[1]).toBe('- [ ] Buy oat milk 📅 2027-01-11');
  });

  test('an emptied draft is removed', async () => {
    await dictateDrafts(TWO_TASKS);
    await editDraft('Buy milk', '');
    expect(getDraftTexts()).toEqual(['Call the vet']);
  });

  test('a draft can be removed', async () => {
    await dictateDrafts(TWO_TASKS);
    await pressButton('Remove Call the vet');
    expect(getDraftTexts()).toEqual(['Buy milk']);
  });

  test.each([
    [true, []],
    [false, ['Call the vet', 'Buy milk']],
  ])('Discard all, when confirmed is %s, leaves %j', async (isConfirmed, expectedTexts) => {
    const { dialogs } = await dictateDrafts(TWO_TASKS);
    dialogs.setConfirmationResult(isConfirmed);
    await pressButton('Discard all');
    expect(getDraftTexts()).toEqual(expectedTexts);
  });
});

describe('adding', () => {
  test('is disabled until there is text', async () => {
    await openCaptureSheet();
    await typeTask('  ');
    expect(queryButton('Add task')).toBeDisabled();
  });

  test('one Undo removes all the tasks', async () => {
    const services = await dictateDrafts(TWO_TASKS, { files: { 'Inbox.md': HOME } });
    await pressButton('Add 2 tasks');
    expect(getTaskLines(services)).toHaveLength(3);
    await pressButton('Undo');
    expect(services.fileSystem.getContent('Inbox.md')).toBe(HOME);
  });

  test('a double tap adds once', async () => {
    const services = await startDictation();
    await act(() => services.speech.emitResult('Buy milk'));
    const { onClick } = queryButton('Add task').props;
    await act(async () => [1, 2].forEach(() => onClick({ nativeEvent: {} })));
    await flushPromises();
    expect(getTaskLines(services)).toEqual(['- [ ] Buy milk']);
  });

  test('leaves the next sheet empty', async () => {
    await dictateDrafts(TWO_TASKS);
    await pressButton('Add 2 tasks');
    await pressButton('Add task');
    expect(screen.getByPlaceholderText('What’s on your mind?')).toHaveDisplayValue('');
  });

  test('writes the words beyond 500 characters to the note', async () => {
    const services = await dictateDrafts(`${'word '.repeat(100)}the rest`);
    await pressButton('Add task');
    expect(services.fileSystem.getContent('Inbox.md')).toMatch(/word\n\s+the rest\n$/);
  });

  test('writes the pasted lines that are too many to show', async () => {
    const services = await openCaptureSheet();
    await typeTask(Array.from({ length: 130 }, (_, index) => `Task ${index}`).join('\n'));
    expect(screen.getByText('and 30 more')).toBeOnTheScreen();
    await pressButton('Add 130 tasks');
    expect(getTaskLines(services)).toHaveLength(130);
  });

  test('writes to the file chosen with the target chip', async () => {
    const services = await dictateDrafts('Buy milk');
    await chooseTarget('Home');
    await pressButton('Add task');
    expect(getTaskLines(services, 'Home.md')).toEqual(['- [ ] Water the fern', '- [ ] Buy milk']);
  });

  test('offers to open a target that the filter hides', async () => {
    await dictateDrafts('Buy milk', { files: { 'Home.md': HOME, 'Ideas.md': '- [ ] Paint\n' } });
    await chooseTarget('Ideas');
    await pressButton('Add task');
    expect(screen.getByText('Added to Ideas, which your filter hides')).toBeOnTheScreen();
    expect(queryButton('Open')).toBeOnTheScreen();
  });
});

describe('drafts survive', () => {
  test('a failed write, and can be added again', async () => {
    const services = await dictateDrafts('Buy milk');
    services.fileSystem.failNext('createFile', 'diskFull');
    await pressButton('Add task');
    expect(getDraftTexts()).toEqual(['Buy milk']);
    await pressButton('Add task');
    expect(getTaskLines(services)).toEqual(['- [ ] Buy milk']);
  });

  test('a dismissal during the recording', async () => {
    const { speech } = await startDictation();
    await act(() => speech.emitResult(TWO_TASKS));
    await pressButton('Close');
    await pressButton('Add task');
    expect(getDraftTexts()).toEqual(['Call the vet', 'Buy milk']);
  });

  test('a relaunch on a later day, with the date that was meant', async () => {
    const services = await dictateDrafts('Buy milk tomorrow');
    await advanceClock(100);
    jest.setSystemTime(new Date(2027, 0, 12, 9));
    await relaunchApp(services);
    await pressButton('Add task');
    await pressButton('Add task');
    expect(getTaskLines(services)).toEqual(['- [ ] Buy milk 📅 2027-01-12']);
  });
});
