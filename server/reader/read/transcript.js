import { aspect, likeness, turn } from '../boxes.js';
import { flipVote } from '../detect/findTicket.js';
import { gatherEvidence, interpretLine } from '../interpret/interpret.js';
import { judge } from '../judge/judge.js';
import { readLine } from './readLine.js';

const SAME_BOX = 0.72;
// Characters' worth of reading, which bounds the time that a hopeless photo can take.
const BUDGET = 1100;

const isSameBox = (a, b) =>
  a.isColumn === b.isColumn && Math.cos(a.angle - b.angle) > 0.9 && likeness(a, b) > SAME_BOX;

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
    this.lines.push({ ...line, ...interpretLine(line), view });
    this.judgement = judge(gatherEvidence(this.lines));
  }

  /** Reads a newly detected box each way that it may run on a ticket lying at `angle`. */
  async readDetected(detected, angle) {
    const facing = (direction) => (Math.cos(detected.angle - direction) < 0 ? turn(detected, 2) : detected);
    const isSideways = Math.abs(Math.sin(detected.angle - angle)) > 0.8;
    const box = facing(isSideways ? angle + Math.PI / 2 : angle);
    if (this.lines.some((line) => isSameBox(line.box, box) || isSameBox(line.box, turn(box, 2)))) return;

    const flip = aspect(box) > 2 ? await flipVote(this.models, this.picture, box) : -1;
    if (!isSideways || flip < 0.5) await this.read(box);
    if (flip > (isSideways ? -0.5 : 0.6)) await this.read(turn(box, 2));
    if (isSideways && aspect(box) > 3 && aspect(box) < 9) await this.read({ ...box, isColumn: true });
  }
}
