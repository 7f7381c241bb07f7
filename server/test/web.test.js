import assert from 'node:assert/strict';
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { test } from 'node:test';
import { brotliDecompressSync } from 'node:zlib';
import { temporaryFolder, testServer } from './support/setup.js';

const PAGE = '<!doctype html><title>One</title>';
const BUNDLE = '_expo/static/js/web/index-0a1b.js';
const FONT = 'assets/node_modules/@fonts/inter/Inter.2c3d.ttf';
const CONTENT = 'console.log(1);'.repeat(200);

async function withWebApp(t) {
  const folder = await temporaryFolder(t);
  const webDir = join(folder, 'dist');
  const files = {
    'index.html': PAGE,
    'favicon.ico': 'icon',
    [BUNDLE]: CONTENT,
    [FONT]: CONTENT,
    '../private.txt': 'private',
  };
  for (const [path, content] of Object.entries(files)) {
    await mkdir(dirname(join(webDir, path)), { recursive: true });
    await writeFile(join(webDir, path), content);
  }
  return { webDir, ...(await testServer(t, { webDir })) };
}

test("the app's links give its page, and nothing else does", async (t) => {
  const { get } = await withWebApp(t);
  for (const link of [
    '/',
    '/draws?region=S',
    '/check?number=123456',
    '/tickets',
    '/tickets/7f',
    '/favourites',
    '/settings/',
  ]) {
    assert.equal((await get(link)).body, PAGE, link);
  }
  for (const other of [
    '/result',
    '/tickets/7f/edit',
    '/_expo/static/js/web/gone.js',
    '/assets/',
    '/..%2fprivate.txt',
  ]) {
    const { statusCode, headers } = await get(other);
    assert.ok([403, 404].includes(statusCode), `${other} gave ${statusCode}`);
    assert.equal(headers['cache-control'], 'no-store');
  }
});

test('hashed files are compressed and immutable, and other files are not kept', async (t) => {
  const { get } = await withWebApp(t);
  for (const path of [BUNDLE, FONT]) {
    const { headers, rawPayload } = await get(`/${path}`, { 'accept-encoding': 'gzip, br' });
    assert.match(headers['cache-control'], /immutable/);
    assert.equal(brotliDecompressSync(rawPayload).toString(), CONTENT);
  }
  assert.equal((await get('/favicon.ico')).headers['cache-control'], 'no-cache');
});

test('the page is revalidated by its content, so a new build of the same size is seen', async (t) => {
  const { get, webDir } = await withWebApp(t);
  const { etag, 'cache-control': cacheControl } = (await get('/')).headers;
  assert.equal(cacheControl, 'no-cache');
  assert.equal((await get('/', { 'if-none-match': etag })).statusCode, 304);
  await writeFile(join(webDir, 'index.html'), PAGE.replace('One', 'Two'));
  assert.match((await get('/', { 'if-none-match': etag })).body, /Two/);
});

test('without the web app, its address says how to build it and the rest works', async (t) => {
  const { get } = await testServer(t, { webDir: join(await temporaryFolder(t), 'dist') });
  assert.match((await get('/')).json().message, /npm run build/);
  assert.equal((await get('/health')).statusCode, 204);
  assert.match((await get('/desk')).body, /Results desk/);
});
