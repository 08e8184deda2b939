import { act, screen, userEvent } from '@testing-library/react-native';
import { navigationRef } from '../../src/navigation/navigationRef';
import { goBack } from '../support/goBack';
import {
  chooseDirectory,
  flushPromises,
  renderApp,
  renderAppWithVault,
} from '../support/renderApp';

const TASKS = '- [ ] One\n- [x] Two\n- [ ] Three\n';
const TAGGED = `---\ntags: [todo]\n---\n${TASKS}`;
const THREE_FILES = { 'a.md': TAGGED, 'b.md': TASKS, 'c.md': TASKS };

const pressButton = async name => userEvent.press(await screen.findByRole('button', { name }));
const getFileLabels = () =>
  screen
    .queryAllByRole('button', { name: /of \d+ open$/ })
    .map(row => row.props.accessibilityLabel);

async function pullToRefresh() {
  await act(() => screen.getByTestId('lists').props.refreshControl.props.onRefresh());
  await flushPromises();
}

describe('filter', () => {
  test('acceptance: only the file tagged todo is listed at first', async () => {
    await renderAppWithVault({ files: THREE_FILES });
    expect(getFileLabels()).toEqual(['a, 2 of 3 open']);
  });

  test('acceptance: switching the filter to any lists all three files', async () => {
    await renderAppWithVault({ files: THREE_FILES });
    await userEvent.press(screen.getByRole('tab', { name: 'Settings' }));
    await pressButton(/^Show files/);
    await userEvent.press(screen.getByRole('radio', { name: /^Any file/ }));
    await goBack();
    await userEvent.press(screen.getByRole('tab', { name: 'Lists' }));
    expect(getFileLabels()).toEqual(['a, 2 of 3 open', 'b, 2 of 3 open', 'c, 2 of 3 open']);
  });
});

describe('tree', () => {
  test('a directory starts collapsed', async () => {
    await renderAppWithVault({ files: { 'work/a.md': TAGGED } });
    expect(screen.getByRole('button', { name: /^work, folder/ })).toBeCollapsed();
    expect(getFileLabels()).toEqual([]);
  });

  test('acceptance: work/a.md appears under a directory named work', async () => {
    await renderAppWithVault({ files: { 'work/a.md': TAGGED } });
    await pressButton(/^work, folder/);
    expect(getFileLabels()).toEqual(['a, 2 of 3 open']);
  });

  test('a second press collapses the directory', async () => {
    await renderAppWithVault({ files: { 'work/a.md': TAGGED } });
    await pressButton(/^work, folder/);
    await pressButton(/^work, folder/);
    expect(getFileLabels()).toEqual([]);
  });

  test('a directory without a listed file is omitted', async () => {
    await renderAppWithVault({ files: { 'a.md': TAGGED, 'journal/b.md': TASKS } });
    expect(screen.queryByText('journal')).toBeNull();
  });

  test('the subtitle counts the open tasks of listed files only', async () => {
    await renderAppWithVault({ files: { ...THREE_FILES, 'work/d.md': TAGGED } });
    expect(screen.getByText('Notes · 4 open')).toBeOnTheScreen();
  });

  test('siblings with the same title show their file names', async () => {
    const content = '---\ntags: [todo]\n---\n# Plan\n- [ ] One\n';
    await renderAppWithVault({ files: { 'a.md': content, 'b.md': content } });
    expect(getFileLabels()).toEqual(['Plan, a.md, 1 of 1 open', 'Plan, b.md, 1 of 1 open']);
  });

  test('pulling down finds a new file', async () => {
    const { fileSystem } = await renderAppWithVault({ files: { 'a.md': TAGGED } });
    fileSystem.setContent('b.md', TAGGED);
    await pullToRefresh();
    expect(screen.getByText('b')).toBeOnTheScreen();
  });

  test('a vault of 1,000 lists renders only a window of rows', async () => {
    const entries = Array.from({ length: 1000 }, (_, index) => [`${index}.md`, TAGGED]);
    await renderAppWithVault({ files: Object.fromEntries(entries) });
    await screen.findByText('Notes · 2,000 open', {}, { timeout: 30_000 });
    expect(getFileLabels().length).toBeLessThan(100);
  });
});

