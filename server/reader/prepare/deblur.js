// A blur is a `shake` along a line `{ x, y }`, or a soft focus of some `radius`, in the photo's pixels.
// A filter is a list of taps, each of which weighs the two pixels at plus and minus `right`, `down`.
import { clamp, range, sum } from '../maths.js';

// How far the filter reaches to each side, in lengths of the smear.
const REACH = 2.5;
const MOST_STEPS = 10;
const FREQUENCIES = range(64).map((index) => (Math.PI * (index + 0.5)) / 64);
// Holds back the frequencies that the smear all but erased, where there is only noise to restore.
const NOISE = 0.012;
const NEGLIGIBLE_WEIGHT = 0.02;
const RING_TAPS = 4;
const SHARPENING = 2;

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

const tap = ([right, down], share, weight) => ({
  right: Math.round(right * share),
  down: Math.round(down * share),
  weight,
});

function unsmearingTaps(shake, toView) {
  const span = toView(shake);
  const steps = Math.round(
    Math.min(MOST_STEPS, Math.hypot(shake.x, shake.y), Math.max(...span.map(Math.abs))),
  );
  if (steps < 2) return [tap(span, 0, 0.5)];
  return wienerTaps(steps).map(({ offset, weight }) => tap(span, offset / steps, weight));
}

/** An unsharp mask: each pixel's difference from a ring round it, added back. */
function sharpeningTaps(radius, toView) {
  const ring = range(RING_TAPS).map((index) => {
    const angle = (Math.PI * index) / RING_TAPS;
    return tap(toView({ x: Math.cos(angle), y: Math.sin(angle) }), radius, -SHARPENING / (2 * RING_TAPS));
  });
  return [tap([0, 0], 0, (1 + SHARPENING) / 2), ...ring];
}

/** The filter that undoes a blur in a view. `toView` turns a line of the photo into `[right, down]`. */
export const deblurringTaps = ({ shake, radius }, toView) =>
  shake ? unsmearingTaps(shake, toView) : sharpeningTaps(radius, toView);

function filterRow(source, from, target, to, count, offsets, weights) {
  for (let index = 0; index < count; index++) {
    let value = 0;
    for (let at = 0; at < offsets.length; at++) {
      value += weights[at] * (source[from + index + offsets[at]] + source[from + index - offsets[at]]);
    }
    target[to + index] = clamp(value, 0, 255);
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
