import { readFile } from 'node:fs/promises';

import { expect, test } from 'vitest';

import { createOpenApiDocument } from '../../scripts/openApiDocument.js';

test('openapi.json matches the routes', async () => {
  const committedDocument = await readFile(new URL('../../openapi.json', import.meta.url), 'utf8');

  expect(JSON.parse(committedDocument)).toEqual(createOpenApiDocument());
});
