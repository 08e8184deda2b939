import { createRoute, z } from '@hono/zod-openapi';

import { describeErrorResponse } from '../http/errorResponses.js';

const healthSchema = z.object({ status: z.literal('ok') }).openapi('Health');

export const getHealthRoute = createRoute({
  method: 'get',
  path: '/health',
  operationId: 'getHealth',
  summary: 'Report whether the database is usable',
  responses: {
    200: {
      description: 'The database is reachable and migrated.',
      content: { 'application/json': { schema: healthSchema } },
    },
    503: describeErrorResponse('The database is unavailable or not migrated.'),
  },
});
