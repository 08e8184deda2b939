import { screen } from '@testing-library/react-native';
import { getBody, pressAndFlush, renderList, runRowAction } from '../support/fileList';

async function chooseFlag(label) {
  await runRowAction('Call bank', 'flag');
  await pressAndFlush(screen.getByRole('radio', { name: label }));
}

test('acceptance: a flag reaches the widget, and a second one replaces it', async () => {
  const services = await renderList('- [ ] Call bank\n');
  const getWidgetItems = () => services.widget.getSnapshot().items;

  await chooseFlag('Needs input');
  expect(getBody(services)).toBe('- [ ] Call bank #needs-input\n');
  expect(getWidgetItems()).toMatchObject([{ text: 'Call bank', flag: 'needsInput' }]);

  await chooseFlag('Failed');
  expect(getBody(services)).toBe('- [ ] Call bank #failed\n');
  expect(getWidgetItems()).toMatchObject([{ text: 'Call bank', flag: 'failed' }]);
});
