import { createAction, type Action } from '@reduxjs/toolkit';
import type { FileEntry } from '../services/fileSystem';
import {
  EMPTY_FILE_INDEX,
  updateFileIndex,
  type FileIndex,
  type FileIndexUpdate,
} from './fileIndex';
import { directoryChanged } from './vaultSlice';

export interface ScanState {
  files: FileIndex;
  /** The vault's image files. Null until the vault has been listed. */
  images: readonly FileEntry[] | null;
}

export const filesUpdated = createAction<FileIndexUpdate>('scan/filesUpdated');
export const imagesListed = createAction<FileEntry[]>('scan/imagesListed');

const initialState: ScanState = { files: EMPTY_FILE_INDEX, images: null };

/** A plain reducer, because `createSlice` would visit and freeze every task of every file. */
export function reduceScan(state = initialState, action: Action): ScanState {
  if (filesUpdated.match(action)) {
    return { ...state, files: updateFileIndex(state.files, action.payload) };
  }
  if (imagesListed.match(action)) return { ...state, images: action.payload };
  return directoryChanged.match(action) ? initialState : state;
}
