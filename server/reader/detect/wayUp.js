import { turn } from '../boxes.js';
import { clearCharacters } from '../interpret/phrases.js';
import { cutView } from '../prepare/picture.js';
import { applyTone } from '../prepare/tones.js';
import { readLine } from '../read/readLine.js';

const CLEAR_VOTE = 2.4;

async function chanceOfFlip({ flipClassifier }, picture, box) {
  const part = { ...box, width: Math.min(box.width, 6 * box.height) };
  return (await flipClassifier(applyTone(cutView(picture, part, 192, 48)))).data[1];
}

/** From -1 for a line that is surely upright to 1 for one that is surely upside down. */
const flipVote = async (models, picture, box) =>
  (await chanceOfFlip(models, picture, box)) - (await chanceOfFlip(models, picture, turn(box, 2)));

/** Whether a line's vote would pass `threshold`, which one look often rules out. */
export async function seemsFlipped(models, picture, box, threshold) {
  const chance = await chanceOfFlip(models, picture, box);
  return chance > threshold && chance - (await chanceOfFlip(models, picture, turn(box, 2))) > threshold;
}

/** The classifier is quick but knows little of Vietnamese lettering, so reading both ways settles a close vote. */
export async function isUpsideDown(models, picture, lines) {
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
