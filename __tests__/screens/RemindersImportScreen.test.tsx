import { act, fireEvent, screen } from '@testing-library/react-native';
import { SYSTEM_SETTINGS_URL } from '../../dev/fakes/links';
import { createFakeReminderStore, sampleReminders } from '../../dev/fakes/reminders';
import { TAGGED } from '../support/createTestStore';
import { flushPromises, renderAppWithVault } from '../support/renderApp';
import { pressControl } from '../support/taskDetail';

const LIBRARY_LINE = '- [ ] Renew the library books 📅 2027-01-14\n';
const METER_LINE = '- [ ] Send the meter reading 📅 2027-02-01\n';
const WITH_BOTH = TAGGED + LIBRARY_LINE + METER_LINE;

const createTwoReminders = () =>
  createFakeReminderStore({ reminders: sampleReminders.slice(0, 2) });

async function openImport({ inbox = TAGGED, reminders = createTwoReminders() } = {}) {
  const files = { 'Inbox.md': inbox, 'Errands.md': TAGGED };
  const services = await renderAppWithVault({ files, reminders });
  await pressControl('Settings', 'tab');
  await pressControl('Import reminders');
  return { ...services, getInbox: () => services.fileSystem.getContent('Inbox.md') };
}

test('acceptance: importing two reminders adds two task lines with their due dates to the target file', async () => {
  const files = { 'Errands.md': TAGGED };
  const { fileSystem } = await renderAppWithVault({ files, reminders: createTwoReminders() });
  await pressControl('Settings', 'tab');
  await pressControl(/^Reminders target/);
  await pressControl(/^Errands/, 'radio');
  await pressControl('Import reminders');
  await pressControl('Import 2 reminders');
  expect(fileSystem.getContent('Errands.md')).toBe(WITH_BOTH);
  expect(screen.getByText('2 reminders added to Errands')).toBeOnTheScreen();
});

test('the target can be changed without losing the selection', async () => {
  const { fileSystem } = await openImport();
  await pressControl(/^Renew the library books/, 'checkbox');
  await pressControl('Change file');
  await pressControl(/^Errands/, 'radio');
  await pressControl('Import 1 reminder');
  expect(fileSystem.getContent('Errands.md')).toBe(TAGGED + METER_LINE);
});

test('a double tap imports once', async () => {
  const { getInbox } = await openImport();
  const button = screen.getByRole('button', { name: 'Import 2 reminders' });
  // One `act` scope, so that no render disables the button between the taps.
  await act(async () => {
    await fireEvent.press(button);
    await fireEvent.press(button);
  });
  await flushPromises();
  expect(getInbox()).toBe(WITH_BOTH);
});

test('a failed write keeps the selection for another attempt', async () => {
  const { fileSystem, getInbox } = await openImport();
  fileSystem.failNext('replaceFile', 'diskFull');
  await pressControl('Import 2 reminders');
  expect(screen.getByText(/out of space/)).toBeOnTheScreen();
  await pressControl('Import 2 reminders');
  expect(getInbox()).toBe(WITH_BOTH);
});

describe('selection', () => {
  test('an open task with the same title and date is shown as imported and unselected', async () => {
    await openImport({ inbox: TAGGED + LIBRARY_LINE });
    const name = /^Renew the library books.*Imported$/;
    expect(screen.getByRole('checkbox', { name, checked: false })).toBeOnTheScreen();
  });

  test('a done task or one with another date is not an import', async () => {
    await openImport({ inbox: WITH_BOTH.replace('[ ]', '[x]').replace('02-01', '02-02') });
    expect(screen.getByRole('button', { name: 'Import 2 reminders' })).toBeEnabled();
  });

  test('a hidden list is not imported', async () => {
    const { getInbox } = await openImport({ reminders: createFakeReminderStore() });
    await pressControl('Personal list', 'checkbox');
    await pressControl('Work list', 'checkbox');
    await pressControl('Import 1 reminder');
    expect(getInbox()).toBe(`${TAGGED}- [ ] Lemons\n`);
  });

  test('Select none disables the import', async () => {
    await openImport();
    await pressControl('Select none');
    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  });

  test('Select all leaves imported reminders out', async () => {
    await openImport({ inbox: TAGGED + LIBRARY_LINE });
    await pressControl('Select none');
    await pressControl('Select all');
    expect(screen.getByRole('button', { name: 'Import 1 reminder' })).toBeEnabled();
  });
});

describe('marking as done', () => {
  async function importAndComplete() {
    await pressControl('Mark as done in Reminders', 'switch');
    await pressControl('Import 2 reminders');
  }

  test('is off at first, so Undo restores everything', async () => {
    const { getInbox, reminders } = await openImport();
    await pressControl('Import 2 reminders');
    await pressControl('Undo');
    expect([getInbox(), reminders.getCompletedIds()]).toEqual([TAGGED, []]);
  });

  test('completes the reminders and offers no Undo', async () => {
    const { reminders } = await openImport();
    await importAndComplete();
    expect(reminders.getCompletedIds()).toEqual(['library', 'meter']);
    expect(screen.getByText('2 reminders added to Inbox')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('can be retried after a failure without a second import', async () => {
    const { getInbox, reminders } = await openImport();
    jest.spyOn(reminders, 'completeReminders').mockRejectedValueOnce(new Error());
    await importAndComplete();
    expect(screen.getByText('2 reminders still open in Reminders')).toBeOnTheScreen();
    await pressControl('Mark as done');
    expect([getInbox(), reminders.getCompletedIds()]).toEqual([WITH_BOTH, ['library', 'meter']]);
  });
});

describe('states', () => {
  test('denied permission offers the system settings', async () => {
    const reminders = createFakeReminderStore({ permission: { promptResult: 'denied' } });
    const { links } = await openImport({ reminders });
    await pressControl('Open iPhone Settings');
    expect(links.openedUrls).toEqual([SYSTEM_SETTINGS_URL]);
  });

  test('a slow load shows progress', async () => {
    const reminders = createTwoReminders();
    reminders.listIncompleteReminders = () => new Promise(() => undefined);
    await openImport({ reminders });
    expect(screen.getByText('Getting your reminders…')).toBeOnTheScreen();
  });

  test('a failed load can be retried', async () => {
    const reminders = createTwoReminders();
    jest.spyOn(reminders, 'listIncompleteReminders').mockRejectedValueOnce(new Error());
    await openImport({ reminders });
    await pressControl('Try again');
    expect(screen.getByRole('button', { name: 'Import 2 reminders' })).toBeOnTheScreen();
  });

  test('the empty state gives way to reminders added in the Reminders app', async () => {
    const reminders = createFakeReminderStore({ reminders: [] });
    const { lifecycle } = await openImport({ reminders });
    expect(screen.getByText('No open reminders')).toBeOnTheScreen();
    reminders.setReminders(sampleReminders);
    await act(() => lifecycle.emit('foreground'));
    expect(await screen.findByRole('checkbox', { name: 'Lemons' })).toBeOnTheScreen();
  });
});
