// Each tone turns a view's 0 to 255 planes, in place, into the -1 to 1 that the models expect.
import { clamp } from '../maths.js';

const CLIPPED_SHARE = 0.01;
const SAMPLED_EVERY = 7;
const NARROWEST_RANGE = 40;

function stretch(values) {
  const counts = new Uint32Array(256);
  for (let index = 0; index < values.length; index += SAMPLED_EVERY) counts[values[index] | 0]++;
  const clipped = (values.length / SAMPLED_EVERY) * CLIPPED_SHARE;
  let [low, high] = [0, 255];
  for (let seen = counts[low]; seen < clipped; seen += counts[low]) low++;
  for (let seen = counts[high]; seen < clipped; seen += counts[high]) high--;
  const middle = (low + high) / 2;
  const gain = 2 / Math.max(NARROWEST_RANGE, high - low);
  for (let index = 0; index < values.length; index++) {
    values[index] = clamp((values[index] - middle) * gain, -1, 1);
  }
}

const grey =
  (blue, green, red, base = 0) =>
  (planes) => {
    const size = planes.length / 3;
    for (let index = 0; index < size; index++) {
      planes[index] =
        base + blue * planes[index] + green * planes[size + index] + red * planes[2 * size + index];
    }
    stretch(planes.subarray(0, size));
    planes.copyWithin(size, 0, size).copyWithin(2 * size, 0, size);
  };

// Through one channel, ink of another colour stands out and a pattern of the same colour fades.
const TONES = {
  colour: stretch,
  green: grey(0, 1, 0),
  red: grey(0, 0, 1),
  blue: grey(1, 0, 0),
  redInk: grey(0, 0.6, -0.4, 102),
};

export function applyTone(view, tone = 'colour') {
  TONES[tone](view.planes);
  return view;
}
