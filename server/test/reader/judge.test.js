import assert from 'node:assert/strict';
import test from 'node:test';
import { formatDate, recentDrawDates, STATIONS } from '../../../rules/index.js';
import { gatherEvidence, interpretLine } from '../../reader/interpret/interpret.js';
import { judge } from '../../reader/judge/judge.js';
import { textLine } from '../support/tickets/transcribe.js';

/** Judges lines, one under another. A line is its text, or `{ text, views, ...style }` to be seen otherwise than twice and clearly. */
function judgeLines(...printed) {
  const lines = printed.flatMap((line, row) => {
    const { text = line, views = 2, ...style } = typeof line === 'string' ? {} : line;
    return Array(views).fill(interpretLine(textLine(text, { row, ...style })));
  });
  return judge(gatherEvidence(lines), '2027-01-06');
}

const read = (...printed) => judgeLines(...printed).reading;

const NUMBER = ['123456', '123456'];
const TITLE = 'XO SO KIEN THIET DONG NAI';

test('every Southern station is known by its SMS codes', () => {
  for (const { id, smsCodes } of STATIONS.filter(({ region }) => region === 'S')) {
    const date = formatDate(recentDrawDates(id, '2027-01-06', 1)[0], 'DD-MM-YYYY');
    for (const code of smsCodes) {
      const reading = read(`SOAN ${code}GUI 997`, date, date, '074380', 'K074380');
      assert.deepEqual([reading.stationId, reading.number, reading.doubtful], [id, '074380', []]);
    }
  }
});

test('a number needs a second print, which may be in words', () => {
  assert.deepEqual(read(TITLE, '30-12-2026', '123456').doubtful, ['number']);
  assert.deepEqual(read(TITLE, '30-12-2026', '123456', 'MOT HAI BA BON NAM SAU').doubtful, []);
});

test('a second ticket is doubted', () => {
  assert.ok(read(TITLE, '30-12-2026', '123456', '123456', '223456', '223456').confidence < 0.8);
});

test('a date on which the station does not draw is kept and doubted', () => {
  const reading = read(TITLE, '29-12-2026', ...NUMBER);
  assert.deepEqual([reading.drawDate, reading.doubtful], ['2026-12-29', ['stationId', 'drawDate']]);
});

test('a lone old date one digit from a current draw is doubted', () => {
  assert.deepEqual(read(TITLE, '06-01-2021', ...NUMBER).doubtful, ['drawDate']);
});

test('the imprint names no station', () => {
  assert.equal(read('XO SO KIEN THIET', 'IN TAI CTY CAN THO', '30-12-2026').stationId, null);
});

test('a Northern station follows from the date', () => {
  const reading = read('XO SO KIEN THIET MIEN BAC', 'THU SAU 19-11-2010', '099354', '099354');
  assert.deepEqual([reading.number, reading.stationId, reading.doubtful], ['99354', 'hai-phong', []]);
});

test('a lone date is doubted when a later draw is one digit away, until a second print agrees', () => {
  // The 2nd and the 9th, like the 2nd and the 23rd, are Wednesdays.
  assert.deepEqual(read(TITLE, '02-12-2026', ...NUMBER).doubtful, ['drawDate']);
  assert.deepEqual(read(TITLE, '02-12-2026', '02-12-2026', ...NUMBER).doubtful, []);
  const blurred = { text: '02-12-2026', certainty: 0.7 };
  assert.deepEqual(read(TITLE, '02-12-2026', blurred, ...NUMBER).doubtful, []);
  assert.deepEqual(read(TITLE, blurred, blurred, ...NUMBER).doubtful, ['drawDate']);
});

test('a lone date needs two clear views, and must fit the printed weekday', () => {
  assert.deepEqual(read(TITLE, { text: '30-12-2026', views: 1 }, ...NUMBER).doubtful, ['drawDate']);
  assert.deepEqual(read(TITLE, 'THU NAM 30-12-2026', ...NUMBER).doubtful, ['drawDate']);
});

test("a date in the artwork's caption is not the draw's", () => {
  assert.deepEqual(read(TITLE, 'LE HOI HOA XUAN 30-12-2026', ...NUMBER).doubtful, ['drawDate']);
  assert.equal(read(TITLE, 'KY NIEM 30-12-2026', ...NUMBER).drawDate, null);
});

test('a lone Northern date needs its weekday', () => {
  assert.deepEqual(read('XO SO KIEN THIET MIEN BAC', '19-11-2010', '099354', '099354').doubtful, [
    'stationId',
    'drawDate',
  ]);
});

test('two unsure glances do not prove a number', () => {
  const glance = { text: '123456', views: 1, certainty: 0.9 };
  assert.deepEqual(read(TITLE, '30-12-2026', glance, glance).doubtful, ['number']);
  assert.deepEqual(read(TITLE, '30-12-2026', glance, { ...glance, views: 2 }).doubtful, []);
});

test('words that spell another number outweigh any prints in digits', () => {
  assert.deepEqual(read(TITLE, '30-12-2026', ...NUMBER, '123456', 'MOT HAI TAM BON NAM SAV').doubtful, [
    'number',
  ]);
});

test('digits in running text are not proof of a number', () => {
  assert.deepEqual(read(TITLE, '30-12-2026', 'GIA VANG 202515 DONG', 'TANG 202515 DONG').doubtful, [
    'number',
  ]);
});

test("a neighbour's small print is ignored, but its big one is a second ticket", () => {
  const beside = (height) => read(TITLE, '30-12-2026', ...NUMBER, '123456', { text: '223456', height });
  assert.deepEqual([beside(15).doubtful, beside(30).doubtful], [[], ['number']]);
});

test('a loose box round the big number does not hide a second ticket', () => {
  const loose = { text: '123456', row: 6, height: 50, certainty: 1 };
  const tight = { text: '123456', row: 6 };
  assert.deepEqual(read(TITLE, '30-12-2026', '223456', ...NUMBER, loose, tight).doubtful, ['number']);
});

test('a proven weekday seconds a badly read name', () => {
  const title = 'XO SO KIEN THIET BIMH PHUOO';
  assert.deepEqual(read(title, '26-12-2026', ...NUMBER).doubtful, ['stationId']);
  const reading = read(title, 'THU BAY 26-12-2026', ...NUMBER);
  assert.deepEqual([reading.stationId, reading.doubtful], ['binh-phuoc', []]);
});

test('the weekday cannot second a name or code with a look-alike on the same day', () => {
  for (const [text, date, certainty] of [
    ['XO SO KIEN THIET TIEN GIANG', 'CHU NHAT 27-12-2026', 0.8],
    ['SOAN XSCM GUI 997', 'THU HAI 28-12-2026', 0.9],
  ]) {
    assert.deepEqual(read({ text, certainty }, date, ...NUMBER).doubtful, ['stationId']);
    assert.deepEqual(read(text, date, ...NUMBER).doubtful, []);
  }
});

test('a name with no title keeps the search going, and yields to another station of the day', () => {
  const ticket = ['XO SO KIEN THIET', 'CAN THO', 'THU TU 30-12-2026', ...NUMBER];
  const { reading, isFinal } = judgeLines(...ticket);
  assert.deepEqual([reading.doubtful, isFinal], [[], false]);
  assert.deepEqual(read(...ticket, 'CHUA DOI SOC TRANG').doubtful, ['stationId']);
  assert.equal(judgeLines(TITLE, 'THU TU 30-12-2026', ...NUMBER).isFinal, true);
});
