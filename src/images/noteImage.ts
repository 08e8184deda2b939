import { createSelector } from '@reduxjs/toolkit';
import type { DownloadStatus } from '../services/fileSystem';
import type { RootState } from '../store';
import { getFileName } from '../vault/paths';
import { createImageIndex, findImageEntry, getImageTarget, type ImageIndex } from './imageIndex';

export interface NoteImage {
  fileName: string;
  /** `unlisted` until the vault has been listed. */
  status: DownloadStatus | 'unlisted' | 'missing';
  /** As listed by the file system. Null when the status is `unlisted` or `missing`. */
  path: string | null;
  modifiedAt: number | null;
}

export const selectImageIndex = createSelector(
  (state: RootState) => state.scan.images,
  images => images && createImageIndex(images),
);

export function getNoteImage(
  index: ImageIndex | null,
  reference: string,
  notePath: string,
): NoteImage {
  const fileName = getFileName(getImageTarget(reference));
  const entry = index && findImageEntry(index, reference, notePath);
  if (!entry) {
    return { fileName, status: index ? 'missing' : 'unlisted', path: null, modifiedAt: null };
  }
  return { fileName, status: entry.downloadStatus, path: entry.path, modifiedAt: entry.modifiedAt };
}
