// A camera that moves smears every point along the same short line. That erases evenly spaced frequencies,
// which shows in the cepstrum as a dip at the line's length and direction.
import FFT from 'fft.js';
import { toPhoto } from '../boxes.js';
import { range, sum } from '../maths.js';
import { cutView } from '../prepare/picture.js';

const SIDE = 64;
const GRID = { columns: 7, rows: 4 };
const LENGTHS = { min: 2.5, max: 26 };
const CLEAR_DIP = 0.045;
// Fainter frequencies are mostly JPEG's doing, and would pass for a shake of 8 pixels.
const NOISE_POWER = 8000;

const fft = new FFT(SIDE);
const WINDOW = range(SIDE).map((index) => Math.sin((Math.PI * (index + 0.5)) / SIDE) ** 2);

/** Transforms each row of a complex square, and gives the result transposed. */
function transformRows(square) {
  const turned = new Float64Array(square.length);
  const spectrum = new Float64Array(2 * SIDE);
  for (let row = 0; row < SIDE; row++) {
    fft.transform(spectrum, square.subarray(2 * SIDE * row, 2 * SIDE * (row + 1)));
    for (let column = 0; column < SIDE; column++) {
      turned[2 * (column * SIDE + row)] = spectrum[2 * column];
      turned[2 * (column * SIDE + row) + 1] = spectrum[2 * column + 1];
    }
  }
  return turned;
}

/** The Fourier transform of a real square, with real and imaginary parts interleaved. */
function transform(valueAt) {
  const square = new Float64Array(2 * SIDE * SIDE);
  for (let index = 0; index < SIDE * SIDE; index++) square[2 * index] = valueAt(index);
  return transformRows(transformRows(square));
}

function cepstrumOf(picture, centres) {
  const power = new Float64Array(SIDE * SIDE).fill(NOISE_POWER);
  for (const { x, y } of centres) {
    const patch = { x: Math.round(x), y: Math.round(y), width: SIDE, height: SIDE, angle: 0 };
    const green = cutView(picture, patch, SIDE, SIDE).planes.subarray(SIDE * SIDE, 2 * SIDE * SIDE);
    const mean = sum(green) / green.length;
    const spectrum = transform(
      (at) => (green[at] - mean) * WINDOW[at % SIDE] * WINDOW[Math.floor(at / SIDE)],
    );
    for (let at = 0; at < power.length; at++) power[at] += spectrum[2 * at] ** 2 + spectrum[2 * at + 1] ** 2;
  }
  const cepstrum = transform((at) => Math.log(power[at]) / power.length);
  return (x, y) => cepstrum[2 * (((y + SIDE) % SIDE) * SIDE + ((x + SIDE) % SIDE))];
}

/** The line along which the camera moved, as `{ x, y }` in the photo's pixels; null for a steady photo. */
export function findShake(picture, frame) {
  const spread = (count, length) => range(count).map((index) => ((index + 1) / (count + 1) - 0.5) * length);
  const centres = spread(GRID.columns, frame.width).flatMap((along) =>
    spread(GRID.rows, frame.height).map((across) => toPhoto(frame, along, across)),
  );
  const cepstrum = cepstrumOf(picture, centres);
  const [deepest] = range(LENGTHS.max + 1)
    .flatMap((y) => range(2 * LENGTHS.max + 1).map((x) => ({ x: x - LENGTHS.max, y })))
    .filter(({ x, y }) => Math.hypot(x, y) > LENGTHS.min && Math.hypot(x, y) <= LENGTHS.max)
    .map((line) => ({ ...line, dip: -cepstrum(line.x, line.y) }))
    .sort((a, b) => b.dip - a.dip);
  return deepest.dip > CLEAR_DIP ? deepest : null;
}
