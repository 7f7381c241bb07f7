import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { formatDate, getStation, numbersOf } from '../../rules/index.js';
import { readCsv } from '../importers/csv.js';
import { draw, drawsUpTo, WEDNESDAY } from './support/draws.js';
import { importContent } from './support/importing.js';

const CAN_THO = draw('can-tho', WEDNESDAY, {
  G8: ['00'],
  G5: ['0556'],
  G3: ['00071', '40150'],
  DB: ['035712'],
});
const DRAWS = [draw('dak-lak', '2026-03-10'), CAN_THO, draw('dong-nai')];
const NORTHERN = drawsUpTo('2026-03-09', 7).filter(({ stationId }) => getStation(stationId).region === 'N');

const withoutZeros = (number) => String(Number(number));
const highestFirst = ({ prizes }) => prizes.toReversed();

/** Draws as rows of cells, a number to a cell, under a header such as prize3_1. */
function spread(draws, { number = String, date = String, station = (id) => getStation(id).name } = {}) {
  const header = highestFirst(draws[0]).flatMap(({ tier, numbers }) =>
    numbers.map((_, index) =>
      tier === 'DB' ? 'special' : `prize${tier[1]}${numbers.length > 1 ? `_${index + 1}` : ''}`,
    ),
  );
  return [
    ['date', 'province', ...header],
    ...draws.map((one) => [
      date(one.date),
      station(one.stationId),
      ...highestFirst(one).flatMap(({ numbers }) => numbers.map(number)),
    ]),
  ];
}

/** Draws as rows of cells, a tier to a cell. */
const packed = (header, cell, draws = DRAWS) => [
  header.split(','),
  ...draws.map((one) => [one.date, one.stationId, ...highestFirst(one).map(({ numbers }) => cell(numbers))]),
];

const csv = (rows, delimiter = ',', newline = '\n') =>
  rows.map((row) => row.join(delimiter) + newline).join('');
const withoutStation = (rows) => rows.map((row) => row.toSpliced(1, 1));
const changeCell = (rows, row, column, value) =>
  rows.with(row, rows[row].with(rows[0].indexOf(column), value));
const importCsv = (t, content) => importContent(t, 'results.csv', content);

const ENGLISH = 'date,station,special,first,second,third,fourth,fifth,sixth,seventh,eighth';
const VIETNAMESE =
  'Ngày,Tỉnh/Thành,Giải ĐB,Giải nhất,Giải nhì,Giải ba,Giải tư,Giải năm,Giải sáu,Giải bảy,Giải tám';
const quoted = (numbers) => `"${numbers.join(', ')}"`;

describe('the same draws come from a table with', () => {
  const lost = spread(DRAWS, { number: withoutZeros });
  const FORMS = {
    'a number to a cell': csv(spread(DRAWS)),
    'a tier to a cell': csv(packed(ENGLISH, quoted)),
    'Vietnamese headers': csv(
      packed(VIETNAMESE, (numbers) => numbers.join(' - ')),
      ';',
    ),
    'short headers, decomposed': csv(
      packed('NGÀY QUAY,Đài,ĐB,G1,G.2,G3,G4,G5,G6,G7,G8'.normalize('NFD'), quoted),
    ),
    'leading zeros lost': csv(lost),
    'zeros lost only where a cell has one number': csv(
      packed(ENGLISH, (numbers) => (numbers.length > 1 ? quoted(numbers) : withoutZeros(numbers[0]))),
    ),
    'numbers formatted in thousands': csv(
      spread(DRAWS, { number: (text) => Number(text).toLocaleString('vi-VN') }),
      ';',
    ),
    'numbers saved as decimals': csv(spread(DRAWS, { number: (text) => `${Number(text)}.0` })),
    'zeros protected by a formula': csv(spread(DRAWS, { number: (text) => `="${text}"` })),
    'semicolons, a BOM and CRLF': `\ufeff${csv(lost, ';', '\r\n')}`,
    'tabs, in UTF-16': Buffer.from(`\ufeff${csv(lost, '\t', '\r\n')}`, 'utf16le'),
    'a title and blank rows': `Kết quả "xổ số, tháng 3\n\n${csv([lost[0], [], lost[1], ['', '', ''], ...lost.slice(2), []])}`,
    'its header repeated': csv([...lost.slice(0, 2), lost[0], ...lost.slice(2)]),
    'its columns reversed, and one more': csv(
      lost.map((row, index) => [index ? 'checked' : 'note', ...row.toReversed()]),
    ),
    'day-first dates': csv(spread(DRAWS, { date: (date) => formatDate(date, 'D/M/YYYY') })),
    'short years and a time': csv(spread(DRAWS, { date: (date) => formatDate(date, 'DD.MM.YY 0:00') })),
    'named months': csv(spread(DRAWS, { date: (date) => formatDate(date, 'D-MMM-YY') })),
    'stations in capitals, without accents': csv(
      spread(DRAWS, { station: (id) => id.replace('-', ' ').toUpperCase() }),
    ),
    'stations with a title': csv(spread(DRAWS, { station: (id) => `Xổ số ${getStation(id).name}` })),
  };
  for (const [name, content] of Object.entries(FORMS)) {
    test(name, async (t) => assert.deepEqual(await importCsv(t, content), { stored: DRAWS, problems: [] }));
  }
});

