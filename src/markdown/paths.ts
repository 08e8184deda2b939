import { BACKSLASH_ESCAPE, PERCENT_SEQUENCE, URL_SCHEME } from './patterns';

export function getDirectorySegments(filePath: string): string[] {
  return filePath.split('/').slice(0, -1);
}

/** Resolves `.` and `..`. Segments that leave the vault stay at the start as `..`. */
export function normalizeSegments(segments: string[]): string[] {
  const normalized: string[] = [];
  for (const segment of segments) {
    if (segment === '..' && (normalized.at(-1) ?? '..') !== '..') normalized.pop();
    else if (segment !== '' && segment !== '.') normalized.push(segment);
  }
  return normalized;
}

export function stripAngleBrackets(destination: string): string {
  return destination.startsWith('<') ? destination.slice(1, -1) : destination;
}

export function isLocalPath(path: string): boolean {
  return path !== '' && !path.startsWith('#') && !URL_SCHEME.test(path);
}

/** A `%` that starts no valid UTF-8 sequence is part of the file name. */
export function decodePath(path: string): string {
  return path.replace(BACKSLASH_ESCAPE, '$1').replace(PERCENT_SEQUENCE, sequence => {
    try {
      return decodeURIComponent(sequence);
    } catch {
      return sequence;
    }
  });
}
