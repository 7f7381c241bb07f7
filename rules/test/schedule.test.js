import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';
import fc from 'fast-check';
import * as rules from '../index.js';
import { SEEDED } from './arbitraries.js';

const { addDays, drawStage, findStation, isDate, searchStations, stationsOn, vietnamDate, vietnamInstant } =
  rules;
const idsOn = (region, date) =>
  stationsOn(region, date)
    .map(({ id }) => id)
    .sort()
    .join(' ');

test('the week holds all 41 stations on their days', () => {
  const week = Array.from({ length: 7 }, (_, day) =>
    rules.REGIONS.map((region) => idsOn(region, addDays('2026-03-09', day))),
  );
  assert.deepEqual(week, [
    ['ca-mau dong-thap ho-chi-minh-city', 'hue phu-yen', 'ha-noi'],
    ['bac-lieu ben-tre vung-tau', 'dak-lak quang-nam', 'quang-ninh'],
    ['can-tho dong-nai soc-trang', 'da-nang khanh-hoa', 'bac-ninh'],
    ['an-giang binh-thuan tay-ninh', 'binh-dinh quang-binh quang-tri', 'ha-noi'],
    ['binh-duong tra-vinh vinh-long', 'gia-lai ninh-thuan', 'hai-phong'],
    ['binh-phuoc hau-giang ho-chi-minh-city long-an', 'da-nang dak-nong quang-ngai', 'nam-dinh'],
    ['da-lat kien-giang tien-giang', 'hue khanh-hoa kon-tum', 'thai-binh'],
  ]);
  assert.equal(rules.STATIONS.length, 41);
});

test('Hue has drawn on Sundays only since 2022', () => {
  assert.equal(idsOn('C', '2021-12-26'), 'khanh-hoa kon-tum');
  assert.equal(idsOn('C', '2022-01-02'), 'hue khanh-hoa kon-tum');
});

test('only the North rests for Tet, for four days', () => {
  const days = Array.from({ length: 6 }, (_, day) => addDays('2027-02-04', day));
  assert.deepEqual(
    days.map((date) => stationsOn('N', date).length),
    [1, 0, 0, 0, 0, 1],
  );
  assert.ok(days.every((date) => stationsOn('S', date).length >= 3));
  assert.deepEqual(rules.recentDrawDates('ha-noi', '2027-02-10', 2), ['2027-02-04', '2027-02-01']);
});

test('every name, alias and code leads to its own station, however it is typed', () => {
  for (const station of rules.STATIONS) {
    for (const name of [station.id, station.name, ...station.aliases, ...station.smsCodes]) {
      for (const typed of [name, name.toUpperCase(), name.normalize('NFD'), rules.foldAccents(name)]) {
        assert.equal(findStation(typed), station, typed);
      }
    }
  }
  assert.equal(findStation('Khánh Hoà').id, 'khanh-hoa');
  assert.equal(findStation('XSKT'), undefined);
  assert.deepEqual(
    searchStations('dong').map(({ id }) => id),
    ['dong-thap', 'dong-nai', 'da-lat'],
  );
});

test('the day turns at midnight in Vietnam, in any zone', () => {
  const script = `import * as r from '${new URL('../index.js', import.meta.url)}';
    const midnight = Date.parse('2026-03-07T17:00:00Z');
    console.log(r.vietnamDate(midnight - 1), r.vietnamDate(midnight), r.vietnamTime(midnight + 9.5 * r.HOUR_MS),
      r.weekdayOf('2026-03-08'), r.addDays('2026-03-08', 1), r.formatDate('2026-03-08'))`;
  for (const TZ of ['UTC', 'America/Los_Angeles', 'Pacific/Kiritimati', 'Asia/Kathmandu']) {
    const output = execFileSync(process.execPath, ['--input-type=module', '-e', script], {
      env: { TZ },
      encoding: 'utf8',
    });
    assert.equal(output.trim(), '2026-03-07 2026-03-08 09:30 0 2026-03-09 08/03/2026', TZ);
  }
});

test('dates and instants agree', () => {
  const property = fc.property(
    fc.integer({ min: 0, max: 4e12 }),
    fc.integer({ min: -999, max: 999 }),
    (instant, days) => {
      const date = vietnamDate(instant);
      assert.ok(isDate(date));
      assert.ok(vietnamInstant(date) <= instant && instant < vietnamInstant(addDays(date, 1)));
      assert.equal(addDays(addDays(date, days), -days), date);
    },
  );
  fc.assert(property, SEEDED);
  for (const text of ['2026-02-29', '2026-13-01', '0000-00-00', '11/03/2026', '2026-3-1', '', null])
    assert.ok(!isDate(text), text);
});

test('a draw goes from upcoming through drawing and late to missing', () => {
  const stage = (stationId, status, time, day = '2026-03-11') =>
    drawStage({ stationId, date: '2026-03-11', status }, vietnamInstant(day, time));
  assert.deepEqual(
    ['16:14', '16:15', '16:44', '16:45'].map((time) => stage('can-tho', 'pending', time)),
    ['upcoming', 'drawing', 'drawing', 'late'],
  );
  assert.equal(stage('can-tho', 'live', '16:44', '2026-03-12'), 'late');
  assert.equal(stage('can-tho', 'live', '16:45', '2026-03-12'), 'missing');
  assert.equal(stage('can-tho', 'complete', '16:30'), 'complete');
  assert.deepEqual(
    [stage('da-nang', 'pending', '17:15'), stage('bac-ninh', 'pending', '18:14')],
    ['drawing', 'upcoming'],
  );
});

test('a prize is claimed by the draw date plus 29 days', () => {
  assert.equal(rules.claimDeadline('2026-03-11'), '2026-04-09');
});
