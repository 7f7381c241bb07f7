import assert from 'node:assert/strict';
import test from 'node:test';
import { recentDrawDates, STATIONS } from '../../../rules/index.js';
import { gatherEvidence, interpretLine } from '../../reader/interpret/interpret.js';
import { judge } from '../../reader/judge/judge.js';

const line = (text, row) => ({
  text,
  box: { x: 500, y: row * 40, width: 1000, height: 30, angle: 0 },
  marks: [...text].map((_, index) => ({ certainty: 0.99, place: (index + 0.5) / text.length - 0.5 })),
});

/** Judges clear lines, one under another, each seen through two views. */
function read(...texts) {
  const lines = texts.map(line).map(interpretLine);
  return judge(gatherEvidence([...lines, ...lines]), '2027-01-06').reading;
}

const TITLE = 'XO SO KIEN THIET DONG NAI';

test('every Southern station is known by its SMS codes', () => {
  for (const { id, smsCodes } of STATIONS.filter(({ region }) => region === 'S')) {
    const [drawDate] = recentDrawDates(id, '2027-01-06', 1);
    const date = drawDate.split('-').reverse().join('-');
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
  const reading = read(TITLE, '29-12-2026', '123456', '123456');
  assert.deepEqual([reading.drawDate, reading.doubtful], ['2026-12-29', ['stationId', 'drawDate']]);
});

test('a lone old date one digit from a current draw is doubted', () => {
  assert.deepEqual(read(TITLE, '06-01-2021', '123456', '123456').doubtful, ['drawDate']);
});

test('the imprint names no station', () => {
  assert.equal(read('XO SO KIEN THIET', 'IN TAI CTY CAN THO', '30-12-2026').stationId, null);
});

test('a Northern station follows from the date', () => {
  const reading = read('XO SO KIEN THIET MIEN BAC', 'THU SAU 19-11-2010', '099354', '099354');
  assert.deepEqual([reading.number, reading.stationId, reading.doubtful], ['99354', 'hai-phong', []]);
});
