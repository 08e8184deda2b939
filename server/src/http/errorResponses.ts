import { z } from '@hono/zod-openapi';
import { DrizzleQueryError } from 'drizzle-orm';
import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { Logger } from 'pino';

const errorSchema = z
  .object({ error: z.string().openapi({ example: 'text: must not be blank' }) })
  .openapi('ErrorResponse');

export function describeErrorResponse(description: string) {
  return { description, content: { 'application/json': { schema: errorSchema } } };
}

export function createValidationException(error: z.ZodError): HTTPException {
  const causes = error.issues.map(issue => `${issue.path.join('.') || 'body'}: ${issue.message}`);
  return new HTTPException(400, { message: causes.join('; ') });
}

export function createErrorHandler(logger: Logger): ErrorHandler {
  return (error, context) => {
    if (error instanceof HTTPException) {
      return context.json({ error: error.message }, error.status);
    }
    if (error instanceof DrizzleQueryError) {
      logger.error({ err: error }, 'Database query failed');
      return context.json({ error: 'Database unavailable' }, 503);
    }
    if (context.req.raw.signal.aborted) {
      return context.json({ error: 'Request aborted by the client' }, 400);
    }
    logger.error({ err: error }, 'Unhandled error');
    return context.json({ error: 'Internal server error' }, 500);
  };
}
