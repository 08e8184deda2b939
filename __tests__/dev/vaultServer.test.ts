import fs from 'node:fs';
import { join } from 'node:path';
import axios from 'axios';
import { startVaultServer } from '../../dev/vault-server/server';
import { createTestVault } from '../../e2e/support/testVault';

const PREVIEW_ORIGIN = 'http://localhost:8081';
const OTHER_ORIGIN = 'https://example.com';

let vault;
let server;
let client;

function callMethod(name, body = {}, headers = { Origin: PREVIEW_ORIGIN }) {
  return client.post(`/${name}`, body, { headers });
}

function getImage(path, referer = `${PREVIEW_ORIGIN}/`) {
  return client.get('/image', { params: { path }, headers: { Referer: referer } });
}

beforeEach(async () => {
  vault = createTestVault({
    'a.md': 'A',
    'tile.PNG': 'pixels',
    '../outside/private.md': 'private',
    '../outside/private.png': 'private',
  });
  fs.symlinkSync('../outside', join(vault.directory, 'linked'));
  fs.symlinkSync('../outside/private.md', join(vault.directory, 'linked.md'));
  server = await startVaultServer({ directory: vault.directory, allowedOrigins: [PREVIEW_ORIGIN] });
  client = axios.create({ baseURL: server.url, proxy: false, validateStatus: null });
});

afterEach(async () => {
  await server.close();
  vault.remove();
});

test.each([
  ['another origin', { Origin: OTHER_ORIGIN }],
  ['no origin', {}],
  ['another host', { Origin: PREVIEW_ORIGIN, Host: 'example.com' }],
])('refuses a write with %s', async (_name, headers) => {
  const body = { path: 'a.md', expectedContent: 'A', content: 'B' };
  expect((await callMethod('replaceFile', body, headers)).status).toBe(403);
  expect(vault.readFile('a.md')).toBe('A');
});

test('does not list symbolic links', async () => {
  const { data } = await callMethod('listFiles', { cursor: null });
  expect(data.entries.map(entry => entry.path)).toEqual(['a.md', 'tile.PNG']);
});

test.each(['../outside/private.md', 'linked/private.md', 'linked.md'])(
  'does not read outside the directory through %s',
  async path => {
    const { data } = await callMethod('readFiles', { paths: [path] });
    expect(data).toEqual([{ errorCode: 'invalidPath' }]);
  },
);

test('does not create a file through a symbolic link', async () => {
  const { data } = await callMethod('createFile', { path: 'linked/new.md', content: '' });
  expect(data.code).toBe('invalidPath');
});

test('serves an image to the preview', async () => {
  const { data, headers } = await getImage('tile.PNG');
  expect([headers['content-type'], data]).toEqual(['image/png', 'pixels']);
});

test('refuses an image to another site', async () => {
  expect((await getImage('tile.PNG', OTHER_ORIGIN)).status).toBe(403);
});

test.each(['a.md', '../outside/private.png', 'linked/private.png'])(
  'does not serve %s as an image',
  async path => {
    expect((await getImage(path)).data.code).toBe('invalidPath');
  },
);

test('keeps the permissions of a replaced file', async () => {
  const absolutePath = join(vault.directory, 'a.md');
  fs.chmodSync(absolutePath, 0o660);
  await callMethod('replaceFile', { path: 'a.md', expectedContent: 'A', content: 'B' });
  expect([vault.readFile('a.md'), fs.statSync(absolutePath).mode & 0o777]).toEqual(['B', 0o660]);
});

test('reports lost access after the directory is deleted', async () => {
  vault.remove();
  expect((await callMethod('listFiles', { cursor: null })).data.code).toBe('accessLost');
});
