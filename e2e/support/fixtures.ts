import { test as baseTest, expect } from '@playwright/test';
import type { MemoryFiles } from '../../dev/fakes/memoryFileSystem';
import { startFeedbackStub, type FeedbackStub } from '../../dev/feedbackStub';
import { copySampleVault, SAMPLE_VAULT_DATE } from '../../dev/sampleVault';
import { startVaultServer } from '../../dev/vault-server/server';
import { createTestVault, type TestVault } from './testVault';

interface Fixtures {
  /** The vault's files, set with `test.use`. Null selects the sample vault. */
  files: MemoryFiles | null;
  /** The local time at which the page's clock starts. Null keeps the real time. */
  startTime: string | null;
  vault: TestVault;
  feedbackStub: FeedbackStub;
  /** The stub's URL. Override the fixture to use the real server. */
  feedbackApiUrl: string;
  /** The origin that the page is served from. */
  previewOrigin: string;
}

export const test = baseTest.extend<Fixtures>({
  files: [null, { option: true }],
  startTime: [`${SAMPLE_VAULT_DATE}T09:41:00`, { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern
  previewOrigin: ({}, use) => use(new URL(String(process.env.PREVIEW_URL)).origin),
  baseURL: ({ previewOrigin }, use) => use(previewOrigin),

  vault: async ({ files, startTime }, use) => {
    const vault = createTestVault(files ?? {});
    if (!files) copySampleVault(vault.directory, new Date(startTime ?? Date.now()));
    await use(vault);
    vault.remove();
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern
  feedbackStub: async ({}, use) => {
    const stub = await startFeedbackStub();
    await use(stub);
    await stub.close();
  },
  feedbackApiUrl: ({ feedbackStub }, use) => use(feedbackStub.url),

  page: async ({ page, vault, previewOrigin, feedbackApiUrl, startTime }, use) => {
    const vaultServer = await startVaultServer({
      directory: vault.directory,
      allowedOrigins: [previewOrigin],
    });
    await page.addInitScript(
      addresses => {
        window.previewAddresses = addresses;
      },
      { vaultServerUrl: vaultServer.url, feedbackApiUrl },
    );
    // Metro's sockets stay unconnected, or saving a source file would reload the page mid-test.
    await page.routeWebSocket(/./, () => undefined);
    if (startTime) await page.clock.setSystemTime(new Date(startTime));
    const pageErrors: Error[] = [];
    page.on('pageerror', error => pageErrors.push(error));

    await use(page);

    await vaultServer.close();
    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },
});
