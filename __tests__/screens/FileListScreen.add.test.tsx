import { act, fireEvent, screen } from '@testing-library/react-native';
import { navigationRef } from '../../src/navigation/navigationRef';
import { FileSystemError } from '../../src/services/fileSystem';
import {
  addTask,
  getAddField,
  getBody,
  getTaskTexts,
  LIST_PATH,
  openList,
  pressButton,
  renderList,
} from '../support/fileList';
import { chooseDirectory, flushPromises, relaunchApp } from '../support/renderApp';

const BODY = '- [ ] Call bank\n';

test('acceptance: with top placement the new line follows the frontmatter', async () => {
  const services = await renderList(BODY, { placement: 'top' });
  await addTask('Pay rent');
  expect(getBody(services)).toBe(`- [ ] Pay rent\n${BODY}`);
});

test('with bottom placement the task is appended and the field is emptied', async () => {
  await renderList(BODY);
  await addTask('Pay rent');
  expect(getTaskTexts()).toEqual(['Call bank', 'Pay rent']);
  expect(getAddField()).toHaveDisplayValue('');
});

test('blank text adds nothing', async () => {
  const services = await renderList(BODY);
  await addTask('   ');
  expect(getBody(services)).toBe(BODY);
});

test('a double submit adds the task once', async () => {
  const services = await renderList(BODY);
  await fireEvent.changeText(getAddField(), 'Pay rent');
  const { onSubmitEditing } = getAddField().props;
  await act(() => {
    onSubmitEditing();
    onSubmitEditing();
  });
  await flushPromises();
  expect(getBody(services)).toBe(`${BODY}- [ ] Pay rent\n`);
});

test('a typed date becomes a chip and then the due date', async () => {
  const services = await renderList(BODY);
  await fireEvent.changeText(getAddField(), 'Pay rent tomorrow');
  expect(screen.getByRole('button', { name: 'Remove Tomorrow' })).toBeOnTheScreen();
  await pressButton('Add');
  expect(getBody(services)).toMatch(/- \[ \] Pay rent 📅 \d{4}-\d\d-\d\d\n$/);
});

test('dictated words are added as a task', async () => {
  const services = await renderList(BODY);
  await pressButton('Dictate');
  await act(() => services.speech.emitResult('pay rent'));
  await pressButton('Add');
  expect(getBody(services)).toBe(`${BODY}- [ ] Pay rent\n`);
});

describe('the typed text survives', () => {
  test('a failed write', async () => {
    const services = await renderList(BODY);
    services.fileSystem.failNext('replaceFile', 'diskFull');
    await addTask('Pay rent');
    expect(getAddField()).toHaveDisplayValue('Pay rent');
    expect(getTaskTexts()).toEqual(['Call bank']);
  });

  test('a conflict', async () => {
    const services = await renderList(BODY);
    services.fileSystem.replaceFile = () =>
      Promise.reject(new FileSystemError('contentChanged', 'Another writer came first'));
    await addTask('Pay rent');
    expect(screen.getByText('File changed elsewhere – reloaded')).toBeOnTheScreen();
    expect(getAddField()).toHaveDisplayValue('Pay rent');
  });

  test('leaving the screen', async () => {
    await renderList(BODY);
    await fireEvent.changeText(getAddField(), 'Pay rent');
    await act(() => navigationRef.goBack());
    await openList();
    expect(getAddField()).toHaveDisplayValue('Pay rent');
  });

  test('a relaunch', async () => {
    const services = await renderList(BODY);
    await fireEvent.changeText(getAddField(), 'Pay rent');
    await relaunchApp(services);
    await openList();
    expect(getAddField()).toHaveDisplayValue('Pay rent');
  });

  test('lost access', async () => {
    const services = await renderList(BODY);
    services.fileSystem.setAccessLost(true);
    await addTask('Pay rent');
    await chooseDirectory();
    await openList();
    expect(getAddField()).toHaveDisplayValue('Pay rent');
  });

  test('a deleted file, and can go to Inbox instead', async () => {
    const services = await renderList(BODY);
    services.fileSystem.deleteFile(LIST_PATH);
    await addTask('Pay rent');
    await pressButton('Add it to Inbox');
    expect(services.fileSystem.getContent('Inbox.md')).toContain('- [ ] Pay rent');
  });
});
