// The search: read what is likeliest to matter, stop once the judge is satisfied, and look harder only
// for the fields still in doubt.
import { aspect, likeness, pad } from './boxes.js';
import { detectText } from './detect/detectText.js';
import { findTicket } from './detect/findTicket.js';
import { ticketFrame } from './detect/ticketFrame.js';
import { createPicture } from './prepare/picture.js';
import { completions, joinRows, SECOND_LOOKS, spelledRows } from './read/secondLooks.js';
import { Transcript } from './read/transcript.js';

// No one scale finds everything: seen large, the big number dissolves into the microtext inside it.
const COARSE = { side: 256 };
const FINE = { side: 480 };
const LATER_PASSES = [
  { side: 176 },
  { side: 352, tone: 'green' },
  { side: 704 },
  { side: 224, tone: 'redInk' },
];
const PROMINENT_BOXES = 8;

const tallestFirst = (boxes) => boxes.toSorted((a, b) => b.height - a.height);
const isNumberShaped = (box) => aspect(box) > 2.4 && aspect(box) < 10;
const isTicketShaped = (frame) => aspect(frame) > 1.4 && aspect(frame) < 2.6;

async function lookAgain(transcript, depth) {
  for (const [field, { isLead, views }] of Object.entries(SECOND_LOOKS)) {
    const leads = transcript.lines.filter((line) => !line.view && isLead(line));
    for (const view of views.slice(0, depth)) {
      for (const { box } of leads) if (transcript.doubts(field)) await transcript.read(box, view);
    }
  }
}

async function mendFragments(transcript) {
  const detected = transcript.lines.filter(({ view, box }) => !view && !box.isMended && !box.isColumn);
  const legible = detected.filter(({ text }) => text.length > 0).map(({ box }) => box);
  const forNumber = transcript.doubts('number')
    ? [...spelledRows(detected), ...detected.flatMap(completions)]
    : [];
  for (const box of [...forNumber, ...joinRows(legible, 0.8)]) {
    if (!transcript.isFinished) await transcript.read({ ...box, isMended: true });
  }
}

async function readUntilSure(transcript, boxes, angle) {
  const lines = tallestFirst(boxes.filter((box) => aspect(box) > 2.4));
  const words = boxes.filter((box) => aspect(box) > 1.2 && aspect(box) <= 2.4);
  for (const box of [...lines, ...words]) {
    if (transcript.isFinished) return;
    if (transcript.covers(box)) continue;
    await transcript.readDetected(box, angle);
    await lookAgain(transcript, 1);
  }
  await lookAgain(transcript, 2);
  await mendFragments(transcript);
  await lookAgain(transcript, 2);
}

/** One box for each place where the number could be printed, tallest first. */
function numberPlaces(boxes) {
  const shaped = tallestFirst(boxes.filter(isNumberShaped));
  return shaped.filter((box, index) => !shaped.slice(0, index).some((taller) => likeness(box, taller) > 0.5));
}

async function firstPass(transcript, frame) {
  const { models, picture } = transcript;
  const fine = await detectText(models, picture, frame, FINE);
  const coarse = await detectText(models, picture, frame, COARSE);
  const boxes = [...fine, ...coarse.filter((box) => !fine.some((other) => likeness(box, other) > 0.7))];
  // These are read however sure the first of them make us: a second ticket's number would be among them.
  const places = numberPlaces(boxes);
  for (const box of isTicketShaped(frame) ? places.slice(0, PROMINENT_BOXES) : places) {
    await transcript.readDetected(box, frame.angle);
  }
  await lookAgain(transcript, 1);
  await readUntilSure(transcript, boxes, frame.angle);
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
  for (const pass of LATER_PASSES) {
    if (transcript.isFinished) break;
    frame = refit(frame, transcript);
    await readUntilSure(transcript, await detectText(models, picture, frame, pass), frame.angle);
    await lookAgain(transcript, Infinity);
  }
  return transcript;
}
