import { act, screen, waitFor } from '@testing-library/react-native';
import { liftRow, ROW_HEIGHT } from '../support/dragRow';
import {
  FRONTMATTER,
  getBody,
  getTaskRow,
  getTaskTexts,
  LIST_PATH,
  pressAndFlush,
  pressButton,
  renderList,
  runRowAction,
} from '../support/fileList';

async function chooseFlag(text, label) {
  await runRowAction(text, 'flag');
  await pressAndFlush(screen.getByRole('radio', { name: label }));
}

describe('reordering', () => {
  test('acceptance: dragging B above A keeps A’s note under A', async () => {
    const services = await renderList('- [ ] A\n  A’s note\n- [ ] B\n');
    const dropRow = await liftRow('B');
    await dropRow(-45);
    expect(getBody(services)).toBe('- [ ] B\n- [ ] A\n  A’s note\n');
    expect(getTaskTexts()).toEqual(['B', 'A']);
  });

  test('lifting a row plays a haptic', async () => {
    const services = await renderList('- [ ] A\n- [ ] B\n');
    await liftRow('B');
    expect(services.haptics.playedEvents).toEqual(['dragStarted']);
  });

  test('a lifted row says how many subtasks move with it', async () => {
    await renderList('- [ ] A\n  - [ ] A1\n    - [ ] A11\n- [ ] B\n  - [ ] B1\n');
    await liftRow('A');
    expect(screen.getByText('With 2 subtasks')).toBeOnTheScreen();
  });

  test('a subtask dropped under another task returns and says why', async () => {
    const services = await renderList('- [ ] A\n  - [ ] A1\n- [ ] B\n');
    const dropRow = await liftRow('A1');
    await dropRow(45);
    expect(screen.getByText('A subtask stays with its task.')).toBeOnTheScreen();
    await waitFor(() => expect(getTaskTexts()).toEqual(['A', 'A1', 'B']));
    expect(getBody(services)).toBe('- [ ] A\n  - [ ] A1\n- [ ] B\n');
  });

  test('the lifted task is the one that moves when the file changes during the drag', async () => {
    const services = await renderList('- [ ] A\n- [ ] B\n');
    const dropRow = await liftRow('B');
    services.fileSystem.setContent(LIST_PATH, `${FRONTMATTER}- [ ] New\n- [ ] A\n- [ ] B\n`);
    await act(() => services.lifecycle.emit('foreground'));
    await screen.findByText('Notes · 0 of 3 done');
    await dropRow(-45);
    expect(getBody(services)).toBe('- [ ] New\n- [ ] B\n- [ ] A\n');
  });

  test('a row released at exactly its resting offset still moves', async () => {
    const services = await renderList('- [ ] A\n- [ ] B\n');
    const dropRow = await liftRow('B');
    await dropRow(-ROW_HEIGHT);
    expect(getBody(services)).toBe('- [ ] B\n- [ ] A\n');
  });

  test('VoiceOver moves a task down across a heading', async () => {
    const services = await renderList('## Now\n- [ ] A\n- [ ] B\n## Later\n- [ ] C\n');
    await runRowAction('B', 'moveDown');
    expect(getBody(services)).toBe('## Now\n- [ ] A\n## Later\n- [ ] B\n- [ ] C\n');
  });
});

describe('flags', () => {
  test('acceptance: Needs input shows a chip and writes its tag', async () => {
    const services = await renderList('- [ ] Call bank\n');
    await chooseFlag('Call bank', 'Needs input');
    expect(getTaskRow('Call bank')).toHaveTextContent(/Needs input/);
    expect(getBody(services)).toBe('- [ ] Call bank #needs-input\n');
  });

  test('acceptance: Failed replaces Needs input', async () => {
    const services = await renderList('- [ ] Call bank #needs-input\n');
    await chooseFlag('Call bank', 'Failed');
    expect(getTaskRow('Call bank')).toHaveAccessibleName('Call bank, Failed');
    expect(getBody(services)).toBe('- [ ] Call bank #failed\n');
  });

  test('None removes the flag, and Undo restores it', async () => {
    const services = await renderList('- [ ] Call bank #failed\n');
    await chooseFlag('Call bank', 'None');
    expect(getBody(services)).toBe('- [ ] Call bank\n');
    await pressButton('Undo');
    expect(getBody(services)).toBe('- [ ] Call bank #failed\n');
  });
});

test('Delete removes the whole block, and Undo restores the bytes', async () => {
  const body = '* [ ] A  \r\n\tnote\r\n\t- [x] A1\r\n- [ ] B';
  const services = await renderList(body);
  await runRowAction('A', 'delete');
  expect(getBody(services)).toBe('- [ ] B');
  await pressButton('Undo');
  expect(getBody(services)).toBe(body);
});

test('a row offers VoiceOver every gesture and the links in its text', async () => {
  await renderList('- [ ] Read [the post](https://example.com)\n');
  const labels = getTaskRow('Read the post').props.accessibilityActions.map(({ label }) => label);
  expect(labels).toEqual(['Flag', 'Move', 'Delete', 'Move up', 'Move down', 'Open the post']);
});

test('tapping a row opens Task detail', async () => {
  await renderList('- [ ] Call bank\n');
  await pressAndFlush(getTaskRow('Call bank'));
  expect(screen.getByDisplayValue('Call bank')).toBeOnTheScreen();
});
