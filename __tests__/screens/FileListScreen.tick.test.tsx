import { screen, waitFor } from '@testing-library/react-native';
import {
  FRONTMATTER,
  getBody,
  getCircle,
  getTaskRow,
  getTaskTexts,
  holdWrites,
  LIST_PATH,
  pressAndFlush,
  pressButton,
  renderList,
} from '../support/fileList';

const TWO_TASKS = '- [ ] Call bank\n- [ ] Buy milk\n';
const REPEATING_TEXT = 'Water plants 🔁 every week';
const REPEATING_TASK = `- [ ] ${REPEATING_TEXT} 📅 2099-01-05\n`;
const EXIT_WAIT = { timeout: 10_000 };

const tickTask = text => pressAndFlush(getCircle(text));

test('acceptance: tapping the circle writes [x] to the file', async () => {
  const services = await renderList(TWO_TASKS);
  await tickTask('Call bank');
  expect(getBody(services)).toBe('- [x] Call bank\n- [ ] Buy milk\n');
});

test('a tick fills the circle, updates the count and plays a haptic', async () => {
  const services = await renderList(TWO_TASKS);
  await tickTask('Call bank');
  expect(getCircle('Call bank')).toBeChecked();
  expect(screen.getByText('Notes · 1 of 2 done')).toBeOnTheScreen();
  expect(services.haptics.playedEvents).toEqual(['taskCompleted']);
});

test('a tick renders only its own row again', async () => {
  await renderList('- [ ] A\n- [ ] B\n- [ ] C\n');
  // Every render of a row creates a new actions array.
  const getActions = () => ['A', 'B', 'C'].map(text => getTaskRow(text).props.accessibilityActions);
  const previousActions = getActions();
  await tickTask('B');
  const hasRendered = getActions().map((actions, index) => actions !== previousActions[index]);
  expect(hasRendered).toEqual([false, true, false]);
});

test('acceptance: a line edited elsewhere is reloaded and not written', async () => {
  const services = await renderList(TWO_TASKS);
  services.fileSystem.setContent(LIST_PATH, `${FRONTMATTER}- [ ] Call the bank\n`);
  await tickTask('Call bank');
  expect(screen.getByText('File changed elsewhere – reloaded')).toBeOnTheScreen();
  expect(getTaskTexts()).toEqual(['Call the bank']);
  expect(getBody(services)).toBe('- [ ] Call the bank\n');
});

test('a failed write reverts the circle and says why', async () => {
  const services = await renderList(TWO_TASKS);
  services.fileSystem.failNext('replaceFile', 'diskFull');
  await tickTask('Call bank');
  expect(getCircle('Call bank')).not.toBeChecked();
  expect(screen.getByText('Not saved: your iPhone is out of space.')).toBeOnTheScreen();
});

test('reopening a task takes it out of today’s count', async () => {
  await renderList(`${TWO_TASKS}- [ ] Post card\n- [ ] Pay rent\n`);
  for (const text of ['Call bank', 'Buy milk', 'Buy milk', 'Post card']) await tickTask(text);
  expect(screen.getByText(/That’s 2 today/)).toBeOnTheScreen();
});

describe('with completed tasks hidden', () => {
  test('a ticked row stays for a moment and then leaves', async () => {
    await renderList(TWO_TASKS, { showCompleted: false });
    await tickTask('Call bank');
    expect(getCircle('Call bank')).toBeChecked();
    await waitFor(() => expect(getTaskTexts()).toEqual(['Buy milk']), EXIT_WAIT);
  });

  test('Undo brings a row back after it has left', async () => {
    await renderList(TWO_TASKS, { showCompleted: false });
    await tickTask('Call bank');
    await waitFor(() => expect(getTaskTexts()).toEqual(['Buy milk']), EXIT_WAIT);
    await pressButton('Undo');
    expect(getTaskTexts()).toEqual(['Call bank', 'Buy milk']);
  });

  test('an open subtask of a completed task stays, and names its parent', async () => {
    await renderList('- [x] Plan trip\n  - [ ] Book train\n', { showCompleted: false });
    expect(getTaskTexts()).toEqual(['Book train']);
    expect(screen.getByText('Part of “Plan trip”')).toBeOnTheScreen();
  });
});

describe('a repeating task', () => {
  test('shows its tick first, and then the next occurrence', async () => {
    const releaseWrites = holdWrites(await renderList(REPEATING_TASK, { showCompleted: false }));
    await tickTask(REPEATING_TEXT);
    expect(getCircle(REPEATING_TEXT)).toBeChecked();
    await releaseWrites();
    await waitFor(() => expect(getCircle(REPEATING_TEXT)).not.toBeChecked(), EXIT_WAIT);
    expect(screen.getByText('12 Jan 2099')).toBeOnTheScreen();
  });

  test('whose next occurrence has other text leaves the rows around it alone', async () => {
    const text = 'Water plants 🔁 every week ⏳ 2099-01-05';
    holdWrites(await renderList(`- [ ] ${text}\n- [ ] Buy milk\n`));
    await tickTask(text);
    expect(getTaskTexts()).toEqual([text, 'Buy milk']);
  });

  test('is completed once by a double tap', async () => {
    const services = await renderList(REPEATING_TASK);
    const releaseWrites = holdWrites(services);
    await tickTask(REPEATING_TEXT);
    await tickTask(REPEATING_TEXT);
    await releaseWrites();
    expect(getBody(services).match(/\[x\]/g)).toHaveLength(1);
  });
});

describe('a finished list', () => {
  test('earns confetti on its last tick', async () => {
    await renderList(TWO_TASKS);
    const queryConfetti = () => screen.queryByTestId('confetti', { includeHiddenElements: true });
    await tickTask('Call bank');
    expect(queryConfetti()).toBeNull();
    await tickTask('Buy milk');
    expect(queryConfetti()).toBeOnTheScreen();
  });

  test.each([true, false])('says "All done here" with showCompleted %s', async showCompleted => {
    await renderList('- [x] Call bank\n- [ ] Buy milk\n', { showCompleted });
    await tickTask('Buy milk');
    expect(await screen.findByText('All done here', {}, EXIT_WAIT)).toBeOnTheScreen();
    expect(screen.getByText('You finished all 2. Enjoy it.')).toBeOnTheScreen();
  });

  test('plays no confetti when it is merely opened', async () => {
    await renderList('- [x] Call bank\n');
    expect(screen.queryByTestId('confetti', { includeHiddenElements: true })).toBeNull();
  });
});
