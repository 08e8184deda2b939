import { drizzle } from 'drizzle-orm/node-postgres';

import { createApp } from '../src/app.js';
import { parseConfig } from '../src/config.js';
import { createLogger } from '../src/logger.js';

/** Describes the routes that the app registers. No database connection is opened. */
export function createOpenApiDocument() {
  const config = parseConfig({ DATABASE_URL: 'postgres:///unused' });
  return createApp(config, drizzle.mock(), createLogger('silent')).getOpenAPI31Document({
    openapi: '3.1.0',
    info: { title: 'Tickjot feedback API', version: '1.0.0' },
  });
}
