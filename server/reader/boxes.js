// A box is `{ x, y, width, height, angle }` in the photo's pixels: its centre, its size along and
// across the direction of reading, and that direction in radians.
export const QUARTER_TURN = Math.PI / 2;

/** A point of the photo as `[along, across]` from the box's centre. */
export function toLocal(box, { x, y }) {
  const [cos, sin] = [Math.cos(box.angle), Math.sin(box.angle)];
  return [(x - box.x) * cos + (y - box.y) * sin, (y - box.y) * cos - (x - box.x) * sin];
}

export function toPhoto(box, along, across) {
  const [cos, sin] = [Math.cos(box.angle), Math.sin(box.angle)];
  return { x: box.x + along * cos - across * sin, y: box.y + along * sin + across * cos };
}

/** The same area, read in a direction `quarters` right angles further round. */
export function turn(box, quarters) {
  const size = quarters % 2 ? { width: box.height, height: box.width } : {};
  return { ...box, ...size, angle: box.angle + quarters * QUARTER_TURN };
}

/** The box, read whichever way along it is nearer to `angle`. */
export const facing = (box, angle) => (Math.cos(box.angle - angle) < 0 ? turn(box, 2) : box);

/** Adds a margin on each side, measured in the box's heights. */
export const pad = (box, along, across = 0) => ({
  ...box,
  width: box.width + 2 * along * box.height,
  height: box.height * (1 + 2 * across),
});

export const area = (box) => box.width * box.height;

export const aspect = (box) => box.width / box.height;

const corners = (box) =>
  [-0.5, 0.5].flatMap((along) =>
    [-0.5, 0.5].map((across) => toPhoto(box, along * box.width, across * box.height)),
  );

/** The smallest box at `angle` that holds every point. */
export function enclosePoints(points, angle) {
  const axes = { x: 0, y: 0, angle };
  let [left, right, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const point of points) {
    const [along, across] = toLocal(axes, point);
    [left, right] = [Math.min(left, along), Math.max(right, along)];
    [top, bottom] = [Math.min(top, across), Math.max(bottom, across)];
  }
  const centre = toPhoto(axes, (left + right) / 2, (top + bottom) / 2);
  return { ...centre, width: right - left, height: bottom - top, angle };
}

export const enclose = (boxes, angle) => enclosePoints(boxes.flatMap(corners), angle);

/** The area that two roughly parallel or perpendicular boxes have in common. */
export function sharedArea(box, other) {
  const [along, across] = toLocal(box, other);
  const aligned = Math.abs(Math.sin(box.angle - other.angle)) < Math.SQRT1_2 ? other : turn(other, 1);
  const shared = (offset, a, b) => Math.max(0, Math.min(a, b, (a + b) / 2 - Math.abs(offset)));
  return shared(along, box.width, aligned.width) * shared(across, box.height, aligned.height);
}

/** How much of the smaller box lies in the other, from 0 to 1. */
export const overlap = (a, b) => sharedArea(a, b) / Math.min(area(a), area(b));

/** 1 for boxes that coincide, 0 for boxes apart. */
export function likeness(a, b) {
  const shared = sharedArea(a, b);
  return shared / (area(a) + area(b) - shared);
}
