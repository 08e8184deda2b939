const MARKDOWN_EXTENSION = /\.md$/i;
const IMAGE_EXTENSION = /\.(?:png|jpe?g|gif|webp|heic|heif|avif|bmp|tiff?|svg)$/i;

export function isMarkdownPath(path: string): boolean {
  return MARKDOWN_EXTENSION.test(path);
}

export function isImagePath(path: string): boolean {
  return IMAGE_EXTENSION.test(path);
}

/** Ids are NFC, because the same name may be listed as NFC on one day and as NFD on another. */
export function getFileId(path: string): string {
  return path.normalize('NFC');
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function getFileStem(path: string): string {
  return getFileName(path).replace(MARKDOWN_EXTENSION, '');
}

/** Empty for a file at the root of the vault. */
export function getDirectoryPath(path: string): string {
  return path.slice(0, Math.max(path.lastIndexOf('/'), 0));
}

export function isInsideAnyDirectory(fileId: string, directoryPaths: readonly string[]): boolean {
  return directoryPaths.some(directoryPath => fileId.startsWith(`${getFileId(directoryPath)}/`));
}
