// Which lines deserve another look when a field is in doubt, and how.
import { aspect, enclose, pad, toLocal, toPhoto } from '../boxes.js';
import { hintsAtIssuer } from '../interpret/issuers.js';
import { looksLikeMoney } from '../interpret/numbers.js';
import { countDigitWords } from '../interpret/spelledNumbers.js';
import { cluster } from '../maths.js';

const digitsOf = ({ text }) => text.replace(/\D/g, '');

function mayBeNumber(line) {
  const digits = digitsOf(line);
  const others = line.text.replace(/[\d ]/g, '');
  const isOtherFigure = looksLikeMoney(digits) || /\.[0O]{2}|\d[-/]\d|\d[A-Z]\d/.test(line.text);
  return (
    digits.length >= 3 + Math.min(1, others.length) &&
    digits.length <= 8 &&
    others.length <= 2 &&
    !isOtherFigure
  );
}

/** For each field: whether a line may hold it, and the views to try, likeliest to help first. */
export const SECOND_LOOKS = {
  number: {
    isLead: (line) => mayBeNumber(line) || line.numbers.length > 0 || countDigitWords(line) >= 3,
    views: [
      { along: 0.6, stretch: 0.75, tone: 'green' },
      { along: 0.3, across: -0.1, stretch: 1.25 },
      { along: 0.4, across: -0.04, stretch: 0.9, tone: 'redInk' },
      { along: 0.4, across: 0.15, stretch: 0.6 },
      { along: 0.9, across: -0.08, stretch: 0.9, tone: 'blue' },
    ],
  },
  drawDate: {
    isLead: (line) =>
      line.dates.length > 0 ||
      line.weekdays.length > 0 ||
      /[-/.]20\d|\d[-/]\d\d?[-/]|20[0-3]\d$|NGAY|M.?NGA/.test(line.text),
    views: [
      { along: 0.6, across: -0.06, stretch: 1.5 },
      { along: 0.4, across: 0.06, stretch: 1.2, tone: 'green' },
      { along: 1.5, across: -0.12, stretch: 2 },
      { along: 0.4, across: -0.06, stretch: 1.6, tone: 'red' },
      { along: 0.4, across: -0.06, stretch: 1.3, tone: 'blue' },
    ],
  },
  stationId: {
    isLead: (line) => line.issuers.length > 0 || hintsAtIssuer(line) || /XS|THIET|SOAN/.test(line.text),
    views: [
      { along: 0.6, across: -0.06, stretch: 1.35 },
      { along: 0.4, across: 0.08, stretch: 1.1, tone: 'green' },
      { along: 3, across: -0.1, stretch: 1.6 },
      { along: 1.2, across: 0.15, stretch: 1.7, tone: 'green' },
    ],
  },
};

const shift = (box, before, after) => ({
  ...box,
  ...toPhoto(box, (after - before) / 2, 0),
  width: box.width + before + after,
});

/** The detector often boxes only part of a number: the rest lies to one side, or to both. */
export function completions(line) {
  const found = digitsOf(line).length;
  if (!mayBeNumber(line) || found >= 6 || line.box.isColumn || aspect(line.box) < 1.5) return [];
  const missing = ((6 - found) * line.box.width) / found;
  return [shift(line.box, missing, 0), shift(line.box, 0, missing), shift(line.box, missing, missing)];
}

/** Boxes that continue one another, with gaps of up to `gap` heights, each row as one box. */
export function joinRows(boxes, gap) {
  const continues = (box, other) => {
    const [along, across] = toLocal(box, other);
    const height = Math.max(box.height, other.height);
    return (
      Math.cos(box.angle - other.angle) > 0.95 &&
      Math.min(box.height, other.height) > 0.6 * height &&
      Math.abs(across) < 0.35 * height + 0.03 * Math.abs(along) &&
      Math.abs(along) - (box.width + other.width) / 2 < gap * height
    );
  };
  return cluster(boxes, continues)
    .filter((row) => row.length > 1)
    .map((row) => {
      const [first, ...rest] = row.toSorted((a, b) => toLocal(row[0], a)[0] - toLocal(row[0], b)[0]);
      const last = rest.at(-1);
      const isLong = Math.hypot(last.x - first.x, last.y - first.y) > 3 * first.height;
      return enclose(row, isLong ? Math.atan2(last.y - first.y, last.x - first.x) : first.angle);
    });
}

/** Rows of the number's words, which are often set too far apart to be boxed together. */
export function spelledRows(lines) {
  const words = lines.filter((line) => countDigitWords(line) > 0 && !/\d|THU/.test(line.text));
  return joinRows(
    words.map(({ box }) => box),
    9,
  ).flatMap((row) => [row, pad(row, 5)]);
}
