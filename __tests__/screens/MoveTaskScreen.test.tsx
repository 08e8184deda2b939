import { screen } from '@testing-library/react-native';
import { FRONTMATTER, runRowAction } from '../support/fileList';
import { goBack } from '../support/goBack';
import {
  openBankTask,
  openHomeList,
  pressControl,
  queryDetailForm,
  readHomeBody,
  rescanVault,
  setFieldText,
  writeHomeBody,
} from '../support/taskDetail';

const HOME_BODY = '- [ ] Call bank\n  Ask about fees\n- [ ] Pay rent\n';
const WORK = `${FRONTMATTER}- [ ] Send report\n`;
const OTHER_FILES = { 'Work.md': WORK, 'Trips/Lisbon.md': FRONTMATTER };

async function openMoveSheet(body = HOME_BODY, otherFiles = OTHER_FILES) {
  const services = await openBankTask(body, otherFiles);
  await pressControl('Move to file…');
  return services;
}

const chooseFile = title => pressControl(new RegExp(`^${title},`), 'radio');

test('says where the task goes', async () => {
  await openMoveSheet('- [ ] Call bank **today**\n');
  expect(screen.getByText('“Call bank today” goes to the bottom.')).toBeOnTheScreen();
});

test('moves the block and leads back to the source list', async () => {
  const services = await openMoveSheet();
  await chooseFile('Work');
  expect(services.fileSystem.getContent('Work.md')).toBe(
    `${WORK}- [ ] Call bank\n  Ask about fees\n`,
  );
  expect(readHomeBody(services)).toBe('- [ ] Pay rent\n');
  expect(screen.getByRole('button', { name: 'Pay rent' })).toBeOnTheScreen();
  expect(queryDetailForm()).toBeNull();
});

test('follows the placement setting', async () => {
  const { fileSystem } = await openHomeList(HOME_BODY, OTHER_FILES);
  await goBack();
  await pressControl('Settings', 'tab');
  await pressControl('Top', 'radio');
  await pressControl('Lists', 'tab');
  await pressControl(/^Home,/);
  await pressControl('Pay rent');
  await pressControl('Move to file…');
  expect(screen.getByText('“Pay rent” goes to the top.')).toBeOnTheScreen();
  await chooseFile('Work');
  expect(fileSystem.getContent('Work.md')).toBe(
    `${FRONTMATTER}- [ ] Pay rent\n- [ ] Send report\n`,
  );
});

test('opened from a row, leads back to that list', async () => {
  await openHomeList(HOME_BODY, OTHER_FILES);
  await runRowAction('Call bank', 'move');
  await chooseFile('Work');
  expect(screen.getByRole('button', { name: 'Pay rent' })).toBeOnTheScreen();
});

test('Undo restores both files', async () => {
  const services = await openMoveSheet();
  await chooseFile('Work');
  await pressControl('Undo');
  expect(services.fileSystem.getContent('Work.md')).toBe(WORK);
  expect(readHomeBody(services)).toBe(HOME_BODY);
});

test('a failed removal rolls the insertion back and names the cause', async () => {
  const services = await openMoveSheet();
  services.fileSystem.failNext('replaceFile', 'permissionDenied', { path: 'Home.md' });
  await chooseFile('Work');
  expect(services.fileSystem.getContent('Work.md')).toBe(WORK);
  expect(readHomeBody(services)).toBe(HOME_BODY);
  expect(screen.getByTestId('toast')).toHaveTextContent(/isn’t allowed to change “Home”/);
});

test('the pictures of a moved task still open', async () => {
  await openMoveSheet('- [ ] Call bank\n  ![](files/my%20card.png)\n', {
    ...OTHER_FILES,
    'files/my card.png': 'png',
  });
  await chooseFile('Lisbon');
  await goBack();
  await pressControl(/^Trips, folder/);
  await pressControl(/^Lisbon,/);
  await pressControl('Picture my card.png');
  expect(screen.getByLabelText('my card.png').props.source).toMatchObject([
    { uri: 'file:///vault/files/my%20card.png' },
  ]);
});

test('"Save and move" takes the unsaved text along', async () => {
  const { fileSystem } = await openBankTask(HOME_BODY, OTHER_FILES);
  await setFieldText('Task', 'Visit bank');
  await pressControl('Move to file…');
  await chooseFile('Work');
  expect(fileSystem.getContent('Work.md')).toBe(`${WORK}- [ ] Visit bank\n  Ask about fees\n`);
});

test('Close after "Save and move" returns to the saved task', async () => {
  await openBankTask(HOME_BODY, OTHER_FILES);
  await setFieldText('Task', 'Visit bank');
  await pressControl('Move to file…');
  await pressControl('Close');
  expect(screen.getByLabelText('Task')).toHaveDisplayValue('Visit bank');
});

test('search narrows the files', async () => {
  await openMoveSheet();
  await setFieldText('Search files', 'lis');
  expect(screen.getByText('Lisbon')).toBeOnTheScreen();
  expect(screen.queryByText('Work')).toBeNull();
});

test('says so when there is no other file', async () => {
  await openMoveSheet(HOME_BODY, {});
  expect(screen.getByText('No other files')).toBeOnTheScreen();
});

test('says so when the task is gone', async () => {
  const services = await openMoveSheet();
  writeHomeBody(services, '- [ ] Pay rent\n');
  await rescanVault(services);
  expect(screen.getByText('This task is no longer here')).toBeOnTheScreen();
});
