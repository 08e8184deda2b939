import { getConnInfo } from '@hono/node-server/conninfo';
import type { MiddlewareHandler } from 'hono';
import { rateLimiter } from 'hono-rate-limiter';

import type { Config } from '../config.js';
import { getClientKey } from './clientKey.js';

/** Counters are per process and in memory, so no client address is persisted. */
export function createRateLimiter(config: Config): MiddlewareHandler {
  return rateLimiter({
    limit: config.RATE_LIMIT_MAX_REQUESTS,
    windowMs: config.RATE_LIMIT_WINDOW_SECONDS * 1000,
    message: { error: 'Too many requests' },
    keyGenerator: context =>
      getClientKey({
        remoteAddress: getConnInfo(context).remote.address,
        forwardedFor: context.req.header('X-Forwarded-For'),
        trustedProxyCount: config.TRUSTED_PROXY_COUNT,
      }),
    // Retries during a database outage must not exhaust the client's quota.
    skipFailedRequests: true,
    requestWasSuccessful: context => context.res.status < 500,
  });
}
