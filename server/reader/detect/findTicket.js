import { area, aspect, facing, turn } from '../boxes.js';
import { sum } from '../maths.js';
import { cutView } from '../prepare/picture.js';
import { applyTone } from '../prepare/tones.js';
import { clearCharacters } from '../interpret/phrases.js';
import { readLine } from '../read/readLine.js';
import { detectText } from './detectText.js';
import { ticketFrame } from './ticketFrame.js';

const SCOUTING_SIDES = [352, 704];
const ENOUGH_LINES = 4;
const FLIP_VOTERS = 8;
const CLEAR_VOTE = 2.4;

const isLine = (box) => aspect(box) > 2;

/** The slope that most of the text shares, give or take half a turn. */
function commonAngle(lines) {
  const parallelTo = (line) => lines.filter(({ angle }) => Math.abs(Math.sin(angle - line.angle)) < 0.2);
  const length = (group) => sum(group.map(({ width }) => width));
  const [largest] = lines.map(parallelTo).sort((a, b) => length(b) - length(a));
  const component = (project) => sum(largest.map(({ angle, width }) => project(2 * angle) * width));
  return Math.atan2(component(Math.sin), component(Math.cos)) / 2;
}

/** From -1 for a line that is surely upright to 1 for one that is surely upside down. */
export async function flipVote({ flipClassifier }, picture, box) {
  const part = { ...box, width: Math.min(box.width, 6 * box.height) };
  const flipped = async (view) => (await flipClassifier(applyTone(cutView(picture, view, 192, 48)))).data[1];
  return (await flipped(part)) - (await flipped(turn(part, 2)));
}

/** The classifier is quick but knows little of Vietnamese lettering, so reading both ways settles a close vote. */
async function isUpsideDown(models, picture, lines) {
  let votes = 0;
  for (const line of lines) {
    votes += await flipVote(models, picture, line);
    if (Math.abs(votes) >= CLEAR_VOTE) return votes > 0;
  }

  const clarity = async (box) =>
    clearCharacters(await readLine(models, picture, { ...box, width: Math.min(box.width, 7 * box.height) }));
  for (const line of lines) {
    votes += ((await clarity(turn(line, 2))) - (await clarity(line))) / 3;
    if (Math.abs(votes) >= CLEAR_VOTE) break;
  }
  return votes > 0;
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
