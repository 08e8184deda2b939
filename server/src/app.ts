import { OpenAPIHono } from '@hono/zod-openapi';
import { cors } from 'hono/cors';
import type { Logger } from 'pino';

import type { Config } from './config.js';
import type { Database } from './database/connection.js';
import { checkFeedbackTable, insertFeedback } from './feedback/queries.js';
import { submitFeedbackRoute } from './feedback/route.js';
import { formatSubmission } from './feedback/submission.js';
import { getHealthRoute } from './health/route.js';
import { createErrorHandler, createValidationException } from './http/errorResponses.js';
import { createRateLimiter } from './http/rateLimit.js';
import { limitBodySize, requireUtf8Body } from './http/requestBody.js';
import { createRequestLogger } from './http/requestLog.js';

export function createApp(config: Config, database: Database, logger: Logger): OpenAPIHono {
  const app = new OpenAPIHono({
    defaultHook: result => {
      if (!result.success) {
        throw createValidationException(result.error);
      }
    },
  });

  app.use(createRequestLogger(logger));
  app.use(cors({ origin: config.CORS_ALLOWED_ORIGINS, allowMethods: ['GET', 'POST'] }));
  app.onError(createErrorHandler(logger));
  app.notFound(context => context.json({ error: 'Not found' }, 404));

  app.post(submitFeedbackRoute.path, createRateLimiter(config), limitBodySize, requireUtf8Body);
  app.openapi(submitFeedbackRoute, async context => {
    await insertFeedback(database, formatSubmission(context.req.valid('json')));
    return context.body(null, 204);
  });

  app.openapi(getHealthRoute, async context => {
    await checkFeedbackTable(database);
    return context.json({ status: 'ok' as const }, 200);
  });

  return app;
}
