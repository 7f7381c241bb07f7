import { aspect, pad } from '../boxes.js';
import { clamp } from '../maths.js';
import { cutView } from '../prepare/picture.js';
import { applyTone } from '../prepare/tones.js';
import { cutColumn } from './cutColumn.js';
import { decodeLine } from './decodeLine.js';

const LINE_HEIGHT = 48;
const WIDTHS = { min: 32, max: 960, step: 8 };

function cutLine(picture, box, stretch) {
  const natural = Math.round((LINE_HEIGHT * aspect(box) * stretch) / WIDTHS.step) * WIDTHS.step;
  return cutView(picture, box, clamp(natural, WIDTHS.min, WIDTHS.max), LINE_HEIGHT);
}

/** Reads `box` through one view: with margins `along` and `across`, widened by `stretch`, in a `tone`. */
export async function readLine(models, picture, box, { along = 0.15, across = 0, stretch = 1, tone } = {}) {
  const padded = box.isColumn ? box : pad(box, along, across);
  const view = box.isColumn ? cutColumn(picture, box, LINE_HEIGHT) : cutLine(picture, padded, stretch);
  const line = decodeLine(await models.recognizer(applyTone(view, tone)), models.classes);
  return { ...line, box: { ...box, width: padded.width } };
}
