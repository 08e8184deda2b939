/** "work › clients"; `rootName` for the top level of the vault. */
export function formatDirectoryPath(directoryPath: string, rootName: string): string {
  return directoryPath === '' ? rootName : directoryPath.replaceAll('/', ' › ');
}
