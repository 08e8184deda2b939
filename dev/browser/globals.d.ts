/** Metro bundles an imported style sheet into the page. */
declare module '*.css';

interface Window {
  /** Set by browser tests before the page loads, so that one export serves every test. */
  previewAddresses?: { vaultServerUrl: string; feedbackApiUrl: string };
  /** The stand-ins with their controls, for browser tests and the developer console. */
  // eslint-disable-next-line @typescript-eslint/consistent-type-imports -- an import statement would make these declarations local
  previewServices: import('./previewServices').PreviewServices;
}
