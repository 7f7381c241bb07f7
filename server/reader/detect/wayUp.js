import { turn } from '../boxes.js';
import { clearCharacters } from '../interpret/phrases.js';
import { cutView } from '../prepare/picture.js';
import { applyTone } from '../prepare/tones.js';
import { readLine } from '../read/readLine.js';

const CLEAR_VOTE = 2.4;

/** From -1 for a line that is surely upright to 1 for one that is surely upside down. */
export async function flipVote({ flipClassifier }, picture, box) {
  const part = { ...box, width: Math.min(box.width, 6 * box.height) };
  const flipped = async (view) => (await flipClassifier(applyTone(cutView(picture, view, 192, 48)))).data[1];
  return (await flipped(part)) - (await flipped(turn(part, 2)));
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
