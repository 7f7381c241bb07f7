import { area, aspect, toPhoto } from '../boxes.js';
import { cutView } from '../prepare/picture.js';
import { applyTone } from '../prepare/tones.js';
import { textBlobs } from './textBlobs.js';

const GRID = 32;
const WEAKEST_SCORE = 0.45;
// The detector marks only the core of a line; this grows it back.
const UNSHRINK = 1.5;

const toGrid = (length) => Math.max(1, Math.round(length / GRID)) * GRID;

/** Boxes of text within `frame`, which the detector sees at about `side` by `side` pixels in all. */
export async function detectText({ detector }, picture, frame, { side, tone }) {
  const shape = Math.sqrt(aspect(frame));
  const [width, height] = [side * shape, side / shape].map((length) => toGrid(Math.min(length, 3 * side)));
  const scale = Math.max(frame.width / width, frame.height / height);
  const seen = { ...frame, width: width * scale, height: height * scale };
  const { data } = await detector(applyTone(cutView(picture, seen, width, height), tone));
  return textBlobs(data, width)
    .filter(({ score }) => score >= WEAKEST_SCORE)
    .map((blob) => {
      const growth = (area(blob) * UNSHRINK) / (blob.width + blob.height);
      return {
        ...toPhoto(seen, (blob.x - width / 2) * scale, (blob.y - height / 2) * scale),
        width: (blob.width + growth) * scale,
        height: (blob.height + growth) * scale,
        angle: frame.angle + blob.angle,
      };
    });
}
