import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readPastedText } from '../importers/pastedText.js';
import { WEDNESDAY } from './support/draws.js';

const PRIZES = [
  { tier: 'DB', numbers: ['357120'] },
  { tier: 'G3', numbers: ['59651', '05173'] },
  { tier: 'G8', numbers: ['08'] },
];

const read = (text, stationId = 'can-tho') => readPastedText(text, { stationId, date: WEDNESDAY });

test('the usual ways of writing a draw give the same numbers', () => {
  for (const text of [
    'ĐB: 357120\n3: 59651 - 05173\n8: 08',
    'DB:357120 3:59651-05173 8:08',
    'ĐB: 357120; G3: 59651, 05173; G8: 08.',
    'Giải đặc biệt\t357120\r\nGiải ba\t59651\u00a0–\u00a005173\r\nGiải tám\t08\r\n',
    'Đặc biệt\n357120\n\nG.3\n59651\n05173\nG.8\n08'.normalize('NFD'),
    '🎯 ĐB - 357120\n• G3 – 59651 – 05173\n- G8: 08',
    'Special prize 357120\n3. 59651 05173\n8 08',
  ]) {
    assert.deepEqual(read(text), { prizes: PRIZES, specialCodes: [], ignored: [] }, text);
  }
});

test("a title is passed over and reported, and its digits are nobody's numbers", () => {
  const titles = ['XSCT Thứ Tư, ngày 11 tháng 3', '11-03-2026', 'Soạn XSCT gửi 997'];
  const text = `${titles[0]}\nĐB: 357120\n${titles[1]}\n3: 59651 05173\n8: 08\n${titles[2]}`;
  assert.deepEqual(read(text), { prizes: PRIZES, specialCodes: [], ignored: titles });
});

test('a Northern draw may be titled Hà Nội on any day, and have series codes', () => {
  const { prizes, specialCodes } = read('Xổ số Hà Nội\nKý hiệu: 1CS-10cs\nĐB: 57120', 'bac-ninh');
  assert.deepEqual([prizes, specialCodes], [[{ tier: 'DB', numbers: ['57120'] }], ['1CS', '10CS']]);
});

test('anything doubtful is refused, with the cause', () => {
  for (const [text, problem] of [
    ['ĐB: 57120', /"57120" must be 6 digits/],
    ['8: 8', /"8" must be 2 digits/],
    ['ĐB: 357.120', /must be 6 digits/],
    ['ĐB: 35712O', /"35712O" must be 6 digits/i],
    ['G8 56 17 90', /G8 has 3 numbers/],
    ['8: 56\n8: 17', /G8 is listed twice/],
    ['357120', /has no tier/],
    ['Chúc may mắn', /no numbers/],
    ['Kết quả xổ số Sóc Trăng\nĐB: 357120', /names Sóc Trăng, and this is Cần Thơ/],
    ['XSDN\nĐB: 357120', /names Đồng Nai/],
    ['XSCT ngày 4/3/2026\nĐB: 357120', /dated 04\/03\/2026/],
    ['XSCT 04-03\nĐB: 357120', /dated 04\/03\/2026/],
    ['XSCT 11.03.25\nĐB: 357120', /dated 11\/03\/2025/],
    ['Thứ Tư, ngày 4 tháng 3 năm 2026\nĐB: 357120', /dated 04\/03\/2026/],
    ['XSCT 04/03\nĐB: 357120', /dated 04\/03\/2026/],
  ]) {
    assert.match(read(text).problem ?? '', problem, text);
  }
});
