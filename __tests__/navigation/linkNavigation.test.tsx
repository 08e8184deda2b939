import { act, screen, within } from '@testing-library/react-native';
import { pressButton, typeTask } from '../screens/capture/captureSheet';
import { TAGGED } from '../support/createTestStore';
import { getCircle, getTaskTexts } from '../support/fileList';
import { goBack } from '../support/goBack';
import {
  chooseDirectory,
  flushPromises,
  relaunchApp,
  renderApp,
  renderAppWithVault,
} from '../support/renderApp';
import { getField, setFieldText } from '../support/taskDetail';
import { pressTab } from '../support/tasksTab';

const files = {
  'Café & co/50% #1.md': `${TAGGED}- [ ] Sort photos\n- [ ] Call bank #important\n`,
  'Work.md': `${TAGGED}- [ ] Send report\n`,
};

/** The link of the widget's first row, "Call bank". */
const getWidgetUrl = services => services.widget.getSnapshot().items[0].url;

async function openUrl(services, url = getWidgetUrl(services)) {
  await act(() => services.links.emitUrl(url));
  await flushPromises();
}

function expectHighlightedBankTask() {
  const row = within(screen.getByTestId('task-highlight').parent);
  expect(row.getByRole('checkbox')).toBe(getCircle('Call bank'));
}

async function editWorkNote() {
  const services = await renderAppWithVault({ files });
  await pressButton(/^Work,/);
  await pressButton('Send report');
  await setFieldText('Note', 'Half a thought');
  return services;
}

describe('a task link', () => {
  test('opens the list and highlights the task', async () => {
    await openUrl(await renderAppWithVault({ files }));
    expectHighlightedBankTask();
  });

  test('works from a cold start', async () => {
    const services = await renderAppWithVault({ files });
    services.links.setInitialUrl(getWidgetUrl(services));
    await relaunchApp(services);
    expectHighlightedBankTask();
  });

  test('leaves Lists beneath the list, whatever was open', async () => {
    const services = await renderAppWithVault({ files });
    await pressTab('Tasks');
    await pressButton(/^Call bank,/);
    await openUrl(services);
    await goBack();
    expect(screen.getByRole('tab', { name: 'Lists' })).toBeSelected();
  });

  test('opens just the list when the task is gone', async () => {
    const services = await renderAppWithVault({ files });
    await openUrl(services, 'tickjot://task?file=Work.md&task=gone');
    expect(getTaskTexts()).toEqual(['Send report']);
    expect(screen.queryByTestId('task-highlight')).toBeNull();
  });

  test('closes the capture sheet, which keeps its text', async () => {
    const services = await renderAppWithVault({ files });
    await pressButton('Add task');
    await typeTask('Half a thought');
    await openUrl(services);
    expectHighlightedBankTask();
    await goBack();
    await pressButton('Add task');
    expect(getField('New task')).toHaveDisplayValue('Half a thought');
  });

  test('keeps an unsaved edit when the user declines to discard it', async () => {
    const services = await editWorkNote();
    services.dialogs.setConfirmationResult(false);
    await openUrl(services);
    expect(getField('Note')).toHaveDisplayValue('Half a thought');
  });

  test('opens after the user agrees to discard an unsaved edit', async () => {
    const services = await editWorkNote();
    await openUrl(services);
    expect(services.dialogs.requestedConfirmations).toHaveLength(1);
    expectHighlightedBankTask();
  });

  test('does not discard an edit that a cold start recovers', async () => {
    const services = await editWorkNote();
    services.dialogs.setConfirmationResult(false);
    services.links.setInitialUrl(getWidgetUrl(services));
    await relaunchApp(services);
    services.links.setInitialUrl(null);
    await relaunchApp(services);
    expect(getField('Note')).toHaveDisplayValue('Half a thought');
  });

  test('is ignored before a directory is chosen', async () => {
    await openUrl(await renderApp({ files }), 'tickjot://task?file=Work.md');
    await chooseDirectory();
    expect(screen.getByRole('tab', { name: 'Lists' })).toBeSelected();
  });
});

describe('tickjot://tasks', () => {
  test('opens the Tasks tab over any screen', async () => {
    const services = await renderAppWithVault({ files });
    await pressButton(/^Work,/);
    await openUrl(services, 'tickjot://tasks');
    expect(screen.getByRole('tab', { name: 'Tasks' })).toBeSelected();
  });

  test('works again after the user has changed tabs', async () => {
    const services = await renderAppWithVault({ files });
    await openUrl(services, 'tickjot://tasks');
    await pressTab('Settings');
    await openUrl(services, 'tickjot://tasks');
    expect(screen.getByRole('tab', { name: 'Tasks' })).toBeSelected();
  });
});

test('an unknown link leaves the screen as it is', async () => {
  const services = await renderAppWithVault({ files });
  await pressButton(/^Work,/);
  await openUrl(services, 'tickjot://task?task=1');
  expect(getTaskTexts()).toEqual(['Send report']);
});
