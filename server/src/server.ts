import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';
import { drizzle } from 'drizzle-orm/node-postgres';
import type { Logger } from 'pino';

import { createApp } from './app.js';
import type { Config } from './config.js';
import { createPool } from './database/connection.js';

// Bounds how long a slow upload holds a connection. The app's own timeout is 10 s.
const REQUEST_TIMEOUT_MS = 15_000;
const IDLE_CONNECTION_CHECK_INTERVAL_MS = 50;

export interface RunningServer {
  url: string;
  /** Stops accepting connections, completes requests in progress and closes the pool. */
  close: () => Promise<void>;
}

async function closeHttpServer(server: Server): Promise<void> {
  // close() ends only the keep-alive connections that are idle at the time of the call.
  const timer = setInterval(() => {
    server.closeIdleConnections();
  }, IDLE_CONNECTION_CHECK_INTERVAL_MS);
  await once(server.close(), 'close');
  clearInterval(timer);
}

export async function startServer(config: Config, logger: Logger): Promise<RunningServer> {
  const pool = createPool(config.DATABASE_URL, logger);
  const handleRequest = getRequestListener(createApp(config, drizzle(pool), logger).fetch);
  const server = createServer({ requestTimeout: REQUEST_TIMEOUT_MS }, (request, response) => {
    void handleRequest(request, response);
  });
  await once(server.listen(config.PORT, config.HOST), 'listening');

  const { address, family, port } = server.address() as AddressInfo;
  const url = `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`;
  return {
    url,
    close: async () => {
      await closeHttpServer(server);
      await pool.end();
    },
  };
}
