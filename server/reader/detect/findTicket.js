import { area, aspect, facing } from '../boxes.js';
import { sum } from '../maths.js';
import { detectText } from './detectText.js';
import { ticketFrame } from './ticketFrame.js';
import { isUpsideDown } from './wayUp.js';

const SCOUTING_SIDES = [352, 704];
const ENOUGH_LINES = 4;
const FLIP_VOTERS = 8;

const isLine = (box) => aspect(box) > 2;

/** The slope that most of the text shares, give or take half a turn. */
function commonAngle(lines) {
  const parallelTo = (line) => lines.filter(({ angle }) => Math.abs(Math.sin(angle - line.angle)) < 0.2);
  const length = (group) => sum(group.map(({ width }) => width));
  const [largest] = lines.map(parallelTo).sort((a, b) => length(b) - length(a));
  const component = (project) => sum(largest.map(({ angle, width }) => project(2 * angle) * width));
  return Math.atan2(component(Math.sin), component(Math.cos)) / 2;
}

/** The box round all the text in the photo, the way up that it reads; null when there is none. */
export async function findTicket(models, picture) {
  let boxes;
  for (const side of SCOUTING_SIDES) {
    boxes = await detectText(models, picture, picture.whole, { side });
    if (boxes.filter(isLine).length >= ENOUGH_LINES) break;
  }
  const lines = boxes.filter(isLine).sort((a, b) => area(b) - area(a));
  if (lines.length === 0) return null;

  const angle = commonAngle(lines);
  const parallel = lines.filter((box) => Math.abs(Math.sin(box.angle - angle)) < 0.3);
  const voters = parallel.slice(0, FLIP_VOTERS).map((line) => facing(line, angle));
  return ticketFrame(picture, boxes, (await isUpsideDown(models, picture, voters)) ? angle + Math.PI : angle);
}
