import fs from 'node:fs';
import type { HttpBindings } from '@hono/node-server';
import { Hono, type MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { cors } from 'hono/cors';
import { getMimeType } from 'hono/utils/mime';
import { FileSystemError, MAX_FILE_BYTES } from '../../src/services/fileSystem';
import { findRegularFile, translateErrors } from './diskAccess';
import { createDiskFileSystem } from './diskFileSystem';

export interface VaultAppOptions {
  directory: string;
  allowedOrigins: string[];
}

interface NodeEnvironment {
  Bindings: HttpBindings;
}

/** The union of all methods' parameters. A missing or mistyped one fails inside the method. */
interface RequestBody {
  cursor: string | null;
  paths: string[];
  path: string;
  expectedContent: string;
  content: string;
}

/** Two versions of the largest file, at JSON's worst case of six bytes for one. */
const MAX_BODY_BYTES = 12 * MAX_FILE_BYTES + 4096;

/** Keeps other websites out: Host stops DNS rebinding, and Origin stops cross-site requests. */
function restrictCallers(allowedOrigins: string[]): MiddlewareHandler<NodeEnvironment> {
  return async (context, next) => {
    const port = context.env.incoming.socket.localPort ?? 0;
    const { host = '', origin, referer = '' } = context.req.header();
    if (![`127.0.0.1:${port}`, `localhost:${port}`].includes(host)) {
      return context.text(`Host "${host}" is not allowed`, 403);
    }
    // An image request has a Referer and no Origin.
    const callerOrigin = origin ?? (URL.canParse(referer) ? new URL(referer).origin : '');
    if (!allowedOrigins.includes(callerOrigin)) {
      return context.text(`Origin "${callerOrigin}" is not allowed`, 403);
    }
    return next();
  };
}

export function createVaultApp({ directory, allowedOrigins }: VaultAppOptions) {
  const fileSystem = createDiskFileSystem(directory);
  const methods: Record<string, (body: RequestBody) => Promise<unknown>> = {
    pickDirectory: () => fileSystem.pickDirectory(),
    restoreAccess: () => fileSystem.restoreAccess(),
    listFiles: body => fileSystem.listFiles(body.cursor),
    readFiles: body => fileSystem.readFiles(body.paths),
    replaceFile: body => fileSystem.replaceFile(body.path, body.expectedContent, body.content),
    createFile: body => fileSystem.createFile(body.path, body.content),
  };

  const app = new Hono<NodeEnvironment>();
  app.use(restrictCallers(allowedOrigins));
  app.use(cors({ origin: allowedOrigins, maxAge: 600 }));
  app.use(
    bodyLimit({
      maxSize: MAX_BODY_BYTES,
      onError() {
        throw new FileSystemError('tooLarge', `Request body exceeds ${MAX_BODY_BYTES} bytes`);
      },
    }),
  );

  for (const [name, callMethod] of Object.entries(methods)) {
    app.post(`/${name}`, async context => context.json(await callMethod(await context.req.json())));
  }

  app.get('/image', context => {
    const path = context.req.query('path') ?? '';
    const mimeType = getMimeType(path.toLowerCase());
    if (!mimeType?.startsWith('image/')) {
      throw new FileSystemError('invalidPath', `${path} is not an image`);
    }
    const bytes = translateErrors(() =>
      fs.readFileSync(findRegularFile(directory, path).absolutePath),
    );
    // The sandbox keeps a script in an SVG file from running.
    const headers = { 'Content-Type': mimeType, 'Content-Security-Policy': 'sandbox' };
    return context.body(bytes, 200, headers);
  });

  app.onError((error, context) => {
    const code = error instanceof FileSystemError ? error.code : 'ioFailure';
    return context.json({ code, message: error.message }, code === 'notFound' ? 404 : 400);
  });
  return app;
}
