import { spawnSync } from 'node:child_process';

import { SERVER_DIRECTORY } from '../../dev/serverProcess.js';
import type { Environment } from '../../src/config.js';

export function runEntryPoint(entryPath: string, environment: Environment, args: string[] = []) {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', entryPath, ...args],
    {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, ...environment },
      encoding: 'utf8',
      timeout: 20_000,
    },
  );
  return { status, stdout, stderr };
}
