// Boxes that may hold the whole of a line that the detector broke up.
import { aspect, enclose, pad, toLocal, toPhoto } from '../boxes.js';
import { digitsOf, mayBeNumber } from '../interpret/numbers.js';
import { countDigitWords } from '../interpret/spelledNumbers.js';
import { cluster } from '../maths.js';

const shift = (box, before, after) => ({
  ...box,
  ...toPhoto(box, (after - before) / 2, 0),
  width: box.width + before + after,
});

/** The detector often boxes only part of a number: the rest lies to one side, or to both. */
function completions(line) {
  const found = digitsOf(line).length;
  if (!mayBeNumber(line) || found >= 6 || line.box.isColumn || aspect(line.box) < 1.5) return [];
  const missing = ((6 - found) * line.box.width) / found;
  return [shift(line.box, missing, 0), shift(line.box, 0, missing), shift(line.box, missing, missing)];
}

/** Boxes that continue one another, with gaps of up to `gap` heights, each row as one box. */
function joinRows(boxes, gap) {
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
function spelledRows(lines) {
  const words = lines.filter((line) => countDigitWords(line) > 0 && !/\d|THU/.test(line.text));
  return joinRows(
    words.map(({ box }) => box),
    9,
  ).flatMap((row) => [row, pad(row, 5)]);
}

/** Boxes worth reading for these lines: rows joined up and, `forNumber`, the rest of its digits or words. */
export function mendedBoxes(lines, { forNumber }) {
  const detected = lines.filter(({ view, box }) => !view && !box.isMended && !box.isColumn);
  const legible = detected.filter(({ text }) => text.length > 0).map(({ box }) => box);
  const numbers = forNumber ? [...spelledRows(detected), ...detected.flatMap(completions)] : [];
  return [...numbers, ...joinRows(legible, 0.8)].map((box) => ({ ...box, isMended: true }));
}
