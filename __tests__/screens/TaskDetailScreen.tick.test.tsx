import { screen } from '@testing-library/react-native';
import { holdWrites } from '../support/fileList';
import { openBankTask, pressControl, readHomeBody, setFieldText } from '../support/taskDetail';

const REPEATING_TASK = '- [ ] Call bank 🔁 every week 📅 2099-01-05\n';

const pressCircle = () => pressControl('Done', 'checkbox');

test('a repeating task shows its tick', async () => {
  holdWrites(await openBankTask(REPEATING_TASK));
  await pressCircle();
  expect(screen.getByRole('checkbox', { name: 'Done' })).toBeChecked();
});

test('a repeating task is completed once by a double tap', async () => {
  const services = await openBankTask(REPEATING_TASK);
  const releaseWrites = holdWrites(services);
  await pressCircle();
  await pressCircle();
  await releaseWrites();
  expect(readHomeBody(services).match(/\[x\]/g)).toHaveLength(1);
});

test('the last tick of a list earns confetti', async () => {
  await openBankTask();
  await pressCircle();
  expect(screen.getByTestId('confetti', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('reopening a task that was reworded after its tick takes it out of today’s count', async () => {
  await openBankTask('- [ ] Call bank\n- [ ] Buy milk\n- [ ] Pay rent\n');
  await pressCircle();
  await setFieldText('Task', 'Call the bank');
  await pressControl('Save');
  await pressControl('Call the bank', 'checkbox');
  await pressControl('Buy milk', 'checkbox');
  expect(screen.getByText(/^First one today/)).toBeOnTheScreen();
});
