import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import test, { after } from 'node:test';
import Fastify from 'fastify';
import sharp from 'sharp';
import { createReader } from '../../reader/index.js';
import recognize from '../../routes/recognize.js';
import { renderTicket } from '../support/renderTicket.js';
import { renderBareTable, renderReceipt, renderResultsTable } from '../support/tickets/lookAlikes.js';

const TICKET = { number: '123456', stationId: 'dong-nai', drawDate: '2026-03-11', seed: 1 };

const photo = await renderTicket(TICKET);
const reader = await createReader({ workers: 1, queueLength: 1 });
const app = Fastify().register(recognize, { reader, perMinute: 0 });
after(() => reader.close());

function upload(bytes) {
  const payload = new FormData();
  payload.set('image', new Blob([bytes]), 'ticket');
  return app.inject({ method: 'POST', url: '/recognize', payload });
}

async function assertReads(bytes, drawDate = TICKET.drawDate) {
  const { confidence, ...fields } = (await upload(bytes)).json();
  assert.deepEqual(fields, { number: '123456', stationId: 'dong-nai', drawDate, region: 'S', doubtful: [] });
  assert.ok(confidence >= 0.8);
}

test('reads a rendered ticket as JPEG, PNG, and WebP mirrored by EXIF', async () => {
  await assertReads(photo);
  await assertReads(await sharp(photo).png().toBuffer());
  await assertReads(await sharp(photo).flop().withMetadata({ orientation: 2 }).webp().toBuffer());
});

test('reads the sample ticket', async () => {
  await assertReads(
    await readFile(new URL('../../../docs/sample-ticket.jpg', import.meta.url)),
    '2026-12-30',
  );
});

test('is not confident of what is not a ticket', async () => {
  for (const picture of [renderResultsTable(TICKET), renderReceipt(TICKET), renderBareTable(1)]) {
    assert.ok((await reader.read(await picture)).confidence < 0.8);
  }
});

test('reads nothing, and does not fail, in a picture of absurd size', async () => {
  for (const [width, height] of [
    [1, 1],
    [1600, 2],
    [3, 1600],
  ]) {
    const bytes = await sharp(photo).resize(width, height, { fit: 'fill' }).png().toBuffer();
    assert.equal((await reader.read(bytes)).confidence, 0);
  }
});

test('names the cause of a refusal', async () => {
  const create = { width: 8100, height: 8000, channels: 3, background: '#fff' };
  for (const [bytes, status, cause] of [
    [Buffer.alloc(0), 400, /empty/],
    [photo.subarray(0, photo.length >> 1), 400, /truncated/],
    [Buffer.alloc(16 * 2 ** 20), 413, /15 MB/],
    [await sharp({ create }).jpeg().toBuffer(), 413, /64 megapixels/],
    [Buffer.from('\0\0\0\x18ftypheic'), 415, /HEIC/],
    [Buffer.from('<svg/>'), 415, /SVG/],
  ]) {
    const response = await upload(bytes);
    assert.equal(response.statusCode, status);
    assert.match(response.json().message, cause);
  }
});

test('refuses past the queue, with Retry-After', async () => {
  const admitted = [reader.read(photo), reader.read(photo)];
  const response = await upload(photo);
  assert.deepEqual([response.statusCode, response.headers['retry-after']], [503, '2']);
  await Promise.all(admitted);
});
