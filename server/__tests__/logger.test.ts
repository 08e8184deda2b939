import { expect, test } from 'vitest';

import { executeSql } from './support/databaseFaults.js';
import { startTestServer } from './support/fixtures.js';
import { postBody, postFeedback } from './support/requests.js';

const MARKER = 'private-marker';

test('a request is logged without client data', async () => {
  const server = await startTestServer();

  await postFeedback(server, { text: MARKER }, { 'User-Agent': MARKER });

  expect(server.logLines.map(line => JSON.parse(line) as unknown)).toMatchObject([
    { method: 'POST', route: '/feedback', status: 204 },
  ]);
  expect(server.logLines.join()).not.toMatch(new RegExp(`${MARKER}|127\\.0\\.0\\.1`));
});

test.each([
  ['detail', 'alter table feedback add check (false)', '23514'],
  ['message', 'alter table feedback alter text type integer using 0', '22P02'],
])(
  'a PostgreSQL error whose %s quotes the text is logged by code',
  async (_field, statement, code) => {
    const server = await startTestServer();
    await executeSql(server.databaseUrl, statement);

    await postFeedback(server, { text: `${MARKER}\n    at ${MARKER}` });

    expect(server.logLines.join()).toContain(`"code":"${code}"`);
    expect(server.logLines.join()).not.toContain(MARKER);
  },
);

test.each([MARKER, `{"${MARKER}":1}`])('the rejected body %s is not logged', async body => {
  const server = await startTestServer();

  await postBody(server, body);

  expect(server.logLines).toEqual([expect.not.stringContaining(MARKER)]);
});

test('the requested URL is not logged', async () => {
  const server = await startTestServer();

  await fetch(`${server.url}/${MARKER}?text=${MARKER}`);

  expect(server.logLines).toEqual([expect.not.stringContaining(MARKER)]);
});
