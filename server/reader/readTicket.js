// The search: read what is likeliest to matter, stop once the judge is satisfied, and look harder only
// for the fields still in doubt.
import { aspect, likeness, pad } from './boxes.js';
import { findShake } from './detect/findShake.js';
import { findTicket } from './detect/findTicket.js';
import { ticketFrame } from './detect/ticketFrame.js';
import { createPicture } from './prepare/picture.js';
import { mendedBoxes } from './read/fragments.js';
import { lookAgain } from './read/secondLooks.js';
import { Transcript } from './read/transcript.js';

// No one scale finds everything: seen large, the big number dissolves into the microtext inside it.
const COARSE = { side: 256 };
const FINE = { side: 480 };
const LATER_PASSES = [
  { side: 176 },
  { side: 352, tone: 'green' },
  { side: 704, isSharpened: true },
  { side: 224, tone: 'redInk' },
];
// The radius that sharpening assumes, in ticket widths.
const SOFT_FOCUS = 0.003;
const PROMINENT_BOXES = 8;

const tallestFirst = (boxes) => boxes.toSorted((a, b) => b.height - a.height);
const isLine = (box) => aspect(box) > 2.4;
const isNumberShaped = (box) => isLine(box) && aspect(box) < 10;
const isTicketShaped = (frame) => aspect(frame) > 1.4 && aspect(frame) < 2.6;

async function readBoxes(transcript, boxes, angle) {
  const lines = tallestFirst(boxes.filter(isLine));
  const words = boxes.filter((box) => aspect(box) > 1.2 && !isLine(box));
  for (const box of [...lines, ...words]) {
    if (isLine(box) ? transcript.isFinished : transcript.isEnough) return;
    if (transcript.covers(box)) continue;
    await transcript.readDetected(box, angle);
    await lookAgain(transcript, 1);
  }
}

async function lookHarder(transcript) {
  await lookAgain(transcript, 2);
  for (const box of mendedBoxes(transcript.lines, { forNumber: transcript.wants('number') })) {
    if (!transcript.isEnough) await transcript.read(box);
  }
  await lookAgain(transcript, 2);
}

/** One box for each place where the number could be printed, tallest first. */
function numberPlaces(boxes) {
  const shaped = tallestFirst(boxes.filter(isNumberShaped));
  return shaped.filter((box, index) => !shaped.slice(0, index).some((taller) => likeness(box, taller) > 0.5));
}

async function firstPass(transcript, frame) {
  const fine = await transcript.detect(frame, FINE);
  const coarse = await transcript.detect(frame, COARSE);
  const boxes = [...fine, ...coarse.filter((box) => !fine.some((other) => likeness(box, other) > 0.7))];
  // These are read however sure the first of them make us: a second ticket's number would be among them.
  const places = numberPlaces(boxes);
  for (const box of isTicketShaped(frame) ? places.slice(0, PROMINENT_BOXES) : places) {
    await transcript.readDetected(box, frame.angle);
  }
  await lookAgain(transcript, 1);
  await readBoxes(transcript, boxes, frame.angle);
}

/** A frame round the lines that read as text, which leaves out the table's grain and takes in a missed edge. */
function refit(frame, { picture, lines }) {
  const legible = lines.flatMap(({ legibleBoxes }) => legibleBoxes);
  return legible.length < 4 ? frame : pad(ticketFrame(picture, legible, frame.angle), 0.08, 0.04);
}

/** Reads a decoded photo. `today` can only cast doubt on a date, never choose one. */
export async function readTicket(models, photo, today) {
  const picture = createPicture(photo);
  const transcript = new Transcript(models, picture, today);
  let frame = await findTicket(models, picture);
  if (!frame) return transcript;

  await firstPass(transcript, frame);
  const shake = !transcript.isEnough && findShake(picture, frame);
  if (shake) {
    transcript.picture = { ...picture, blur: { shake } };
    await firstPass(transcript, frame);
  }
  await lookHarder(transcript);
  for (const pass of LATER_PASSES) {
    if (transcript.isEnough) break;
    frame = refit(frame, transcript);
    if (pass.isSharpened && !shake)
      transcript.picture = { ...picture, blur: { radius: frame.width * SOFT_FOCUS } };
    await readBoxes(transcript, await transcript.detect(frame, pass), frame.angle);
    await lookHarder(transcript);
    await lookAgain(transcript);
  }
  return transcript;
}
