import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runCommand } from '../support/command.js';
import { draw, jsonLines, WEDNESDAY } from '../support/draws.js';
import { renderTicket } from '../support/renderTicket.js';
import { temporaryFile, temporaryFolder, testServer } from '../support/setup.js';

const TICKET = { number: '123456', stationId: 'dong-nai', drawDate: WEDNESDAY };

test('scan gives a verdict only once the result is stored, and goes on past a bad file', async (t) => {
  const place = { dataDir: await temporaryFolder(t) };
  const photo = await temporaryFile(t, 'ticket.jpg', await renderTicket({ ...TICKET, seed: 1 }));
  assert.match((await runCommand(['scan', photo], place)).stdout, /NOT CHECKED: no complete result/);

  const results = await temporaryFile(
    t,
    'results.jsonl',
    jsonLines([draw('dong-nai', WEDNESDAY, { G8: ['56'] })]),
  );
  await runCommand(['import', results], place);
  const { code, stdout } = await runCommand(['scan', results, photo, '--json'], place);
  const [refused, { number, stationId, drawDate, verdict }] = stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  assert.deepEqual([code, refused.verdict], [1, null]);
  assert.deepEqual({ number, stationId, drawDate }, TICKET);
  assert.deepEqual([verdict.hits[0].tier, verdict.total], ['G8', 100_000]);
});

test('photos past the rate limit get 429 with Retry-After', async (t) => {
  const reading = { ...TICKET, region: 'S', confidence: 0.95, doubtful: [] };
  const { post } = await testServer(t, { reader: { read: async () => reading }, recognizePerMinute: 1 });
  function upload() {
    const form = new FormData();
    form.append('image', new Blob(['picture']), 'ticket.jpg');
    return post('/recognize', form);
  }
  assert.deepEqual((await upload()).json(), reading);
  const { statusCode, headers } = await upload();
  assert.equal(statusCode, 429);
  assert.ok(Number(headers['retry-after']) > 0);
});
