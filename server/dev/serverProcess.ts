import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

import { z } from 'zod';

import type { Environment } from '../src/config.js';

export const SERVER_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

const listeningEntrySchema = z.object({ msg: z.literal('Server listening'), url: z.string() });

export interface ServerProcess {
  url: string;
  /** Sends SIGTERM and resolves with the exit code. */
  stop: () => Promise<number | null>;
}

/** Runs a server entry point in a child process on an unused port, for tests and benchmarks. */
export async function startServerProcess(
  entryPath: string,
  environment: Environment,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const terminateChild = () => child.kill('SIGTERM');
  process.once('exit', terminateChild);
  const exitEvent = once(child, 'exit').finally(() => process.off('exit', terminateChild));
  const stop = async () => {
    terminateChild();
    await exitEvent;
    return child.exitCode;
  };

  const lines = createInterface({ input: child.stdout });
  for await (const line of lines) {
    const { url } = listeningEntrySchema.parse(JSON.parse(line));
    lines.close();
    // Discards later log entries, which would otherwise fill the pipe.
    child.stdout.resume();
    return { url, stop };
  }
  throw new Error(`${entryPath} exited before it was listening`);
}
