import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import { captureDraftSlice } from '../capture/captureDraftSlice';
import { dictationSlice } from '../dictation/dictationSlice';
import { taskRowsSlice } from '../taskRows/taskRowsSlice';
import { feedbackSlice } from '../feedback/feedbackSlice';
import { listDraftsSlice } from '../fileList/listDraftsSlice';
import { rewardSlice } from '../reward/rewardSlice';
import type { Services } from '../services';
import { unsavedEditsSlice } from '../taskDetail/unsavedEditsSlice';
import { reduceTaskOrder } from '../tasks/taskOrderReducer';
import { reduceScan } from '../vault/scanReducer';
import { vaultSlice } from '../vault/vaultSlice';
import { createScanPersistConfig } from './scanPersistence';
import { settingsSlice } from './settingsSlice';
import { toastSlice } from './toastSlice';

/** The format of settings and drafts. A change to it needs a new number and a migration. */
const STATE_VERSION = 1;

export function createRootReducer({ storage, scanStorage }: Services) {
  /** Each slice has a key of its own, so that damage to one costs no other. */
  function persistSlice<State>(
    { name, reducer }: { name: string; reducer: Reducer<State> },
    whitelist?: (keyof State & string)[],
  ) {
    // With a timeout, a slow read would be followed by a write of the defaults.
    const config = { key: name, version: STATE_VERSION, storage, whitelist, timeout: 0 };
    return persistReducer(config, reducer);
  }

  return combineReducers({
    captureDraft: persistSlice(captureDraftSlice, ['drafts', 'composer', 'target', 'nextDraftId']),
    dictation: persistSlice(dictationSlice, ['hasShownDeniedNotice']),
    feedback: persistSlice(feedbackSlice, ['text', 'includeDevice']),
    listDrafts: persistSlice(listDraftsSlice),
    reward: persistSlice(rewardSlice, ['date', 'completedTextHashes']),
    scan: persistReducer(createScanPersistConfig(scanStorage), reduceScan),
    settings: persistSlice(settingsSlice),
    taskOrder: reduceTaskOrder,
    taskRows: taskRowsSlice.reducer,
    toast: toastSlice.reducer,
    unsavedEdits: persistSlice(unsavedEditsSlice),
    vault: persistSlice(vaultSlice, ['directory', 'lastScanAt']),
  });
}
