import { createRoute } from '@hono/zod-openapi';

import { describeErrorResponse } from '../http/errorResponses.js';
import { submissionSchema } from './submission.js';

export const submitFeedbackRoute = createRoute({
  method: 'post',
  path: '/feedback',
  operationId: 'submitFeedback',
  summary: 'Store one feedback message',
  request: {
    body: { required: true, content: { 'application/json': { schema: submissionSchema } } },
  },
  responses: {
    204: { description: 'The feedback is stored.' },
    400: describeErrorResponse('The body is not valid UTF-8, not valid JSON or fails validation.'),
    413: describeErrorResponse('The body exceeds 64 KB.'),
    415: describeErrorResponse('The Content-Type is not application/json.'),
    429: describeErrorResponse('The client exceeded the rate limit. See the Retry-After header.'),
    503: describeErrorResponse('The database is unavailable.'),
  },
});
