import type { Services } from '../services';
import type { AppStore, RootState } from '../store';
import { settingsChanged } from '../store/settingsSlice';
import { forEachInSlices } from '../utils/forEachInSlices';
import { diffFileIndexes, getAllFiles, type FileIndex } from '../vault/fileIndex';
import { selectFileIndex, selectHasVaultAccess } from '../vault/selectors';
import { createEventCache, type EventCache } from './eventCache';
import { loadInstallationId } from './eventUrls';
import { createEventYears } from './eventYears';
import { disableMirror } from './mirrorSettings';
import { planEvents, selectMirroredTasks, type DatedTask } from './planEvents';

/** Always listed, to find an event that the user moved or that an earlier install created. */
const NEARBY_YEAR_OFFSETS = [-3, -2, -1, 0, 1, 2, 3];

/** `skipped`: a later state change requests the work. `stale`: the events must be listed again. */
type Outcome = 'reconciled' | 'skipped' | 'stale';

/** The calendar as last reconciled. An edit or a scan is compared with it and needs no listing. */
interface Baseline {
  listingKey: string;
  calendarId: string;
  cache: EventCache;
  index: FileIndex;
}

/** Changes with whatever affects the events of files whose own records are unchanged. */
export function selectListingKey({ settings, vault }: RootState): string {
  const { calendarMirror, calendarId, filterMode } = settings;
  return [calendarMirror, calendarId, filterMode, ...vault.unreadableDirectoryPaths].join();
}

/** False while a file that is missing from the index may still exist. */
export function selectIsIndexSettled(state: RootState): boolean {
  const { isIndexComplete, scanStatus } = state.vault;
  return selectHasVaultAccess(state) && isIndexComplete && scanStatus !== 'scanning';
}

/** Returns the idempotent reconciliation. Its calls must not overlap. */
export function createReconciler(store: AppStore, { calendar, storage }: Services) {
  const eventYears = createEventYears(storage);
  let baseline: Baseline | null = null;

  async function listEvents(): Promise<EventCache> {
    const cache = createEventCache(calendar, await loadInstallationId(storage));
    await cache.listEvents(await eventYears.getDateRanges());
    return cache;
  }

  async function updateFiles(
    state: RootState,
    fileIds: Iterable<string>,
    { cache, calendarId }: Pick<Baseline, 'cache' | 'calendarId'>,
  ): Promise<Outcome> {
    const knownFileIds: string[] = [];
    const tasks: DatedTask[] = [];
    await forEachInSlices(fileIds, fileId => {
      const fileTasks = selectMirroredTasks(state, fileId);
      if (fileTasks === null) return;
      knownFileIds.push(fileId);
      for (const task of fileTasks) tasks.push(task);
    });

    const years = new Set<number>();
    await forEachInSlices(tasks, ({ dueDate }) => years.add(Number(dueDate.slice(0, 4))));
    await cache.listEvents(await eventYears.addYears([...years]));

    const plan = await planEvents(tasks, cache.getEvents(knownFileIds), calendarId);
    return (await cache.applyPlan(plan)) ? 'reconciled' : 'stale';
  }

  async function updateEditedFiles(state: RootState, previous: Baseline): Promise<Outcome> {
    const index = selectFileIndex(state);
    const fileIds = diffFileIndexes(previous.index, index).map(({ fileId }) => fileId);
    const outcome = await updateFiles(state, fileIds, previous);
    if (outcome === 'reconciled') baseline = { ...previous, index };
    return outcome;
  }

  async function updateAllFiles(listingKey: string): Promise<Outcome> {
    if ((await calendar.getPermission()) !== 'granted') {
      store.dispatch(disableMirror('denied'));
      return 'skipped';
    }
    await eventYears.addYears(NEARBY_YEAR_OFFSETS.map(offset => new Date().getFullYear() + offset));
    const [calendars, cache] = await Promise.all([calendar.listCalendars(), listEvents()]);
    const state = store.getState();
    // The change that made the listing obsolete has requested another reconciliation.
    if (selectListingKey(state) !== listingKey || !selectIsIndexSettled(state)) return 'skipped';

    const calendarId = calendars.find(({ id }) => id === state.settings.calendarId)?.id;
    if (calendarId === undefined) {
      // A full sync gives a calendar a new id, which its events reveal.
      const newId = (await cache.findOwnEvents())[0]?.calendarId;
      if (newId === undefined) store.dispatch(disableMirror('calendarMissing'));
      else store.dispatch(settingsChanged({ calendarId: newId }));
      return 'skipped';
    }

    const index = selectFileIndex(state);
    const fileIds = new Set(cache.getFileIds());
    for (const file of getAllFiles(index)) if (file.openCount > 0) fileIds.add(file.id);
    const outcome = await updateFiles(state, fileIds, { cache, calendarId });
    if (outcome === 'reconciled') baseline = { listingKey, calendarId, cache, index };
    return outcome;
  }

  async function removeAllEvents(): Promise<Outcome> {
    if ((await eventYears.getDateRanges()).length === 0) return 'skipped';
    // The years stay recorded, so the events are removed once access is granted again.
    if ((await calendar.getPermission()) !== 'granted') return 'skipped';
    const cache = await listEvents();
    const plan = { eventsToCreate: [], eventsToDelete: await cache.findOwnEvents() };
    if (!(await cache.applyPlan(plan))) return 'stale';
    await eventYears.clearYears();
    return 'reconciled';
  }

  /** `mayHaveExternalChanges`: another app may have changed events since the last call. */
  return function reconcileEvents(mayHaveExternalChanges: boolean): Promise<Outcome> {
    if (mayHaveExternalChanges) baseline = null;
    const state = store.getState();
    const isEnabled = state.settings.calendarMirror;
    if (isEnabled && !selectIsIndexSettled(state)) return Promise.resolve('skipped');

    // Only a reconciliation that succeeds leaves a baseline.
    const previous = baseline;
    baseline = null;
    if (!isEnabled) return removeAllEvents();
    const listingKey = selectListingKey(state);
    return previous?.listingKey === listingKey
      ? updateEditedFiles(state, previous)
      : updateAllFiles(listingKey);
  };
}
