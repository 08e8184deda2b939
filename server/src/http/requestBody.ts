import { isUtf8 } from 'node:buffer';

import { bodyLimit } from 'hono/body-limit';
import { createMiddleware } from 'hono/factory';
import { HTTPException } from 'hono/http-exception';

const MAX_BODY_BYTES = 64 * 1024;

export const limitBodySize = bodyLimit({
  maxSize: MAX_BODY_BYTES,
  onError: () => {
    throw new HTTPException(413, {
      message: `Request body exceeds ${MAX_BODY_BYTES} bytes`,
    });
  },
});

/** The JSON validator would replace invalid bytes with U+FFFD and accept the corrupted text. */
export const requireUtf8Body = createMiddleware(async (context, next) => {
  if (!isUtf8(await context.req.arrayBuffer())) {
    throw new HTTPException(400, { message: 'Request body is not valid UTF-8' });
  }
  await next();
});
