import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startTestServer } from '../../testing/testServer';

const HASHED = `index-${'0a'.repeat(16)}.js`;
const folder = mkdtempSync(join(tmpdir(), 'tth-web-'));
let server;

beforeAll(async () => {
  // Package managers install under folders whose names begin with a dot.
  const webRoot = join(folder, '.installed');
  mkdirSync(webRoot);
  for (const name of ['index.html', 'service-worker.js', HASHED]) writeFileSync(join(webRoot, name), name);
  server = await startTestServer({ webRoot, corsOrigins: ['https://intranet.example'] });
});
afterAll(async () => {
  await server.close();
  rmSync(folder, { recursive: true });
});

test('the root leads to the app, and each screen gets its page', async () => {
  for (const path of ['/', '/app']) expect((await server.api.get(path)).headers.location).toBe('/app/');
  for (const path of ['/app/', '/app/receipts', '/app/shortcut/clock-in?key=a.b']) {
    expect(await server.api.get(path)).toMatchObject({ body: 'index.html', headers: { 'cache-control': 'no-cache' } });
  }
  expect((await server.api.get('/app/missing.js')).status).toBe(404);
});

test('only files with a hash in their name are cached for good', async () => {
  const caching = async (name) => (await server.api.get(`/app/${name}`)).headers['cache-control'];
  expect([await caching(HASHED), await caching('service-worker.js')]).toEqual([
    expect.stringContaining('immutable'),
    'no-cache',
  ]);
});

test('pages may run only their own scripts, and plain HTTP is not upgraded', async () => {
  const { headers } = await server.api.get('/app/');
  expect(headers['content-security-policy']).toContain("script-src 'self' 'wasm-unsafe-eval';");
  expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
  expect(headers['x-content-type-options']).toBe('nosniff');
});

test('only the configured sites may call the API from their pages', async () => {
  const allowed = async (Origin) =>
    (await server.api.request('get', '/health', undefined, { Origin })).headers['access-control-allow-origin'];
  expect(await allowed('https://intranet.example')).toBe('https://intranet.example');
  expect(await allowed('https://elsewhere.example')).toBeUndefined();
});
