import { aspect } from '../boxes.js';
import { range } from '../maths.js';
import { cutView } from '../prepare/picture.js';

const HEIGHT = 24;
const LONGEST = 10;
const SLANTS = range(19).map((step) => (step - 9) / 20);

/** How far a line's strokes lean, from italics or a slanting camera: the lean that stacks their edges best. */
export function findSlant(picture, box) {
  const part = { ...box, width: Math.min(box.width, LONGEST * box.height) };
  const width = Math.ceil(HEIGHT * aspect(part)) + 1;
  const green = cutView(picture, part, width, HEIGHT).planes.subarray(width * HEIGHT);
  const sharpness = (slant) => {
    const edges = new Float32Array(width + HEIGHT);
    for (let row = 0; row < HEIGHT; row++) {
      const shift = Math.round(HEIGHT / 2 - slant * (row - HEIGHT / 2));
      for (let column = 1; column < width; column++) {
        edges[column + shift] += green[row * width + column] - green[row * width + column - 1];
      }
    }
    return edges.reduce((total, edge) => total + edge ** 2, 0);
  };
  const scores = SLANTS.map(sharpness);
  return SLANTS[scores.indexOf(Math.max(...scores))];
}
