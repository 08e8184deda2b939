import { act, screen, userEvent } from '@testing-library/react-native';
import { goBack } from '../support/goBack';
import { flushPromises, relaunchApp, renderAppWithVault } from '../support/renderApp';

const TAGGED = '---\ntags: [todo]\n---\n- [ ] One\n';
const files = {
  'Home/Café.md': TAGGED,
  'work/Website.md': TAGGED,
  'Someday.md': '---\ntags: [later]\n---\n- [ ] One\n',
  'Inbox.md': 'No tasks yet\n',
  'Broken.md': Uint8Array.of(0xe9),
};

const press = async (role, name) => userEvent.press(await screen.findByRole(role, { name }));
const getChoiceLabels = () => screen.getAllByRole('radio').map(row => row.props.accessibilityLabel);

async function openSettings() {
  const services = await renderAppWithVault({ files });
  await press('tab', 'Settings');
  return services;
}

test.each([
  ['switch', 'Show completed', false],
  ['switch', 'Dictation', false],
  ['radio', 'Top', true],
])('the %s "%s" keeps its new value after a relaunch', async (role, name, checked) => {
  const services = await openSettings();
  await press(role, name);
  await relaunchApp(services);
  await press('tab', 'Settings');
  expect(screen.getByRole(role, { name, checked })).toBeOnTheScreen();
});

test('the app version is shown', async () => {
  const { device } = await openSettings();
  expect(screen.getByText(`Tickjot ${device.getAppVersion()}`)).toBeOnTheScreen();
});

describe('directory', () => {
  test('choosing another one opens its lists', async () => {
    const { fileSystem } = await openSettings();
    fileSystem.pickDirectory = async () => ({ id: 'other', name: 'Vault' });
    await press('button', 'Folder, Notes');
    expect(await screen.findByText('Vault · 2 open')).toBeOnTheScreen();
  });

  test('cancelling the picker stays in Settings', async () => {
    const { fileSystem } = await openSettings();
    fileSystem.cancelNextPick();
    await press('button', 'Folder, Notes');
    expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
  });

  test('a picker error is shown', async () => {
    const { fileSystem } = await openSettings();
    fileSystem.failNext('pickDirectory', 'ioFailure');
    await press('button', 'Folder, Notes');
    expect(await screen.findByText(/folder couldn’t be opened/)).toBeOnTheScreen();
  });
});

describe('filter tag', () => {
  async function typeTag(text, options) {
    const services = await openSettings();
    await press('button', 'Show files, Tagged todo');
    await userEvent.clear(screen.getByLabelText('Tag'));
    await userEvent.type(screen.getByLabelText('Tag'), text, options);
    return services;
  }

  test('a new tag changes which files are listed', async () => {
    await typeTag('#later');
    await goBack();
    await press('tab', 'Lists');
    expect(await screen.findByText('Someday')).toBeOnTheScreen();
    expect(screen.queryByText('work')).toBeNull();
  });

  test('going back while the field has the focus saves the tag', async () => {
    await typeTag('later', { skipBlur: true });
    await goBack();
    expect(screen.getByText('Tagged later')).toBeOnTheScreen();
  });

  test('turning the filter off while the field has the focus saves the tag', async () => {
    await typeTag('later', { skipBlur: true });
    await press('radio', /^Any file with tasks/);
    await press('radio', /^Files with a tag/);
    expect(screen.getByLabelText('Tag')).toHaveDisplayValue('later');
  });

  test('an invalid tag shows its error', async () => {
    await typeTag('to do');
    expect(screen.getByRole('alert')).toHaveTextContent(/without spaces/);
  });

  test('"Keep editing" keeps an invalid tag in the field', async () => {
    const { dialogs } = await typeTag('to do');
    dialogs.setConfirmationResult(false);
    await goBack();
    await flushPromises();
    expect(screen.getByLabelText('Tag')).toHaveDisplayValue('to do');
  });

  test('discarding an invalid tag keeps the previous one', async () => {
    const { dialogs } = await typeTag('to do');
    dialogs.setConfirmationResult(true);
    await goBack();
    expect(await screen.findByText('Tagged todo')).toBeOnTheScreen();
  });
});

describe('file settings', () => {
  async function chooseWebsite(settingTitle) {
    const services = await openSettings();
    await press('button', new RegExp(`^${settingTitle}`));
    await press('radio', 'Website, work');
    return services;
  }

  async function deleteChosenFile() {
    const { fileSystem, lifecycle } = await chooseWebsite('Voice capture target');
    fileSystem.deleteFile('work/Website.md');
    await act(() => lifecycle.emit('foreground'));
  }

  test.each(['Voice capture target', 'Reminders target', 'Widget shows'])(
    '"%s" shows the chosen file',
    async title => {
      await chooseWebsite(title);
      expect(screen.getByRole('button', { name: `${title}, Website` })).toBeOnTheScreen();
    },
  );

  test('the picker offers Inbox once, then lists, then hidden notes, but no skipped file', async () => {
    await openSettings();
    await press('button', /^Reminders target/);
    expect(getChoiceLabels()).toEqual([
      'Inbox, Default, created when needed',
      'Café, Home',
      'Website, work',
      'Someday, Notes',
    ]);
  });

  test('the picker names the files that share a title and a directory', async () => {
    const content = `${TAGGED}\n# Plan\n`;
    await renderAppWithVault({ files: { 'a.md': content, 'b.md': content, 'work/c.md': content } });
    await press('tab', 'Settings');
    await press('button', /^Widget shows/);
    expect(getChoiceLabels().slice(1)).toEqual([
      'Plan, Notes › a.md',
      'Plan, Notes › b.md',
      'Plan, work',
    ]);
  });

  test('the widget picker offers only listed files', async () => {
    await openSettings();
    await press('button', /^Widget shows/);
    expect(screen.queryByText('Someday')).toBeNull();
  });

  test.each(['CAFE', 'home', 'home caf'])('the search "%s" finds Home/Café.md', async query => {
    await openSettings();
    await press('button', /^Reminders target/);
    await userEvent.paste(screen.getByLabelText('Search files'), query);
    expect(getChoiceLabels()).toEqual(['Café, Home']);
  });

  test('a search without a match says so', async () => {
    await openSettings();
    await press('button', /^Reminders target/);
    await userEvent.paste(screen.getByLabelText('Search files'), '(garage');
    expect(screen.getByText('No files found')).toBeOnTheScreen();
  });

  test('the default can be chosen again', async () => {
    await chooseWebsite('Widget shows');
    await press('button', /^Widget shows/);
    await press('radio', /^All files/);
    expect(screen.getByRole('button', { name: 'Widget shows, All files' })).toBeOnTheScreen();
  });

  test('a chosen file that was deleted is shown as missing', async () => {
    await deleteChosenFile();
    expect(await screen.findByRole('button', { name: /Website\.md.*Missing$/ })).toBeOnTheScreen();
  });

  test('a missing file can be replaced', async () => {
    await deleteChosenFile();
    await press('button', /Missing$/);
    await press('radio', 'Café, Home');
    expect(screen.getByRole('button', { name: 'Voice capture target, Café' })).toBeOnTheScreen();
  });
});
