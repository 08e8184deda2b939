import fs from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';
import { environment } from './environment';
import { copySampleVault } from './sampleVault';
import { startVaultServer } from './vault-server/server';

const REPOSITORY_DIRECTORY = dirname(__dirname);

function readPort(variableName: string, defaultPort: number): number {
  const value = environment[variableName];
  if (!value) return defaultPort;
  if (!/^\d+$/.test(value) || Number(value) > 65_535) {
    throw new Error(`${variableName} must be a port number, received "${value}"`);
  }
  return Number(value);
}

function prepareVaultDirectory(): string {
  const { VAULT_DIRECTORY, INIT_CWD = '.' } = environment;
  if (VAULT_DIRECTORY) {
    const directory = resolve(INIT_CWD, VAULT_DIRECTORY);
    if (!fs.statSync(directory, { throwIfNoEntry: false })?.isDirectory()) {
      throw new Error(`VAULT_DIRECTORY is not a directory: ${directory}`);
    }
    return directory;
  }
  const directory = join(__dirname, '.vault', 'Notes');
  if (!fs.existsSync(directory)) copySampleVault(directory);
  return directory;
}

async function startDevelopmentServers(): Promise<void> {
  const previewPort = readPort('PREVIEW_PORT', 8081);
  const feedbackPort = readPort('FEEDBACK_PORT', 8787);
  const previewUrl = `http://localhost:${previewPort}`;
  const allowedOrigins = [previewUrl, `http://127.0.0.1:${previewPort}`];
  const directory = prepareVaultDirectory();
  const vaultServer = await startVaultServer(
    { directory, allowedOrigins },
    readPort('VAULT_PORT', 0),
  );
  console.log(`Tickjot preview: ${previewUrl} (editing ${directory})`);

  const commands: ConcurrentlyCommandInput[] = [
    {
      name: 'app',
      command: `expo start dev --localhost --port ${previewPort}`,
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        // The preview listens on loopback only, so it is not announced to the local network.
        EXPO_UNSTABLE_BONJOUR: '0',
        EXPO_PUBLIC_VAULT_SERVER_URL: vaultServer.url,
        EXPO_PUBLIC_FEEDBACK_API_URL: `http://127.0.0.1:${feedbackPort}`,
      },
    },
  ];
  if (fs.existsSync(join(REPOSITORY_DIRECTORY, 'server', 'node_modules'))) {
    commands.push({
      name: 'server',
      command: 'npm run --silent dev --prefix server',
      env: { PORT: String(feedbackPort), CORS_ALLOWED_ORIGINS: allowedOrigins.join(',') },
    });
  } else {
    console.log('Feedback server not started: run `npm ci --prefix server` to install it.');
  }

  const run = concurrently(commands, {
    cwd: REPOSITORY_DIRECTORY,
    successCondition: 'command-app',
  });
  // The app outlives a failed feedback server, but nothing outlives the app.
  run.commands[0]?.close.subscribe(() => run.commands.forEach(command => command.kill()));
  await run.result.catch(() => (process.exitCode = 1));
  await vaultServer.close();
}

startDevelopmentServers().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
