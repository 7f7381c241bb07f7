import { range, sum } from '../maths.js';

// How far the filter reaches to each side, in lengths of the smear.
const REACH = 2.5;
const MOST_STEPS = 10;
const FREQUENCIES = range(64).map((index) => (Math.PI * (index + 0.5)) / 64);
// Holds back the frequencies that the smear all but erased, where there is only noise to restore.
const NOISE = 0.012;
const NEGLIGIBLE_WEIGHT = 0.02;

/** One half of the symmetric Wiener filter for an even smear of `steps` samples. */
function wienerTaps(steps) {
  const gains = FREQUENCIES.map((frequency) => {
    const passed = Math.sin((frequency * steps) / 2) / (steps * Math.sin(frequency / 2));
    return passed / (passed ** 2 + NOISE * (1 + frequency ** 2));
  });
  const reach = Math.round(REACH * steps);
  const taps = range(reach + 1)
    .map((offset) => {
      const taper = offset === 0 ? 0.5 : Math.cos((Math.PI * offset) / (2 * reach + 2));
      const response = sum(gains.map((gain, at) => gain * Math.cos(FREQUENCIES[at] * offset))) / gains.length;
      return { offset, weight: taper * response };
    })
    .filter(({ weight }) => Math.abs(weight) > NEGLIGIBLE_WEIGHT);
  const total = 2 * sum(taps.map(({ weight }) => weight));
  return taps.map(({ offset, weight }) => ({ offset, weight: weight / total }));
}

/** The filter that undoes a smear spanning `right` by `down` of a view's pixels and `length` of the photo's. */
export function unsmearing(right, down, length) {
  const steps = Math.round(Math.min(MOST_STEPS, length, Math.max(Math.abs(right), Math.abs(down))));
  if (steps < 2) return [{ right: 0, down: 0, weight: 0.5 }];
  return wienerTaps(steps).map(({ offset, weight }) => ({
    right: Math.round((offset * right) / steps),
    down: Math.round((offset * down) / steps),
    weight,
  }));
}

function filterRow(source, from, target, to, count, offsets, weights) {
  for (let index = 0; index < count; index++) {
    let value = 0;
    for (let tap = 0; tap < offsets.length; tap++) {
      value += weights[tap] * (source[from + index + offsets[tap]] + source[from + index - offsets[tap]]);
    }
    target[to + index] = value < 0 ? 0 : value > 255 ? 255 : value;
  }
}

/** The middle `width` by `height` of a view, filtered. The rest of the view is the margin that the taps reach. */
export function applyTaps(view, taps, width, height) {
  const offsets = Int32Array.from(taps, ({ right, down }) => down * view.width + right);
  const weights = Float64Array.from(taps, ({ weight }) => weight);
  const [left, top] = [(view.width - width) / 2, (view.height - height) / 2];
  const planes = new Float32Array(3 * width * height);
  for (let row = 0; row < 3 * height; row++) {
    const from = (Math.floor(row / height) * view.height + top + (row % height)) * view.width + left;
    filterRow(view.planes, from, planes, row * width, width, offsets, weights);
  }
  return { planes, width, height };
}
