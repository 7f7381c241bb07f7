import { aspect, pad, toPhoto } from '../boxes.js';
import { cutView } from '../prepare/picture.js';
import { applyTone } from '../prepare/tones.js';
import { decodeLine } from './decodeLine.js';

const LINE_HEIGHT = 48;
const WIDTHS = { min: 32, max: 960, step: 8 };
const STACKED_DIGITS = 6;
const CELL_WIDTH = 32;

function cutLine(picture, box, stretch) {
  const natural = Math.round((LINE_HEIGHT * aspect(box) * stretch) / WIDTHS.step) * WIDTHS.step;
  return cutView(picture, box, Math.max(WIDTHS.min, Math.min(WIDTHS.max, natural)), LINE_HEIGHT);
}

/** Sets the digits of a column side by side. The box points down the column. */
function cutColumn(picture, box) {
  const pitch = box.width / STACKED_DIGITS;
  const width = CELL_WIDTH * STACKED_DIGITS;
  const planes = new Float32Array(3 * LINE_HEIGHT * width);
  for (let digit = 0; digit < STACKED_DIGITS; digit++) {
    const centre = toPhoto(box, (digit + 0.5) * pitch - box.width / 2, 0);
    const cell = { ...centre, width: pitch * 0.95, height: pitch * 1.1, angle: box.angle - Math.PI / 2 };
    const cut = cutView(picture, cell, CELL_WIDTH, LINE_HEIGHT).planes;
    for (let row = 0; row < 3 * LINE_HEIGHT; row++) {
      planes.set(cut.subarray(row * CELL_WIDTH, (row + 1) * CELL_WIDTH), row * width + digit * CELL_WIDTH);
    }
  }
  return { planes, width, height: LINE_HEIGHT };
}

/** Reads `box` through one view: with margins `along` and `across`, widened by `stretch`, in a `tone`. */
export async function readLine(models, picture, box, { along = 0.15, across = 0, stretch = 1, tone } = {}) {
  const view = box.isColumn
    ? cutColumn(picture, pad(box, across - 0.15))
    : cutLine(picture, pad(box, along, across), stretch);
  return { ...decodeLine(await models.recognizer(applyTone(view, tone)), models.classes), box };
}
