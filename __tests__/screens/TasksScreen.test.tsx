import { act, fireEvent, screen } from '@testing-library/react-native';
import { TAGGED } from '../support/createTestStore';
import { getCircle, getTaskRow, getTaskTexts } from '../support/fileList';
import {
  chooseDirectory,
  flushPromises,
  renderApp,
  renderAppWithVault,
} from '../support/renderApp';
import { pressTab, renderTasksTab, searchTasks, tickTask } from '../support/tasksTab';
import { advanceClock, installFakeClock, pressButton } from './capture/captureSheet';

const ROW_EXIT_MS = 1300;
const HOUR_MS = 3_600_000;
const BODIES = {
  'Home.md': '- [ ] Sort photos\n- [ ] Pay rent 📅 2027-01-12\n- [ ] Call bank 📅 2027-01-08\n',
  'Work.md': '- [ ] Send résumé #important\n  Ask Zoë first\n- [x] Book room\n',
};

const getHeadings = () => screen.getAllByRole('heading').map(heading => heading.props.children);
const getList = () => screen.getByTestId('tasks', { includeHiddenElements: true });

installFakeClock();

describe('groups', () => {
  test('come in order, with Anytime collapsed', async () => {
    await renderTasksTab(BODIES);
    expect(getHeadings()).toEqual(['Tasks', 'Today', 'Needs you', 'Coming up']);
    expect(getTaskTexts()).toEqual(['Call bank', 'Send résumé', 'Pay rent']);
  });

  test('a row names its file', async () => {
    await renderTasksTab(BODIES);
    expect(getTaskRow('Call bank')).toHaveAccessibleName('Call bank, Since Friday, Home');
  });

  test('a row that is due today does not repeat its heading', async () => {
    await renderTasksTab({ 'Home.md': '- [ ] Call bank 📅 2027-01-11\n' });
    expect(screen.getAllByText('Today')).toHaveLength(1);
  });

  test('Anytime expands on a press', async () => {
    await renderTasksTab(BODIES);
    await pressButton('Anytime, 1 task');
    expect(getTaskTexts()).toContain('Sort photos');
  });

  test('Anytime starts expanded when it is alone, and stays so', async () => {
    const { fileSystem, lifecycle } = await renderTasksTab({ 'a.md': '- [ ] A\n- [ ] B\n' });
    fileSystem.setContent('a.md', `${TAGGED}- [ ] A\n- [ ] B #failed\n`);
    await act(() => lifecycle.emit('foreground'));
    await flushPromises();
    expect(getTaskTexts()).toEqual(['B', 'A']);
  });

  test('roll over at midnight', async () => {
    await renderTasksTab({ 'a.md': '- [ ] Pay rent 📅 2027-01-12\n' });
    await advanceClock(15 * HOUR_MS);
    expect(screen.getByText('Tuesday 12 January')).toBeOnTheScreen();
    expect(getHeadings()).toEqual(['Tasks', 'Today']);
  });

  test('follow a pull to rescan', async () => {
    const { fileSystem } = await renderTasksTab(BODIES);
    fileSystem.setContent('Work.md', `${TAGGED}- [ ] Fix build #failed\n`);
    await act(() => getList().props.refreshControl.props.onRefresh());
    await flushPromises();
    expect(getTaskTexts()).toEqual(['Call bank', 'Fix build', 'Pay rent']);
  });

  test('are not recomputed while another screen has the focus', async () => {
    await renderTasksTab(BODIES);
    await pressTab('Lists');
    await pressButton(/^Home,/);
    const rows = getList().props.data;
    await tickTask('Call bank');
    expect(getList().props.data).toBe(rows);
  });

  test('grow by a page when the end comes into view', async () => {
    await renderTasksTab({ 'a.md': '- [ ] Task\n'.repeat(150) });
    const countTasks = () => getList().props.data.filter(row => row.kind === 'task').length;
    expect(countTasks()).toBe(100);
    await fireEvent(getList(), 'endReached');
    expect(countTasks()).toBe(150);
  });
});

