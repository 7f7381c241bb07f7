import { pad, toPhoto } from '../boxes.js';
import { range } from '../maths.js';
import { cutView } from '../prepare/picture.js';

const DIGITS = 6;
const CELL_WIDTH = 32;
const PROFILE = { width: 192, height: 24 };

/** How much the green channel changes across the column at each step down it; least between digits. */
function inkProfile(picture, box) {
  const { planes, width, height } = cutView(picture, box, PROFILE.width, PROFILE.height);
  const green = planes.subarray(width * height);
  return range(width).map((step) => {
    const across = range(height).map((row) => green[row * width + step]);
    return Math.max(...across) - Math.min(...across);
  });
}

/** The evenly spaced cuts that cross least ink and enclose most, as shares of the box's length. */
function findCells(profile) {
  let best = { score: -Infinity };
  const at = (position) => profile[Math.round(position)];
  for (let pitch = profile.length / 10; pitch < profile.length / DIGITS; pitch += 0.25) {
    for (let start = 0; start + DIGITS * pitch < profile.length - 1; start++) {
      let score = -at(start + DIGITS * pitch);
      for (let digit = 0; digit < DIGITS; digit++) {
        const cut = start + digit * pitch;
        score += (at(cut + 0.3 * pitch) + at(cut + 0.5 * pitch) + at(cut + 0.7 * pitch)) / 3 - at(cut);
      }
      if (score > best.score) best = { score, start: start / profile.length, pitch: pitch / profile.length };
    }
  }
  return best;
}

/** Sets the stacked digits of a column side by side. The box points down the column. */
export function cutColumn(picture, box, height, { along, across, stretch }) {
  const searched = pad(box, 0.35 + along, -0.2);
  const cells = findCells(inkProfile(picture, searched));
  const pitch = cells.pitch * searched.width;
  const cellWidth = 4 * Math.round((CELL_WIDTH * stretch) / 4);
  const width = cellWidth * DIGITS;
  const planes = new Float32Array(3 * height * width);
  for (let digit = 0; digit < DIGITS; digit++) {
    const centre = toPhoto(box, (cells.start - 0.5) * searched.width + (digit + 0.5) * pitch, 0);
    const cell = {
      ...centre,
      width: pitch * 0.85,
      height: pitch * (1.05 + across),
      angle: box.angle - Math.PI / 2,
    };
    const cut = cutView(picture, cell, cellWidth, height).planes;
    for (let row = 0; row < 3 * height; row++) {
      planes.set(cut.subarray(row * cellWidth, (row + 1) * cellWidth), row * width + digit * cellWidth);
    }
  }
  return { planes, width, height };
}
