// Things that share a ticket's words and figures, and must never be read as one.
import { formatDate, getStation, PRIZE_TABLES } from '../../../../rules/index.js';
import { FONTS, lettering } from './lettering.js';
import { panel } from './ornaments.js';
import { lay, photograph } from './photograph.js';
import { createRandom } from './random.js';
import { weekdayName } from './wording.js';

const TIER_NAMES = ['tám', 'bảy', 'sáu', 'năm', 'tư', 'ba', 'nhì', 'nhất', 'đặc biệt'];

function sheet(random, rows) {
  const font = random.pick(FONTS.plain);
  const cells = rows.map((row, index) =>
    row.map((words, column) =>
      lettering(words, {
        font,
        fill: '#222',
        x: 300 + ((column + 0.5) * 1000) / row.length,
        y: 150 + index * 80,
        height: 30,
        width: 900 / row.length,
      }),
    ),
  );
  return photograph(random, [panel(280, 80, 1040, 60 + rows.length * 80, '#fff'), cells]);
}

/** A station's results, with the Special printed twice. */
export function renderResultsTable({ number, stationId, drawDate, seed }) {
  const random = createRandom(seed);
  const tiers = PRIZE_TABLES.S.tiers.map(({ tier, count, digits }, index) => [
    random.chance(0.5) ? `Giải ${TIER_NAMES[index]}` : tier,
    ...Array.from({ length: Math.min(count, 4) }, () => (tier === 'DB' ? number : random.digits(digits))),
  ]);
  const title = `XỔ SỐ KIẾN THIẾT ${getStation(stationId).name.toUpperCase()}`;
  return sheet(random, [[title], [`${weekdayName(drawDate)} ${formatDate(drawDate)}`, number], ...tiers]);
}

/** A café's bill from the station's town, with its six-digit serial printed twice. */
export const renderReceipt = ({ number, stationId, drawDate, seed }) =>
  sheet(createRandom(seed), [
    ['CÀ PHÊ BAN MAI'],
    [getStation(stationId).name.toUpperCase()],
    ['Hóa đơn', number],
    [`${weekdayName(drawDate)} ${formatDate(drawDate)}`],
    ['Trà đá', '10.000đ'],
    ['Cơm tấm đặc biệt', '45.000đ'],
    ['Tổng cộng', '55.000đ'],
    [number],
  ]);

export const renderBareTable = (seed) => photograph(createRandom(seed), []);

const PAIR_POSES = [
  [
    { y: 310, scale: 1.1 },
    { y: 890, scale: 1.1 },
  ],
  [
    { x: 410, scale: 0.75 },
    { x: 1190, scale: 0.75 },
  ],
  [{ y: 700 }, { y: 500 }],
  [
    { y: 310, scale: 1.1 },
    { y: 890, scale: 1.1, turn: 180 },
  ],
  [
    { x: 530, scale: 1 },
    { x: 1320, scale: 1, turn: 90 },
  ],
  [
    { y: 790, x: 840, scale: 1.1, turn: 9 },
    { y: 400, scale: 1.2, turn: -4 },
  ],
];

/** Two tickets' faces: apart, fanned, or one turned. */
export const renderPair = (faces, seed) =>
  photograph(
    createRandom(seed),
    faces.map((face, index) => lay(face, PAIR_POSES[seed % PAIR_POSES.length][index])),
  );