test("a Northern draw's station follows from its date, and its codes are kept", async (t) => {
  const plain = withoutStation(spread(NORTHERN, { number: withoutZeros, date: formatDate }));
  assert.deepEqual(await importCsv(t, csv(plain)), { stored: NORTHERN, problems: [] });
  const coded = spread(NORTHERN, { station: () => 'Miền Bắc' }).map((row, index) => [
    ...row,
    index ? '10cs-4CS' : 'Ký hiệu',
  ]);
  assert.deepEqual(
    (await importCsv(t, csv(coded))).stored,
    NORTHERN.map((one) => ({ ...one, specialCodes: ['10CS', '4CS'] })),
  );
});

describe('no digit is invented', () => {
  const lost = spread(DRAWS, { number: withoutZeros });
  const CASES = {
    'when another cell kept its zero': [
      changeCell(spread(DRAWS), 2, 'special', '35712'),
      /"35712" must be 6 digits; no zero is added, as line \d kept/,
    ],
    'in an empty cell': [changeCell(lost, 2, 'prize8', ''), /G8 is missing/],
    'in a cell with several numbers': [
      changeCell(
        packed(ENGLISH, (numbers) => (numbers.length > 1 ? quoted(numbers) : withoutZeros(numbers[0]))),
        2,
        'third',
        '"71, 40150"',
      ),
      /"71" must be 5 digits/,
    ],
    'from a rounded number': [changeCell(lost, 2, 'special', '3.57E+04'), /"3.57E\+04" must be 6 digits/],
    'in a Special left as 0': [changeCell(lost, 2, 'special', '0'), /0 looks like a blank/],
    'in a row with cells left as 0': [
      changeCell(changeCell(lost, 2, 'prize1', '0'), 2, 'prize2', '0'),
      /0 looks like a blank/,
    ],
    'in a short row': [lost.with(2, lost[2].slice(0, 10)), /G4 has 3 of 7 numbers/],
    'in a row that overflows': [lost.with(2, [...lost[2], '12']), /more cells than the header/],
  };
  for (const [name, [rows, reason]] of Object.entries(CASES)) {
    test(name, async (t) => {
      const { stored, problems } = await importCsv(t, csv(rows));
      assert.deepEqual(stored, [DRAWS[0], DRAWS[2]]);
      assert.equal(problems.length, 1);
      assert.match(problems[0], /^3: /);
      assert.match(problems[0], reason);
    });
  }

  test('in a file cut off inside its last number', async (t) => {
    const { stored, problems } = await importCsv(t, csv(lost).slice(0, -2));
    assert.deepEqual(stored, DRAWS.slice(0, 2));
    assert.match(problems.join(), /^4: .*may be cut off/);
    assert.deepEqual((await importCsv(t, csv(lost).slice(0, -1))).stored, DRAWS);
  });

  test('when every Special is short, as in the days of five-digit tickets', async (t) => {
    const old = ['dong-nai', 'can-tho', 'soc-trang', 'da-nang'].map((id) =>
      draw(id, WEDNESDAY, { DB: numbersOf(draw(id).prizes, 'G1') }),
    );
    const { stored, problems } = await importCsv(t, csv(spread(old, { number: withoutZeros })));
    assert.deepEqual(stored, []);
    assert.match(problems[0], /every Special in the file is short/);
  });
});

test('a few restored numbers are named, for the operator to check, and a drawn 00000 is one', () => {
  const { note } = readCsv(csv(changeCell(spread([CAN_THO], { number: withoutZeros }), 1, 'prize2', '0')));
  assert.match(note, /check DB 035712 on line 2, G2 00000 on line 2, .*G3 00071 on line 2/);
});

test('each refused row has the line on which it starts', async (t) => {
  const rows = packed(ENGLISH, (numbers) => `"${numbers.join('\n')}"`);
  const wrong = changeCell(changeCell(rows, 2, 'station', 'C?n Th?'), 3, 'date', '46092');
  const { stored, problems } = await importCsv(t, `Title\r\n\r\n${csv(wrong, ',', '\r\n')}`);
  assert.deepEqual(stored, [DRAWS[0]]);
  assert.match(problems[0], /^14: unknown station "C\?n Th\?".*CSV UTF-8/);
  assert.match(problems[1], /^24: date "46092"/);
});

describe('a whole file is refused, with the cause, for', () => {
  const monthFirst = { date: (date) => formatDate(date, 'M/D/YYYY') };
  const CASES = {
    'month-first dates that miss the schedule': [csv(spread(DRAWS, monthFirst)), /month first/],
    'month-first dates in the North, where any day would fit': [
      csv(withoutStation(spread(NORTHERN, monthFirst))),
      /month first/,
    ],
    'no header': [csv(spread(DRAWS).slice(1)), /no header row/],
    'no rows': [csv(spread(DRAWS).slice(0, 1)), /no results/],
    'no content': ['', /empty/],
    'Southern draws with no station': [csv(withoutStation(spread(DRAWS))), /column named "station"/],
    'two date columns': [
      csv(spread(DRAWS).map((row, index) => [index ? row[0] : 'Ngày', ...row])),
      /"Ngày" and "date"/,
    ],
    'an open quotation mark': [
      csv(changeCell(spread(DRAWS), 2, 'prize1', '"123')),
      /line 3: a quotation mark/,
    ],
  };
  for (const [name, [content, reason]] of Object.entries(CASES)) {
    test(name, async (t) => {
      const { stored, problems } = await importCsv(t, content);
      assert.deepEqual(stored, []);
      assert.match(problems[0], reason);
    });
  }
});
