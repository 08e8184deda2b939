import { act, screen, within } from '@testing-library/react-native';
import { createMemoryFileSystem } from '../../dev/fakes/memoryFileSystem';
import { createReadyFile } from '../../src/vault/vaultFile';
import {
  FRONTMATTER,
  getAddField,
  getTaskTexts,
  LIST_PATH,
  navigateToList,
  pressButton,
  renderList,
} from '../support/fileList';
import { flushPromises, renderAppWithVault } from '../support/renderApp';

const CONTENT = `${FRONTMATTER}- [ ] A\n- [ ] B\n`;
const [, { id: TASK_B_ID }] = createReadyFile(
  { path: LIST_PATH, stat: null, content: CONTENT },
  'todo',
  undefined,
).tasks;

async function pullToRefresh() {
  await act(() => screen.getByTestId('file-list').props.refreshControl.props.onRefresh());
  await flushPromises();
}

/** Starts the app with a first scan that reads nothing until `resumeReads` is called. */
async function renderAppWithPausedReads() {
  const fileSystem = createMemoryFileSystem({ [LIST_PATH]: CONTENT });
  let resumeReads;
  const pause = new Promise(resolve => (resumeReads = resolve));
  const readFiles = paths => pause.then(() => fileSystem.readFiles(paths));
  await renderAppWithVault({ fileSystem: { ...fileSystem, readFiles } });
  return { resumeReads };
}

async function renderCloudFile(downloadStatus) {
  const fileSystem = createMemoryFileSystem({ [LIST_PATH]: CONTENT });
  fileSystem.setDownloadStatus(LIST_PATH, downloadStatus);
  await renderAppWithVault({ fileSystem });
  await navigateToList();
  return fileSystem;
}

test('headings are section labels, and Markdown is rendered', async () => {
  await renderList('## This **week**\n- [ ] Call the **bank**\n');
  expect(screen.getByRole('heading', { name: 'This week' })).toBeOnTheScreen();
  expect(screen.getByText('Call the bank')).toBeOnTheScreen();
});

test('pulling the list shows changes made elsewhere', async () => {
  const services = await renderList('- [ ] A\n');
  services.fileSystem.setContent(LIST_PATH, CONTENT);
  await pullToRefresh();
  expect(getTaskTexts()).toEqual(['A', 'B']);
});

test('an empty list offers the "+" row', async () => {
  await renderList('');
  expect(screen.getByText('No tasks here yet')).toBeOnTheScreen();
  expect(getAddField()).toBeOnTheScreen();
});

test('a file that the scan has not reached shows the loading state', async () => {
  await renderAppWithPausedReads();
  await navigateToList();
  expect(screen.getByText('Opening your list…')).toBeOnTheScreen();
});

test('a downloading file says so', async () => {
  await renderCloudFile('downloading');
  expect(screen.getByRole('heading', { name: 'Downloading…' })).toBeOnTheScreen();
});

test('Retry shows the tasks of a file whose download had failed', async () => {
  const fileSystem = await renderCloudFile('downloadFailed');
  fileSystem.setDownloadStatus(LIST_PATH, 'downloaded');
  await pressButton('Retry');
  expect(getTaskTexts()).toEqual(['A', 'B']);
});

test('an unreadable file names its cause', async () => {
  const services = await renderList('- [ ] A\n');
  services.fileSystem.setContent(LIST_PATH, new Uint8Array([0xff, 0xfe, 0x41]));
  await pullToRefresh();
  expect(screen.getByText(/It isn’t UTF-8 text/)).toBeOnTheScreen();
});

test('a deleted file leads back to Lists', async () => {
  const services = await renderList('- [ ] A\n');
  services.fileSystem.deleteFile(LIST_PATH);
  await pullToRefresh();
  await pressButton('Go to Lists');
  expect(screen.getByRole('heading', { name: 'Lists' })).toBeOnTheScreen();
});

describe('highlightTaskId', () => {
  test('highlights the task when its file arrives after the screen', async () => {
    const { resumeReads } = await renderAppWithPausedReads();
    await navigateToList({ highlightTaskId: TASK_B_ID });
    resumeReads();
    const highlight = await screen.findByTestId('task-highlight');
    expect(within(highlight.parent).getByRole('checkbox')).toHaveAccessibleName('B');
  });

  test('shows just the list when the task is gone', async () => {
    await renderAppWithVault({ files: { [LIST_PATH]: `${FRONTMATTER}- [ ] A\n` } });
    await navigateToList({ highlightTaskId: TASK_B_ID });
    expect(getTaskTexts()).toEqual(['A']);
    expect(screen.queryByTestId('task-highlight')).toBeNull();
  });
});
