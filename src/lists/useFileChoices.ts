import { useState } from 'react';
import { useAppSelector, useAppStore } from '../store/hooks';
import { selectFileIndex } from '../vault/selectors';
import { getFileChoices, type FileChoice } from './fileChoices';

/** Rereads the index only when a scan completes, so that a write does not sort the vault again. */
export function useFileChoices(): FileChoice[] {
  const store = useAppStore();
  const lastScanAt = useAppSelector(state => state.vault.lastScanAt);
  const readChoices = () => {
    const state = store.getState();
    return {
      lastScanAt,
      choices: getFileChoices(selectFileIndex(state), state.settings.filterMode),
    };
  };
  const [snapshot, setSnapshot] = useState(readChoices);
  if (snapshot.lastScanAt !== lastScanAt) setSnapshot(readChoices());
  return snapshot.choices;
}
