import { execFile } from 'node:child_process';
import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { getRequestListener } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { startLoopbackServer } from '../../dev/loopbackServer';

async function exportPreview(outputDirectory: string): Promise<void> {
  const options = ['--platform', 'web', '--no-minify', '--output-dir', outputDirectory];
  await promisify(execFile)('npx', ['expo', 'export', ...options], {
    cwd: join(__dirname, '..', '..', 'dev'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Serves one export of the preview to all tests, unless PREVIEW_URL names a running preview. */
export default async function servePreview() {
  if (process.env.PREVIEW_URL) return undefined;

  const outputDirectory = await fs.mkdtemp(join(tmpdir(), 'tickjot-preview-'));
  const removeExport = () => fs.rm(outputDirectory, { recursive: true, force: true });
  try {
    await exportPreview(outputDirectory);
  } catch (error) {
    await removeExport();
    throw error;
  }

  const app = new Hono().use(serveStatic({ root: outputDirectory }));
  const server = await startLoopbackServer(getRequestListener(app.fetch));
  process.env.PREVIEW_URL = server.url;

  return async () => {
    await server.close();
    await removeExport();
  };
}
