import { screen } from '@testing-library/react-native';
import { goBack } from '../support/goBack';
import { chooseDirectory, relaunchApp } from '../support/renderApp';
import {
  getField,
  openBankTask,
  pressControl,
  queryDetailForm,
  readHomeBody,
  rescanVault,
  setFieldText,
  writeHomeBody,
} from '../support/taskDetail';

async function openTaskAndEditNote() {
  const services = await openBankTask('- [ ] Call bank\n  Old\n');
  await setFieldText('Note', 'Mine');
  return services;
}

describe('leaving', () => {
  test.each([
    ['Cancel', () => pressControl('Cancel')],
    ['a swipe down', goBack],
    ['Delete', () => pressControl('Delete')],
    ['Move', () => pressControl('Move to file…')],
  ])('by %s asks first, and "Keep editing" keeps the edit', async (_, leaveScreen) => {
    const services = await openTaskAndEditNote();
    services.dialogs.setConfirmationResult(false);
    await leaveScreen();
    expect(services.dialogs.requestedConfirmations).toHaveLength(1);
    expect(getField('Note')).toHaveDisplayValue('Mine');
    expect(readHomeBody(services)).toBe('- [ ] Call bank\n  Old\n');
  });

  test('Discard forgets the edit', async () => {
    await openTaskAndEditNote();
    await pressControl('Cancel');
    expect(queryDetailForm()).toBeNull();
    await pressControl(/^Call bank/);
    expect(getField('Note')).toHaveDisplayValue('Old');
  });

  test('asks nothing once the edit has been typed back', async () => {
    const { dialogs } = await openTaskAndEditNote();
    await setFieldText('Note', 'Old');
    await pressControl('Cancel');
    expect(dialogs.requestedConfirmations).toEqual([]);
    expect(queryDetailForm()).toBeNull();
  });
});

describe('a failed write', () => {
  async function failSave() {
    const services = await openTaskAndEditNote();
    services.fileSystem.failNext('replaceFile', 'diskFull');
    await pressControl('Save');
    return services;
  }

  test('keeps the edit on screen with the cause', async () => {
    await failSave();
    expect(screen.getByRole('alert')).toHaveTextContent(/out of space/);
    expect(getField('Note')).toHaveDisplayValue('Mine');
  });

  test('can be repeated', async () => {
    const services = await failSave();
    await pressControl('Save');
    expect(readHomeBody(services)).toBe('- [ ] Call bank\n  Mine\n');
  });
});

describe('a conflict', () => {
  async function saveAfterExternalChange(body) {
    const services = await openTaskAndEditNote();
    writeHomeBody(services, body);
    await pressControl('Save');
    return services;
  }

  test('writes nothing, and shows both versions', async () => {
    const services = await saveAfterExternalChange('- [ ] Call bank\n  Theirs\n');
    expect(readHomeBody(services)).toBe('- [ ] Call bank\n  Theirs\n');
    expect(screen.getByRole('alert')).toHaveTextContent(/changed elsewhere – reloaded.*“Theirs”/s);
    expect(getField('Note')).toHaveDisplayValue('Mine');
  });

  test('in another field is merged by the second save', async () => {
    const services = await saveAfterExternalChange('- [ ] Call bank #failed\n  Old\n');
    await pressControl('Save');
    expect(readHomeBody(services)).toBe('- [ ] Call bank #failed\n  Mine\n');
    expect(services.dialogs.requestedConfirmations).toEqual([]);
  });

  test.each([
    [true, 'Mine'],
    [false, 'Theirs'],
  ])(
    'in the same field asks before replacing (confirmed: %s)',
    async (isConfirmed, expectedNote) => {
      const services = await saveAfterExternalChange('- [ ] Call bank\n  Theirs\n');
      services.dialogs.setConfirmationResult(isConfirmed);
      await pressControl('Save');
      expect(services.dialogs.requestedConfirmations).toMatchObject([{ confirmLabel: 'Replace' }]);
      expect(readHomeBody(services)).toBe(`- [ ] Call bank\n  ${expectedNote}\n`);
    },
  );

  test('that a rescan found is not hidden by further typing', async () => {
    const services = await openTaskAndEditNote();
    writeHomeBody(services, '- [ ] Call bank\n  Theirs\n');
    await rescanVault(services);
    await setFieldText('Note', 'Mine, longer');
    services.dialogs.setConfirmationResult(false);
    await pressControl('Save');
    expect(readHomeBody(services)).toBe('- [ ] Call bank\n  Theirs\n');
  });

  test('can keep both versions', async () => {
    const services = await saveAfterExternalChange('- [ ] Call bank\n  Theirs\n');
    await pressControl('Save as a new task');
    expect(readHomeBody(services)).toBe('- [ ] Call bank\n  Theirs\n- [ ] Call bank\n  Mine\n');
  });

  test('with a task that is gone saves the edit as a new task', async () => {
    const services = await saveAfterExternalChange('- [ ] Pay rent\n');
    await pressControl('Save as a new task');
    expect(readHomeBody(services)).toBe('- [ ] Pay rent\n- [ ] Call bank\n  Mine\n');
  });

  test('with a file that is gone saves the edit to the Inbox', async () => {
    const { fileSystem } = await openTaskAndEditNote();
    fileSystem.deleteFile('Home.md');
    await pressControl('Save');
    await pressControl('Save as a new task');
    expect(fileSystem.getContent('Inbox.md')).toContain('- [ ] Call bank\n  Mine\n');
  });
});

describe('an interrupted edit', () => {
  test('reopens after access is lost and restored', async () => {
    const services = await openTaskAndEditNote();
    services.fileSystem.setAccessLost(true);
    await pressControl('Save');
    await chooseDirectory();
    await pressControl('Save');
    expect(readHomeBody(services)).toBe('- [ ] Call bank\n  Mine\n');
  });

  test('reopens after a relaunch', async () => {
    await relaunchApp(await openTaskAndEditNote());
    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Mine');
  });

  test('does not reopen once it is saved', async () => {
    const services = await openTaskAndEditNote();
    await pressControl('Save');
    await relaunchApp(services);
    expect(queryDetailForm()).toBeNull();
  });

  test('waits for a file that went back to the cloud', async () => {
    const services = await openTaskAndEditNote();
    services.fileSystem.setDownloadStatus('Home.md', 'notDownloaded');
    await rescanVault(services);
    expect(screen.getByRole('alert')).toHaveTextContent(/Waiting for the file/);
    services.fileSystem.setDownloadStatus('Home.md', 'downloaded');
    await rescanVault(services);
    await pressControl('Save');
    expect(readHomeBody(services)).toBe('- [ ] Call bank\n  Mine\n');
  });
});

describe('without an edit', () => {
  test('the form follows the file', async () => {
    const services = await openBankTask();
    writeHomeBody(services, '- [ ] Call bank\n  Theirs\n');
    await rescanVault(services);
    expect(getField('Note')).toHaveDisplayValue('Theirs');
  });

  test('a task whose file went back to the cloud waits for it', async () => {
    const services = await openBankTask();
    services.fileSystem.setDownloadStatus('Home.md', 'notDownloaded');
    await rescanVault(services);
    expect(screen.getByText('Waiting for the file')).toBeOnTheScreen();
  });

  test('a task that is gone says so', async () => {
    const services = await openBankTask();
    writeHomeBody(services, '- [ ] Pay rent\n');
    await rescanVault(services);
    expect(screen.getByText('This task is no longer here')).toBeOnTheScreen();
  });
});