describe('a tick', () => {
  test('writes the file', async () => {
    const { fileSystem } = await renderTasksTab(BODIES);
    await tickTask('Call bank');
    expect(fileSystem.getContent('Home.md')).toContain('- [x] Call bank 📅 2027-01-08');
  });

  test('keeps the row in position for a second, then removes it', async () => {
    await renderTasksTab(BODIES);
    await tickTask('Send résumé');
    await advanceClock(900);
    expect(getTaskTexts()).toEqual(['Call bank', 'Send résumé', 'Pay rent']);
    expect(getCircle('Send résumé')).toBeChecked();
    await advanceClock(ROW_EXIT_MS);
    expect(getTaskTexts()).toEqual(['Call bank', 'Pay rent']);
  });

  test('is taken back by a second tap on the lingering row', async () => {
    await renderTasksTab(BODIES);
    await tickTask('Call bank');
    await tickTask('Call bank');
    await advanceClock(ROW_EXIT_MS);
    expect(getCircle('Call bank')).not.toBeChecked();
  });

  test('that fails to be written leaves the task open', async () => {
    const { fileSystem } = await renderTasksTab(BODIES);
    fileSystem.failNext('replaceFile', 'ioFailure');
    await tickTask('Call bank');
    await advanceClock(ROW_EXIT_MS);
    expect(getCircle('Call bank')).not.toBeChecked();
  });

  test('of a repeating task shows the next occurrence after the row has left', async () => {
    await renderTasksTab({ 'a.md': '- [ ] Water 🔁 every week 📅 2027-01-11\n' });
    await tickTask(/^Water/);
    expect(getHeadings()).toEqual(['Tasks', 'Today']);
    await advanceClock(ROW_EXIT_MS);
    expect(getHeadings()).toEqual(['Tasks', 'Coming up']);
  });

  test('fills the ring', async () => {
    await renderTasksTab({ 'a.md': '- [ ] A 📅 2027-01-11\n- [ ] B 📅 2027-01-11\n- [ ] C\n' });
    await tickTask('A');
    expect(screen.getByRole('img', { name: '1 of 2 done' })).toHaveTextContent('1');
  });

  test('does not render the other rows again', async () => {
    await renderTasksTab(BODIES);
    const { props } = getCircle('Pay rent');
    await tickTask('Call bank');
    await advanceClock(ROW_EXIT_MS);
    expect(getCircle('Pay rent').props).toBe(props);
  });
});

describe('search', () => {
  test.each([
    ['text, in any case', 'BANK', ['Call bank']],
    ['text without its accents', 'resume', ['Send résumé']],
    ['a note', 'zoe', ['Send résumé']],
    ['a file title', 'work', ['Send résumé']],
    ['several words in any order', ' rent  home ', ['Pay rent']],
    ['a task in the collapsed Anytime group', 'photos', ['Sort photos']],
  ])('finds %s', async (_, query, expectedTexts) => {
    await renderTasksTab(BODIES);
    await searchTasks(query);
    expect(getTaskTexts()).toEqual(expectedTexts);
  });

  test.each([
    ['curly', "Mum's gift", 'mum’s'],
    ['straight', 'Mum’s gift', "mum's"],
  ])('a %s apostrophe finds the other kind', async (_, text, query) => {
    await renderTasksTab({ 'a.md': `- [ ] ${text}\n` });
    await searchTasks(query);
    expect(getTaskTexts()).toEqual([text]);
  });

  test('finds a task beyond the first page', async () => {
    await renderTasksTab({ 'a.md': `${'- [ ] Task\n'.repeat(150)}- [ ] Needle\n` });
    await searchTasks('needle');
    expect(getTaskTexts()).toEqual(['Needle']);
  });

  test('says when no open task has all the words', async () => {
    await renderTasksTab(BODIES);
    await searchTasks('book room');
    expect(screen.getByText('No open task matches')).toBeOnTheScreen();
  });
});

describe('without rows', () => {
  test('the tab says that it is scanning', async () => {
    const { fileSystem } = await renderApp({ files: { 'a.md': `${TAGGED}- [ ] A\n` } });
    fileSystem.readFiles = () => new Promise(() => undefined);
    await chooseDirectory();
    await pressTab('Tasks');
    expect(screen.getByText('They appear here as they are found.')).toBeOnTheScreen();
  });

  test('the tab keeps looking while its only file downloads', async () => {
    const { fileSystem } = await renderApp({ files: { 'a.md': `${TAGGED}- [ ] A\n` } });
    fileSystem.setDownloadStatus('a.md', 'downloading');
    await chooseDirectory();
    await pressTab('Tasks');
    expect(screen.getByText('They appear here as they are found.')).toBeOnTheScreen();
  });

  test('the tab says that nothing is open', async () => {
    await renderTasksTab({ 'a.md': '- [x] A\n' });
    expect(screen.getByText('Nothing to do right now')).toBeOnTheScreen();
  });

  test('the tab celebrates the last tick', async () => {
    await renderTasksTab({ 'a.md': '- [ ] A\n' });
    await tickTask('A');
    await advanceClock(ROW_EXIT_MS);
    expect(screen.getByText('All done here')).toBeOnTheScreen();
  });

  test('the tab offers the files that the filter hides', async () => {
    await renderAppWithVault({ files: { 'a.md': '- [ ] Untagged\n' } });
    await pressTab('Tasks');
    await pressButton('Show that file');
    expect(getTaskTexts()).toEqual(['Untagged']);
  });
});
