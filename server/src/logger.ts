import { pino, type DestinationStream, type Logger } from 'pino';

import type { Config } from './config.js';
import { getErrorCode, getRootCause } from './errors.js';

/** Omits the message and all other properties: Drizzle and PostgreSQL quote query parameters. */
function serializeError(error: unknown) {
  const cause = getRootCause(error);
  const messageLineCount = cause.message.split('\n').length;
  return {
    type: cause.constructor.name,
    code: getErrorCode(cause),
    stackFrames: cause.stack
      ?.split('\n')
      .slice(messageLineCount)
      .map(frame => frame.trim()),
  };
}

export function createLogger(level: Config['LOG_LEVEL'], destination?: DestinationStream): Logger {
  return pino(
    { level, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: serializeError } },
    destination,
  );
}
