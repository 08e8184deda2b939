import { createFakeServices } from '../../dev/fakes';
import { createFakeCalendarStore } from '../../dev/fakes/calendar';
import { createMemoryFileSystem } from '../../dev/fakes/memoryFileSystem';
import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { startCalendarMirror } from '../../src/calendar/startCalendarMirror';
import { getTaskDrafts } from '../../src/dictation/draftInput';
import { selectListDraft } from '../../src/fileList/listDraftsSlice';
import { selectCompletedCount } from '../../src/reward/rewardSlice';
import { selectUnsavedEdit } from '../../src/taskDetail/unsavedEditsSlice';
import { restoreVault } from '../../src/vault/access';
import release from '../fixtures/persisted-state-v1.json';
import { launchStore } from '../support/createTestStore';

const GARDEN_ID = 'Home/Garden.md';

describe('what release 1.0 stored', () => {
  let app;

  beforeEach(async () => {
    const permission = { status: 'granted' };
    app = await launchStore(
      createFakeServices({
        storage: createMemoryStorage(release.storage),
        scanStorage: createMemoryStorage(release.scanStorage),
        fileSystem: createMemoryFileSystem(release.files, { isDirectoryPicked: true }),
        calendar: createFakeCalendarStore({ permission, events: release.calendarEvents }),
      }),
    );
  });

  it('gives the settings', () => {
    expect(app.getState().settings).toMatchObject({
      filterMode: 'any',
      filterTag: 'chores',
      placement: 'top',
      showCompleted: false,
      calendarMirror: true,
      calendarId: 'home',
      captureFileId: GARDEN_ID,
      remindersFileId: GARDEN_ID,
      dictationEnabled: false,
      widgetFileId: GARDEN_ID,
    });
  });

  it('gives the directory', () => {
    expect(app.getState().vault.directory).toEqual({ id: 'memory-vault', name: 'Notes' });
  });

  it('gives the last scan', () => {
    expect(app.getTaskTexts(GARDEN_ID)).toEqual(['Sow beans', 'Rake', 'Find the rake', 'Mow']);
  });

  it('gives the day’s count', () => {
    expect(selectCompletedCount(app.getState(), '2027-01-10')).toBe(1);
  });

  it('gives the drafts of the capture sheet', () => {
    const { drafts, composer } = app.getState().captureDraft;
    expect([...drafts.map(draft => draft.input), composer].flatMap(getTaskDrafts)).toMatchObject([
      { text: 'Call the dentist', dueDate: '2027-01-12' },
      { text: 'Buy oat milk', dueDate: null },
    ]);
  });

  it('gives the draft of a list', () => {
    expect(selectListDraft(app.getState(), GARDEN_ID).text).toBe('Prune the roses');
  });

  it('gives the unsaved edit of a rescanned task', async () => {
    await app.dispatch(restoreVault());
    const edit = selectUnsavedEdit(app.getState(), app.getTask(GARDEN_ID, 'Rake').id);
    expect(edit.changes).toEqual({ note: 'near the shed' });
  });

  it('gives the feedback draft', () => {
    const expectedDraft = { text: 'A bigger widget, please', includeDevice: true };
    expect(app.getState().feedback).toMatchObject(expectedDraft);
  });

  it('still owns its calendar events', async () => {
    app.fileSystem.deleteFile(GARDEN_ID);
    await app.dispatch(restoreVault());
    const stopMirror = startCalendarMirror(app.store, app.services);
    await new Promise(resolve => setTimeout(resolve));
    stopMirror();
    expect([release.calendarEvents.length, app.services.calendar.getEvents()]).toEqual([1, []]);
  });
});
