import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import { parseConfig, type Config, type Environment } from '../src/config.js';

const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';
const PREVIEW_ORIGINS = 'http://localhost:8081,http://127.0.0.1:8081';

/**
 * Debian's package accepts the operating system user without a password only on its Unix socket;
 * Homebrew's accepts it on localhost. The driver reads PGPORT and PGPASSWORD itself.
 */
function getLocalDatabaseUrl({ PGHOST, PGUSER }: Environment): string {
  const parameters = new URLSearchParams({
    host: PGHOST ?? (existsSync(DEBIAN_SOCKET_DIRECTORY) ? DEBIAN_SOCKET_DIRECTORY : 'localhost'),
    user: PGUSER ?? userInfo().username,
  });
  return `postgres:///tickjot_development?${parameters.toString()}`;
}

export function getDevelopmentConfig(environment: Environment = process.env): Config {
  return parseConfig({
    CORS_ALLOWED_ORIGINS: PREVIEW_ORIGINS,
    ...environment,
    DATABASE_URL: environment.DATABASE_URL?.trim()
      ? environment.DATABASE_URL
      : getLocalDatabaseUrl(environment),
    // Some shells export HOST as the machine's name, which would expose the server to the network.
    HOST: '127.0.0.1',
  });
}
