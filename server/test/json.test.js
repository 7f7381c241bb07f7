import assert from 'node:assert/strict';
import { test } from 'node:test';
import { draw, firstTiers, jsonLines, vietlottDraw, WEDNESDAY } from './support/draws.js';
import { importContent } from './support/importing.js';

const CAN_THO = draw('can-tho');
const RECORDS = [CAN_THO, draw('dong-nai'), vietlottDraw('POWER655')];

test('JSON Lines, a JSON array and a single record are read under any name', async (t) => {
  for (const [name, content, stored = RECORDS] of [
    ['results.jsonl', jsonLines(RECORDS)],
    ['results.json', `\ufeff\r\n${jsonLines(RECORDS).replaceAll('\n', '\r\n\r\n')}`],
    ['redirected.txt', Buffer.from(`\ufeff${jsonLines(RECORDS)}`, 'utf16le')],
    ['results.json', JSON.stringify(RECORDS, null, 2)],
    ['stdin', JSON.stringify(RECORDS)],
    ['one.json', JSON.stringify(CAN_THO, null, 2), [CAN_THO]],
  ]) {
    assert.deepEqual(await importContent(t, name, content), { stored, problems: [] });
  }
});

test('bad lines are refused one by one, and the rest are stored', async (t) => {
  const bad = [
    null,
    { date: WEDNESDAY },
    draw('soc-trang', WEDNESDAY, { G8: ['7'] }),
    draw('da-nang', WEDNESDAY, { G8: [17] }),
    firstTiers(draw('khanh-hoa'), 8),
  ];
  const { stored, problems } = await importContent(
    t,
    'results.jsonl',
    `${jsonLines([...bad, CAN_THO])}{"stationId":"do`,
  );
  assert.deepEqual(stored, [CAN_THO]);
  const expected = [
    /^1: expected a result/,
    /^2: expected a result/,
    /^3: .*2 digits/,
    /^4: .*a string/,
    /^5: DB is missing/,
    /^7: not valid JSON/,
  ];
  assert.equal(problems.length, expected.length);
  expected.forEach((reason, index) => assert.match(problems[index], reason));
});

test('a refused item of an array has the line on which it starts', async (t) => {
  const text = JSON.stringify([CAN_THO, { stationId: 'atlantis' }, 5], null, 2);
  const line = text.split('\n').findIndex((content) => content.includes('atlantis'));
  const { problems } = await importContent(t, 'results.json', text);
  assert.deepEqual(
    problems.map((problem) => parseInt(problem)),
    [line, line + 3],
  );
});

test('a broken array is refused whole, at its first mistake', async (t) => {
  const { stored, problems } = await importContent(t, 'results.json', `[\n${jsonLines(RECORDS)}]`);
  assert.deepEqual(stored, []);
  assert.match(problems.join(), /^line 3: not valid JSON.*CommaExpected/);
  assert.match((await importContent(t, 'deep.json', '['.repeat(100_000))).problems[0], /cannot be read/);
});

test('a saved reply of GET /results imports its live draw, and passes over the unpublished', async (t) => {
  const live = firstTiers(CAN_THO, 3);
  const reply = [
    { ...live, status: 'live' },
    { stationId: 'dong-nai', date: WEDNESDAY, status: 'pending', prizes: [], updatedAt: null },
  ];
  assert.deepEqual(await importContent(t, 'reply.json', JSON.stringify(reply)), {
    stored: [live],
    problems: [],
  });
});
