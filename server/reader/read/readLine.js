import { aspect, pad } from '../boxes.js';
import { clamp } from '../maths.js';
import { cutView } from '../prepare/picture.js';
import { applyTone } from '../prepare/tones.js';
import { cutColumn } from './cutColumn.js';
import { decodeLine } from './decodeLine.js';
import { findSlant } from './findSlant.js';

const LINE_HEIGHT = 48;
const PLAIN_VIEW = { along: 0.15, across: 0, stretch: 1 };
const WIDTHS = { min: 32, max: 960, step: 8 };

function cutLine(picture, box, { stretch, isUpright }) {
  const natural = Math.round((LINE_HEIGHT * aspect(box) * stretch) / WIDTHS.step) * WIDTHS.step;
  const slant = isUpright ? findSlant(picture, box) : 0;
  return cutView(picture, box, clamp(natural, WIDTHS.min, WIDTHS.max), LINE_HEIGHT, slant);
}

/**
 * Reads `box` through one view: with margins `along` and `across`, widened by `stretch`, in a `tone`, and
 * with leaning strokes set straight if `isUpright`.
 */
export async function readLine(models, picture, box, chosenView) {
  const view = { ...PLAIN_VIEW, ...chosenView };
  const padded = box.isColumn ? box : pad(box, view.along, view.across);
  const cut = box.isColumn ? cutColumn(picture, box, LINE_HEIGHT, view) : cutLine(picture, padded, view);
  const line = decodeLine(await models.recognizer(applyTone(cut, view.tone)), models.classes);
  return { ...line, box: { ...box, width: padded.width } };
}
