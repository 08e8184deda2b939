import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { VaultDirectory } from '../services/fileSystem';

export interface ScanProgress {
  readCount: number;
  /** The number of new and changed files. */
  totalCount: number;
}

export interface VaultState {
  directory: VaultDirectory | null;
  /** When a scan of this directory last completed, in milliseconds since the epoch. */
  lastScanAt: number | null;
  isAccessLost: boolean;
  scanStatus: 'idle' | 'scanning' | 'failed';
  /** Identifies the newest scan. An older one stops at its next batch. */
  scanId: number;
  /** Null until the running scan has files to read. */
  scanProgress: ScanProgress | null;
  /** A scan has completed since launch, so a file that is not in the index does not exist. */
  isIndexComplete: boolean;
  unreadableDirectoryPaths: string[];
  /** The last scan left downloads running. */
  hasPendingDownloads: boolean;
}

const initialState: VaultState = {
  directory: null,
  lastScanAt: null,
  isAccessLost: false,
  scanStatus: 'idle',
  scanId: 0,
  scanProgress: null,
  isIndexComplete: false,
  unreadableDirectoryPaths: [],
  hasPendingDownloads: false,
};

type ScanSummary = Pick<VaultState, 'unreadableDirectoryPaths' | 'hasPendingDownloads'> & {
  lastScanAt: number;
};

export const vaultSlice = createSlice({
  name: 'vault',
  initialState,
  reducers: {
    /** The user chose a directory other than the current one. */
    directoryChanged: (state, { payload: directory }: PayloadAction<VaultDirectory>) => ({
      ...initialState,
      directory,
      scanId: state.scanId + 1,
    }),
    accessRestored(state, { payload: directory }: PayloadAction<VaultDirectory>) {
      state.directory = directory;
      state.isAccessLost = false;
    },
    accessLost(state) {
      state.isAccessLost = true;
      state.scanStatus = 'idle';
      state.scanProgress = null;
      state.scanId += 1;
    },
    scanStarted(state) {
      state.scanStatus = 'scanning';
      state.scanProgress = null;
      state.scanId += 1;
    },
    scanProgressed(state, { payload: progress }: PayloadAction<ScanProgress>) {
      state.scanProgress = progress;
    },
    scanCompleted: (state, { payload: summary }: PayloadAction<ScanSummary>) => ({
      ...state,
      ...summary,
      scanStatus: 'idle' as const,
      scanProgress: null,
      isIndexComplete: true,
    }),
    scanFailed(state) {
      state.scanStatus = 'failed';
      state.scanProgress = null;
    },
  },
});

export const {
  accessLost,
  accessRestored,
  directoryChanged,
  scanCompleted,
  scanFailed,
  scanProgressed,
  scanStarted,
} = vaultSlice.actions;
