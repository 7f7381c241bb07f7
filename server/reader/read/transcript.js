import { aspect, facing, likeness, QUARTER_TURN, turn } from '../boxes.js';
import { flipVote } from '../detect/findTicket.js';
import { gatherEvidence, interpretLine } from '../interpret/interpret.js';
import { judge } from '../judge/judge.js';
import { clearCharacters, readLine } from './readLine.js';

const SAME_BOX = 0.72;
// Characters' worth of reading, which bounds the time that a hopeless photo can take.
const BUDGET = 1100;

const isSameBox = (a, b) =>
  a.isColumn === b.isColumn && Math.cos(a.angle - b.angle) > 0.9 && likeness(a, b) > SAME_BOX;

const isClear = (line) => line && line.text.length >= 6 && clearCharacters(line) >= 0.8 * line.text.length;

/** What has been read of one photo so far, and the judgement of it. */
export class Transcript {
  lines = [];
  judgement = judge(gatherEvidence([]));
  #spent = 0;

  constructor(models, picture) {
    this.models = models;
    this.picture = picture;
  }

  get isFinished() {
    return this.judgement.isFinal || this.#spent >= BUDGET;
  }

  doubts(field) {
    return this.judgement.reading.doubtful.includes(field);
  }

  /** Reads a box through a view, unless that has been done. */
  async read(box, view) {
    if (this.#spent >= BUDGET || this.lines.some((line) => line.view === view && isSameBox(line.box, box)))
      return;
    const line = await readLine(this.models, this.picture, box, view);
    this.#spent += 2 + Math.min(20, aspect(box) * (view?.stretch ?? 1));
    this.lines.push({ ...line, ...interpretLine(line), box, view });
    this.judgement = judge(gatherEvidence(this.lines));
    return line;
  }

  /** Reads a newly detected box each way that it may run on a ticket lying at `angle`. */
  async readDetected(detected, angle) {
    const isSideways = Math.abs(Math.sin(detected.angle - angle)) > 0.8;
    const box = facing(detected, isSideways ? angle + QUARTER_TURN : angle);
    if (this.lines.some((line) => isSameBox(line.box, box) || isSameBox(line.box, turn(box, 2)))) return;
    const isFlipped = async (threshold) => (await flipVote(this.models, this.picture, box)) > threshold;

    if (!isSideways) {
      // Part of another ticket may lie the other way up.
      if (!isClear(await this.read(box)) && aspect(box) > 2.4 && (await isFlipped(0.6)))
        await this.read(turn(box, 2));
      return;
    }
    const [likelier, other] = (await isFlipped(0)) ? [turn(box, 2), box] : [box, turn(box, 2)];
    if (isClear(await this.read(likelier)) || isClear(await this.read(other))) return;
    // Only now, because sideways digits read as a column come out backwards.
    if (aspect(box) > 3 && aspect(box) < 9) await this.read({ ...box, isColumn: true });
  }
}
