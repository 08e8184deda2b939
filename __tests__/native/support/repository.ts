import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const getAbsolutePath = (...segments) => path.resolve(__dirname, '../../..', ...segments);

export const readText = filePath => readFileSync(getAbsolutePath(filePath), 'utf8');

/** The paths, relative to the repository, of the files under `directoryPath`. */
export function listFiles(directoryPath, extension) {
  return readdirSync(getAbsolutePath(directoryPath), { recursive: true })
    .filter(filePath => filePath.endsWith(extension))
    .map(filePath => `${directoryPath}/${filePath}`)
    .sort();
}
