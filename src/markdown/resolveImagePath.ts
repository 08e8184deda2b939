import { getDirectorySegments, normalizeSegments } from './paths';

interface ResolveOptions {
  notePath: string;
  findPathByFileName: (name: string) => string | null;
}

function resolvePath(path: string, directory: string[]): string | null {
  const segments = normalizeSegments([
    ...(path.startsWith('/') ? [] : directory),
    ...path.split('/'),
  ]);
  const isInsideVault = segments.length > 0 && segments[0] !== '..';
  return isInsideVault ? segments.join('/').normalize('NFC') : null;
}

/** Turns an entry of `ParsedTask.images` into a vault-relative NFC path. */
export function resolveImagePath(image: string, options: ResolveOptions): string | null {
  const directory = getDirectorySegments(options.notePath);
  if (!image.startsWith('[[') || !image.endsWith(']]')) return resolvePath(image, directory);

  const target = image.slice(2, -2).normalize('NFC');
  if (target.startsWith('./') || target.startsWith('../')) return resolvePath(target, directory);

  const foundPath = options.findPathByFileName(target.slice(target.lastIndexOf('/') + 1));
  if (foundPath === null) return null;
  // An embed names directories when several files share the name.
  const isOtherFile =
    target.includes('/') && !`/${foundPath.normalize('NFC')}`.endsWith(`/${target}`);
  return resolvePath(isOtherFile ? target : foundPath, []);
}
