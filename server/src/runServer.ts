import type { Config } from './config.js';
import { createLogger } from './logger.js';
import { startServer } from './server.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;

export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  // The listeners stay registered: under npm, Ctrl-C arrives from both the terminal and npm.
  return new Promise(resolve => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
}

/** Serves until SIGINT or SIGTERM, then shuts down gracefully. */
export async function runServer(config: Config): Promise<void> {
  const logger = createLogger(config.LOG_LEVEL);
  const shutdownSignal = waitForShutdownSignal();
  const server = await startServer(config, logger);
  logger.info({ url: server.url }, 'Server listening');

  logger.info({ signal: await shutdownSignal }, 'Shutdown started');
  setTimeout(() => {
    logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'Shutdown timed out');
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await server.close();
  logger.info('Shutdown completed');
}
