import { toPhoto } from '../boxes.js';
import { clamp } from '../maths.js';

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
  return { ...half, pixels: halved };
}

/** The photo at every halved size, so that a view of any scale is cut without aliasing. */
export function createPicture(photo) {
  const levels = [photo];
  while (Math.min(levels.at(-1).width, levels.at(-1).height) >= 32) levels.push(halve(levels.at(-1)));
  const { width, height } = photo;
  return { levels, whole: { x: width / 2, y: height / 2, width, height, angle: 0 } };
}

/** The area under `box`, straightened to `width` by `height`: blue, green and red planes, as the models take them. */
export function cutView({ levels }, box, width, height) {
  const shrink = Math.sqrt((box.width * box.height) / (width * height));
  const depth = clamp(Math.floor(Math.log2(shrink) + 0.35), 0, levels.length - 1);
  const level = levels[depth];
  const { pixels } = level;
  const scale = 2 ** -depth;
  const stepX = (Math.cos(box.angle) * box.width * scale) / width;
  const stepY = (Math.sin(box.angle) * box.width * scale) / width;
  const [lastX, lastY, stride, size] = [level.width - 1, level.height - 1, level.width * 3, width * height];
  const planes = new Float32Array(3 * size);
  for (let row = 0, to = 0; row < height; row++) {
    const start = toPhoto(box, (0.5 / width - 0.5) * box.width, ((row + 0.5) / height - 0.5) * box.height);
    const startX = start.x * scale - 0.5;
    const startY = start.y * scale - 0.5;
    for (let column = 0; column < width; column++, to++) {
      const x = clamp(startX + column * stepX, 0, lastX);
      const y = clamp(startY + column * stepY, 0, lastY);
      const left = x | 0;
      const top = y | 0;
      const right = left < lastX ? 3 : 0;
      const below = top < lastY ? stride : 0;
      for (let channel = 0, from = top * stride + left * 3; channel < 3; channel++, from++) {
        const upper = pixels[from] + (pixels[from + right] - pixels[from]) * (x - left);
        const lower =
          pixels[from + below] + (pixels[from + below + right] - pixels[from + below]) * (x - left);
        planes[(2 - channel) * size + to] = upper + (lower - upper) * (y - top);
      }
    }
  }
  return { planes, width, height };
}
