import assert from 'node:assert/strict';
import test from 'node:test';
import sharp from 'sharp';
import { findShake } from '../../reader/detect/findShake.js';
import { range, sum } from '../../reader/maths.js';
import { decodePhoto } from '../../reader/prepare/decodePhoto.js';
import { createPicture, cutView } from '../../reader/prepare/picture.js';
import { findSlant } from '../../reader/read/findSlant.js';
import { renderTicket } from '../support/renderTicket.js';

const TICKET_AREA = { x: 800, y: 600, width: 900, height: 450, angle: 0 };
const photo = await renderTicket({ number: '123456', stationId: 'dong-nai', drawDate: '2026-03-11' });

const pictureOf = async (image) => createPicture(await decodePhoto(await image.png().toBuffer()));
const steady = await pictureOf(sharp(photo));
const diagonal = range(81).map((index) => Number(index % 10 === 0));
const shaken = await pictureOf(sharp(photo).convolve({ width: 9, height: 9, kernel: diagonal }));

/** The squared difference from the steady picture, seen through a box that is turned and stretched. */
function damage(picture) {
  const [expected, actual] = [steady, picture].map(
    (each) => cutView(each, { ...TICKET_AREA, angle: 0.4 }, 1100, 450).planes,
  );
  return sum(expected.map((value, index) => (value - actual[index]) ** 2));
}

test('a shake is measured, and undoing it halves the damage', () => {
  const shake = findShake(shaken, TICKET_AREA);
  assert.ok(Math.hypot(shake.x - 9, shake.y - 9) < 1.5, JSON.stringify(shake));
  assert.ok(damage({ ...shaken, blur: { shake } }) < 0.5 * damage(shaken));
});

test('sharpening lessens the damage of a soft focus', async () => {
  const soft = await pictureOf(sharp(photo).blur(2.5));
  assert.ok(damage({ ...soft, blur: { radius: 2.5 } }) < 0.8 * damage(soft));
});

test('the lean of strokes is measured, and a view can set them upright', async () => {
  const strokes = range(12).map((index) => `<rect x="${index * 30}" width="9" height="100"/>`);
  const svg = `<svg width="400" height="100"><g transform="skewX(16.7)">${strokes.join('')}</g></svg>`;
  const leaning = await pictureOf(sharp(Buffer.from(svg)));
  const box = { x: 200, y: 50, width: 240, height: 48, angle: 0 };
  const slant = findSlant(leaning, box);
  assert.ok(Math.abs(slant - 0.3) < 0.06);
  const { planes } = cutView(leaning, box, 240, 48, slant);
  const drift = range(240).map((column) => Math.abs(planes[column] - planes[47 * 240 + column]));
  assert.ok(sum(drift) / 240 < 50);
});
