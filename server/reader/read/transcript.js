import { TICKET_FIELDS } from '../../../rules/index.js';
import { area, aspect, facing, likeness, QUARTER_TURN, sharedArea, turn } from '../boxes.js';
import { detectText } from '../detect/detectText.js';
import { seemsFlipped } from '../detect/wayUp.js';
import { gatherEvidence, interpretLine } from '../interpret/interpret.js';
import { clearCharacters } from '../interpret/phrases.js';
import { judge } from '../judge/judge.js';
import { readLine } from './readLine.js';

const SAME_BOX = 0.72;
// Characters' worth of reading, which bounds the time that a hopeless photo can take.
const BUDGET = { promising: 800, barren: 400 };
const DETECTED_PIXELS_PER_CHARACTER = 10_000;

const isSameBox = (a, b) =>
  a.isColumn === b.isColumn && Math.cos(a.angle - b.angle) > 0.9 && likeness(a, b) > SAME_BOX;

const isClear = (line) => line && line.text.length >= 6 && clearCharacters(line) >= 0.8 * line.text.length;

/** What has been read of one photo so far, and the judgement of it. */
export class Transcript {
  lines = [];
  judgement = judge(gatherEvidence([]));
  #spent = 0;

  constructor(models, picture, today) {
    this.today = today;
    this.models = models;
    this.picture = picture;
  }

  get #isSpent() {
    const found = TICKET_FIELDS.filter((field) => this.judgement.reading[field]);
    return this.#spent >= (found.length >= 2 ? BUDGET.promising : BUDGET.barren);
  }

  get isFinished() {
    return this.judgement.isFinal || this.#isSpent;
  }

  /** Whether there is nothing to look for, once the lines already detected have been read. */
  get isEnough() {
    return this.isFinished || this.judgement.isProvisional;
  }

  wants(field) {
    return !this.isEnough && this.judgement.wanted.includes(field);
  }

  /** Whether the place has been read clearly already, through a box of this or a larger size. */
  covers(box) {
    return this.lines.some((line) => isClear(line) && sharedArea(line.box, box) > 0.6 * area(box));
  }

  detect(frame, pass) {
    this.#spent += pass.side ** 2 / DETECTED_PIXELS_PER_CHARACTER;
    return detectText(this.models, this.picture, frame, pass);
  }

  #hasRead(box, view) {
    return this.lines.some(
      (line) => line.view === view && line.picture === this.picture && isSameBox(line.box, box),
    );
  }

  /** Reads a box through a view, unless that has been done. */
  async read(box, view) {
    if (this.#isSpent || this.#hasRead(box, view)) return;
    const line = await readLine(this.models, this.picture, box, view);
    this.#spent += 2 + Math.min(20, aspect(box) * (view?.stretch ?? 1));
    this.lines.push({ ...line, ...interpretLine(line), box, view, picture: this.picture });
    this.judgement = judge(gatherEvidence(this.lines), this.today);
    return line;
  }

  /** Reads a newly detected box each way that it may run on a ticket lying at `angle`. */
  async readDetected(detected, angle) {
    const isSideways = Math.abs(Math.sin(detected.angle - angle)) > 0.8;
    const box = facing(detected, isSideways ? angle + QUARTER_TURN : angle);
    if (this.#hasRead(box) || this.#hasRead(turn(box, 2))) return;
    const isFlipped = (threshold) => seemsFlipped(this.models, this.picture, box, threshold);

    if (!isSideways) {
      // Part of another ticket may lie the other way up.
      if (!isClear(await this.read(box)) && aspect(box) > 2.4 && (await isFlipped(0.6)))
        await this.read(turn(box, 2));
      return;
    }
    const isUpwardClear = async () => isClear(await this.read(turn(box, 2)));
    // Digits that run up the side would come out backwards if read as a column.
    if ((await isFlipped(0)) && (await isUpwardClear())) return;
    if (!isClear(await this.read(box)) && (await isUpwardClear())) return;
    if (aspect(box) > 3 && aspect(box) < 9) await this.read({ ...box, isColumn: true });
  }
}