describe('empty states', () => {
  const files = { 'b.md': TASKS, 'c.md': TASKS, 'prose.md': 'No tasks\n' };

  test('the message counts the files that the filter hides', async () => {
    await renderAppWithVault({ files });
    expect(screen.getByText('No files with tasks match your filter')).toBeOnTheScreen();
    expect(screen.getByText('2 files have tasks, but none is tagged todo.')).toBeOnTheScreen();
  });

  test('"Show all" lists the hidden files', async () => {
    await renderAppWithVault({ files });
    await pressButton('Show all 2 files');
    expect(getFileLabels()).toHaveLength(2);
  });

  test('Settings opens that tab', async () => {
    await renderAppWithVault({ files });
    await pressButton('Settings');
    expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
  });

  test('Rescan finds a file that was tagged since', async () => {
    const { fileSystem } = await renderAppWithVault({ files });
    fileSystem.setContent('b.md', TAGGED);
    await pressButton('Rescan');
    expect(await screen.findByText('b')).toBeOnTheScreen();
  });

  test('a vault without tasks offers to add one', async () => {
    await renderAppWithVault();
    expect(screen.getByRole('button', { name: 'Add task' })).toBeOnTheScreen();
  });
});

describe('scan', () => {
  async function startStalledScan(completedBatchCount) {
    const entries = Array.from({ length: 400 }, (_, index) => [`work/${index}.md`, TAGGED]);
    const { fileSystem } = await renderApp({ files: Object.fromEntries(entries) });
    const { readFiles } = fileSystem;
    let batchCount = 0;
    fileSystem.readFiles = paths =>
      batchCount++ < completedBatchCount ? readFiles(paths) : new Promise(() => undefined);
    await chooseDirectory();
  }

  test('a scan without results yet shows a loading state', async () => {
    await startStalledScan(0);
    expect(screen.getByText('Looking for tasks…')).toBeOnTheScreen();
  });

  test('a running scan shows its progress beside its first results', async () => {
    await startStalledScan(1);
    expect(await screen.findByText(/^Reading your notes: \d+ of 400$/)).toBeOnTheScreen();
    expect(screen.getByText('work')).toBeOnTheScreen();
  });

  test('a failed first scan can be repeated', async () => {
    const { fileSystem } = await renderApp({ files: THREE_FILES });
    fileSystem.failNext('listFiles', 'ioFailure');
    await chooseDirectory();
    expect(screen.getByText('Your folder couldn’t be read')).toBeOnTheScreen();
    await pressButton('Rescan');
    expect(await screen.findByText('a')).toBeOnTheScreen();
  });

  test('a failed rescan keeps the lists and says that they may be stale', async () => {
    const { fileSystem } = await renderAppWithVault({ files: THREE_FILES });
    fileSystem.failNext('listFiles', 'ioFailure');
    await pullToRefresh();
    expect(screen.getByText('These lists may be out of date.')).toBeOnTheScreen();
    expect(getFileLabels()).toHaveLength(1);
  });
});

describe('cloud files', () => {
  async function renderCloudFile(status) {
    const { fileSystem } = await renderApp({ files: { 'Taxes.md': TAGGED } });
    fileSystem.setDownloadStatus('Taxes.md', status);
    await chooseDirectory();
    return fileSystem;
  }

  test('a file that is not downloaded is shown as downloading', async () => {
    await renderCloudFile('notDownloaded');
    expect(screen.getByText('Downloading…')).toBeOnTheScreen();
  });

  test('Retry restarts a failed download', async () => {
    await renderCloudFile('downloadFailed');
    await pressButton('Retry downloading Taxes');
    expect(await screen.findByText('Downloading…')).toBeOnTheScreen();
  });

  test('a finished download becomes a list', async () => {
    const fileSystem = await renderCloudFile('downloading');
    fileSystem.setDownloadStatus('Taxes.md', 'downloaded');
    expect(
      await screen.findByLabelText('Taxes, 2 of 3 open', {}, { timeout: 10_000 }),
    ).toBeOnTheScreen();
  });
});

describe('after a tick in a list', () => {
  beforeEach(async () => {
    await renderAppWithVault({ files: { 'a.md': TAGGED } });
    await pressButton('a, 2 of 3 open');
    await userEvent.press(await screen.findByRole('checkbox', { name: /One/ }));
    await flushPromises();
    await goBack();
  });

  test('the row shows the new count', () => {
    expect(getFileLabels()).toEqual(['a, 1 of 3 open']);
  });

  test('the header counts the tick', () => {
    expect(screen.getByText('1 done today')).toBeOnTheScreen();
  });
});

test('"Add task" opens the capture sheet', async () => {
  await renderAppWithVault({ files: { 'a.md': TAGGED } });
  await pressButton('Add task');
  expect(navigationRef.getCurrentRoute().name).toBe('Capture');
});
