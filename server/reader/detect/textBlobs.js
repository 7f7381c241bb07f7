import { enclosePoints } from '../boxes.js';

const TEXT_PROBABILITY = 0.25;

function fill(map, width, isTaken, seed) {
  const members = [seed];
  isTaken[seed] = 1;
  const visit = (index) => {
    if (!(map[index] > TEXT_PROBABILITY) || isTaken[index]) return;
    isTaken[index] = 1;
    members.push(index);
  };
  for (let next = 0; next < members.length; next++) {
    const index = members[next];
    if (index % width > 0) visit(index - 1);
    if (index % width < width - 1) visit(index + 1);
    visit(index - width);
    visit(index + width);
  }
  return members;
}

/** The direction in which points spread most; level for a blob too round to have one. */
function mainAxis(points) {
  const mean = (measure) => points.reduce((sum, point) => sum + measure(point), 0) / points.length;
  const [centreX, centreY] = [mean(({ x }) => x), mean(({ y }) => y)];
  const xx = mean(({ x }) => (x - centreX) ** 2);
  const yy = mean(({ y }) => (y - centreY) ** 2);
  const xy = mean(({ x, y }) => (x - centreX) * (y - centreY));
  const elongation = Math.hypot(xx - yy, 2 * xy) / (xx + yy);
  return elongation > 0.7 ? Math.atan2(2 * xy, xx - yy) / 2 : 0;
}

/** A box in the map's pixels round each patch of text, with its mean probability as `score`. */
export function textBlobs(map, width) {
  const isTaken = new Uint8Array(map.length);
  const blobs = [];
  for (let index = 0; index < map.length; index++) {
    if (map[index] <= TEXT_PROBABILITY || isTaken[index]) continue;
    const members = fill(map, width, isTaken, index);
    if (members.length < 10) continue;
    const points = members.map((member) => ({
      x: (member % width) + 0.5,
      y: Math.floor(member / width) + 0.5,
    }));
    const box = enclosePoints(points, mainAxis(points));
    const score = members.reduce((sum, member) => sum + map[member], 0) / members.length;
    blobs.push({ ...box, width: box.width + 1, height: box.height + 1, score });
  }
  return blobs;
}
