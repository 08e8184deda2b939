import type { ImageProps } from 'expo-image';
import { useEffect, useState } from 'react';
import { useServices } from '../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { downloadFile, restoreVault } from '../vault/access';
import { getNoteImage, selectImageIndex, type NoteImage } from './noteImage';

export type UnavailableImageStatus =
  'loading' | 'downloading' | 'downloadFailed' | 'missing' | 'unreadable';

export type ImageState = { fileName: string; retry: () => void } & (
  { status: 'ready'; imageProps: ImageProps } | { status: UnavailableImageStatus }
);

const UNAVAILABLE_STATUSES: Record<NoteImage['status'], UnavailableImageStatus> = {
  unlisted: 'loading',
  missing: 'missing',
  notDownloaded: 'downloading',
  downloading: 'downloading',
  downloadFailed: 'downloadFailed',
  downloaded: 'unreadable',
};

/** Resolves an entry of `Task.images`, and requests its download if it is only in the cloud. */
export function useNoteImage(notePath: string, reference: string): ImageState {
  const dispatch = useAppDispatch();
  const { fileSystem } = useServices();
  const index = useAppSelector(selectImageIndex);
  const { fileName, status, path, modifiedAt } = getNoteImage(index, reference, notePath);
  const [unreadableCacheKey, setUnreadableCacheKey] = useState<string | null>(null);

  useEffect(() => {
    if (path !== null && status === 'notDownloaded') void dispatch(downloadFile(path));
  }, [dispatch, path, status]);

  function retry() {
    const isDownloadFailed = path !== null && status === 'downloadFailed';
    void dispatch(isDownloadFailed ? downloadFile(path) : restoreVault());
  }

  if (path !== null && status === 'downloaded') {
    const uri = fileSystem.getFileUri(path);
    // The modification time keeps a replaced file from being served out of the cache.
    const cacheKey = `${uri}@${modifiedAt}`;
    if (cacheKey !== unreadableCacheKey) {
      const imageProps: ImageProps = {
        source: { uri, cacheKey },
        // The file is local, so a disk cache would only be a second copy.
        cachePolicy: 'memory',
        onError: () => setUnreadableCacheKey(cacheKey),
      };
      return { fileName, retry, status: 'ready', imageProps };
    }
  }
  return { fileName, retry, status: UNAVAILABLE_STATUSES[status] };
}
