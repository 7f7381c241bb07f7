import assert from 'node:assert/strict';
import test from 'node:test';
import { STATIONS } from '../../../rules/index.js';
import { datesIn, weekdaysIn } from '../../reader/interpret/dates.js';
import { namesIn } from '../../reader/interpret/names.js';
import { numbersIn } from '../../reader/interpret/numbers.js';
import { lettersOfName } from '../../reader/interpret/phrases.js';
import { codesIn } from '../../reader/interpret/smsCodes.js';
import { spelledNumbersIn } from '../../reader/interpret/spelledNumbers.js';
import { textLine } from '../support/tickets/transcribe.js';

function assertFinds(interpret, cases) {
  for (const [text, ...expected] of cases) {
    const found = interpret(textLine(text)).map((sighting) => sighting.value ?? sighting);
    assert.deepEqual(found, expected, text);
  }
}

const firstIn = (interpret, text) => interpret(textLine(text))[0];

test('a number may be spaced out, touch its series letter, or follow the date', () => {
  assertFinds(numbersIn, [
    ['0 7 4 3 8 0', '074380'],
    ['K123456', '123456'],
    ['18-7-2025 598806', '598806'],
  ]);
});

test('prices, longer runs and SMS numbers are not numbers', () => {
  assertFinds(numbersIn, [['10.000D'], ['2.000.000.000D'], ['7709227'], ['X58597']]);
});

test('a number in words survives a misread letter, but not one that fits two words', () => {
  assertFinds(spelledNumbersIn, [
    ['KHONG BAY BON BA TAM KHONG', '074380'],
    ['BAYBAYKHONGCHINAIHAI', '770922'],
    ['MOT HAI BA BON HAM SAU'],
    ['MOT HAI BA BON NAM'],
  ]);
});

test('dates are read day first, in each printed form', () => {
  assertFinds(datesIn, [
    ['MO NGAY 18-7-2025', '2025-07-18'],
    ['21 - 5 - 2017', '2017-05-21'],
    ['CN-24-11-2019', '2019-11-24'],
    ['THUBAY6B708-6-2024', '2024-06-08'],
    ['O3.O2.2O14', '2014-02-03'],
    ['NGAY 6 THANG 1 NAM 2027', '2027-01-06'],
    ['31-02-2026'],
    ['08/03'],
  ]);
});

test('a date that has lost a separator, or a digit of its day, is only a guess', () => {
  assert.ok(firstIn(datesIn, '2411-2019').certainty < 0.5);
  const whole = textLine('15-01-2027');
  const damaged = { ...whole, text: '1-01-2027', marks: whole.marks.toSpliced(1, 1) };
  assert.ok(datesIn(whole)[0].certainty > 0.9);
  assert.ok(datesIn(damaged)[0].certainty < 0.5);
});

test('a date among other words is in passing, unless they name the draw', () => {
  assert.equal(firstIn(datesIn, 'NGAY NHA GIAO VIET NAM 20-11-2026').isPassing, true);
  assert.equal(firstIn(datesIn, 'XSKT VINH LONG MO NGAY 20-11-2026').isPassing, false);
});

test('weekdays are told from each other and from digits in words', () => {
  assertFinds(weekdaysIn, [
    ['CHU NHAT', 0],
    ['MO THUONG XHIU HAI', 1],
    ['THU BA', 2],
    ['THU TU', 3],
    ['THUBAY', 6],
    ['MOT HAI SAU BA MOT NAM'],
  ]);
});

test('every Southern and Central name and alias is known after the title', () => {
  for (const { id, name, aliases } of STATIONS.filter(({ region }) => region !== 'N')) {
    for (const printed of [name, ...aliases]) {
      const found = namesIn(textLine(`XO SO KIEN THIET ${lettersOfName(printed)}`));
      assert.deepEqual([...new Set(found.map(({ value }) => value))], [id], printed);
    }
  }
});

test('a name survives misread letters, and the title alone names nobody', () => {
  assertFinds(namesIn, [
    ['XO SO KIEN TUET BINN THUAN', 'binh-thuan'],
    ['XO SO KIEN THIET C MAU', 'ca-mau'],
    ['XO SO KIEN THIET'],
    ['XOSOKENTHIET'],
    ['KIEN THIET'],
    ['NHAN KQXS MIEN NAM'],
  ]);
});

test('Kiên Giang without its first letter is not taken for Tiền Giang', () => {
  for (const text of ['XO SO KIEN THIET IEN GIANG', 'XO SO KEN THIET IEN GIANG', 'IEN GIANG']) {
    const found = namesIn(textLine(text));
    assert.deepEqual(found.map(({ value }) => value).sort(), ['kien-giang', 'tien-giang'], text);
    assert.ok(found.every(({ certainty }) => certainty <= 0.5));
  }
});

test('a place in a caption, or a barely legible name, is only a guess', () => {
  assert.equal(firstIn(namesIn, 'CHO NOI CAI RANG - CAN THO').isGuess, true);
  assert.equal(firstIn(namesIn, 'KQXS SANG NGAY').isGuess, true);
  assert.equal(firstIn(namesIn, 'KQXS QUANG NGAY').isGuess, false);
});

test('XSDN and a clipped "gửi" are not Đà Nẵng, which draws on the same day', () => {
  assertFinds(codesIn, [
    ['SOAN XSDNGUI 997', 'dong-nai'],
    ['SOAN XSDNG7181', 'dong-nai'],
    ['SOAN XSDNG'],
    ['SOAN XSDNG0I 997', 'dong-nai'],
    ['SOAN XSDNG GUI 997', 'da-nang'],
  ]);
});

test('XSKT and KQXS are not codes', () => {
  assertFinds(codesIn, [['XSKT'], ['NHAN KQXSTN']]);
});
