import { toLocal, toPhoto } from '../boxes.js';
import { clamp } from '../maths.js';
import { applyTaps, deblurringTaps } from './deblur.js';

const SUBPIXEL_BITS = 8;
const SUBPIXELS = 1 << SUBPIXEL_BITS;

function halve({ pixels, width, height }) {
  const half = { width: width >> 1, height: height >> 1 };
  const halved = new Uint8Array(half.width * half.height * 3);
  const stride = width * 3;
  for (let row = 0, to = 0; row < half.height; row++) {
    for (let column = 0, from = row * 2 * stride; column < half.width; column++, from += 3) {
      for (let channel = 0; channel < 3; channel++, from++) {
        halved[to++] =
          (pixels[from] + pixels[from + 3] + pixels[from + stride] + pixels[from + stride + 3] + 2) >> 2;
      }
    }
  }
  return { width: half.width, height: half.height, pixels: halved };
}

/** The photo at every halved size, so that a view of any scale is cut without aliasing. */
export function createPicture(photo) {
  const { width, height } = photo;
  // Levels of one shape and type keep the sampling loop fast.
  const levels = [{ width, height, pixels: new Uint8Array(photo.pixels) }];
  while (Math.min(levels.at(-1).width, levels.at(-1).height) >= 32) levels.push(halve(levels.at(-1)));
  return { levels, whole: { x: width / 2, y: height / 2, width, height, angle: 0 } };
}

/** Fills one row of the planes from evenly spaced points of a level. */
function sampleRow({ pixels, width, height }, planes, from, to, x, y, stepX, stepY) {
  const size = planes.length / 3;
  const stride = width * 3;
  const lastX = (width - 1) * SUBPIXELS;
  const lastY = (height - 1) * SUBPIXELS;
  for (let index = from; index < to; index++, x += stepX, y += stepY) {
    const fineX = Math.max(0, Math.min(lastX, (x * SUBPIXELS) | 0));
    const fineY = Math.max(0, Math.min(lastY, (y * SUBPIXELS) | 0));
    const shareX = fineX & (SUBPIXELS - 1);
    const shareY = fineY & (SUBPIXELS - 1);
    const right = fineX < lastX ? 3 : 0;
    const below = fineY < lastY ? stride : 0;
    let at = (fineY >> SUBPIXEL_BITS) * stride + (fineX >> SUBPIXEL_BITS) * 3;
    for (let plane = 2 * size; plane >= 0; plane -= size, at++) {
      const upper = pixels[at] * (SUBPIXELS - shareX) + pixels[at + right] * shareX;
      const lower = pixels[at + below] * (SUBPIXELS - shareX) + pixels[at + below + right] * shareX;
      planes[plane + index] = (upper * (SUBPIXELS - shareY) + lower * shareY) / (SUBPIXELS * SUBPIXELS);
    }
  }
}

function sample(levels, box, width, height, slant) {
  const shrink = Math.sqrt((box.width * box.height) / (width * height));
  const depth = clamp(Math.floor(Math.log2(shrink) + 0.35), 0, levels.length - 1);
  const scale = 2 ** -depth;
  const stepX = (Math.cos(box.angle) * box.width * scale) / width;
  const stepY = (Math.sin(box.angle) * box.width * scale) / width;
  const planes = new Float32Array(3 * width * height);
  for (let row = 0; row < height; row++) {
    const across = ((row + 0.5) / height - 0.5) * box.height;
    const { x, y } = toPhoto(box, (0.5 / width - 0.5) * box.width + slant * across, across);
    const from = row * width;
    sampleRow(levels[depth], planes, from, from + width, x * scale - 0.5, y * scale - 0.5, stepX, stepY);
  }
  return { planes, width, height };
}

/**
 * The area under `box`, straightened to `width` by `height`: blue, green and red planes, as the models
 * take them. Strokes that lean by `slant` come out upright, and a picture's `blur` is undone.
 */
export function cutView({ levels, blur }, box, width, height, slant = 0) {
  // Text that is smaller than the smear is past saving, and would need a vast margin.
  const isHopeless = blur?.shake && Math.hypot(blur.shake.x, blur.shake.y) > box.height;
  if (!blur || isHopeless) return sample(levels, box, width, height, slant);
  const [zoomX, zoomY] = [width / box.width, height / box.height];
  const taps = deblurringTaps(blur, (line) => {
    const [along, across] = toLocal({ x: 0, y: 0, angle: box.angle }, line);
    return [(along - slant * across) * zoomX, across * zoomY];
  });
  const outerWidth = width + 2 * Math.max(...taps.map(({ right }) => Math.abs(right)));
  const outerHeight = height + 2 * Math.max(...taps.map(({ down }) => Math.abs(down)));
  const outer = { ...box, width: outerWidth / zoomX, height: outerHeight / zoomY };
  return applyTaps(sample(levels, outer, outerWidth, outerHeight, slant), taps, width, height);
}
