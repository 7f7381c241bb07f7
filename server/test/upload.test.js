import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { testServer, whenDone } from './support/setup.js';

async function recognizeAddress(t, reader) {
  const { server } = await testServer(t, { reader });
  return `${await server.listen({ port: 0, host: '127.0.0.1' })}/recognize`;
}

test('a photo announced as too large is refused before it is sent', { timeout: 30_000 }, async (t) => {
  const upload = request(await recognizeAddress(t, { read: assert.fail }), {
    method: 'POST',
    headers: { 'content-type': 'multipart/form-data; boundary=edge', 'content-length': 40e6 },
  });
  whenDone(t, () => upload.destroy());
  upload.write('--edge\r\n');
  const [response] = await once(upload, 'response');
  assert.equal(response.statusCode, 413);
  assert.match((await json(response)).message, /larger than 15 MB/);
});

test('a photo of exactly the limit is read, and unread fields stay null', async (t) => {
  const unread = { number: null, stationId: null, drawDate: null, region: null, confidence: 0, doubtful: [] };
  const body = new FormData();
  body.set('image', new Blob([Buffer.alloc(15 * 2 ** 20)]));
  const address = await recognizeAddress(t, { read: async () => unread });
  assert.deepEqual(await (await fetch(address, { method: 'POST', body })).json(), unread);
});
