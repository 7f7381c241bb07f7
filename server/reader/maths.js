// Not Math.min and Math.max, whose care for NaN and -0 is slow in loops over pixels.
export const clamp = (value, low, high) => (value < low ? low : value > high ? high : value);

export const sum = (values) => values.reduce((total, value) => total + value, 0);

/** Groups the items that are linked, directly or through others. */
export function cluster(items, areLinked) {
  let groups = [];
  for (const item of items) {
    const linked = groups.filter((group) => group.some((other) => areLinked(other, item)));
    groups = [...groups.filter((group) => !linked.includes(group)), [...linked.flat(), item]];
  }
  return groups;
}

export const range = (length) => Array.from({ length }, (_, index) => index);
