import sharp from 'sharp';
import { hsl, panel, repeat } from './ornaments.js';

/** A 1600 by 1200 JPEG, as the app uploads, of SVG `parts` lying on a table. Falsy parts are left out. */
export function photograph(random, parts) {
  const hue = random.integer(15, 220);
  const lightness = random.integer(15, 70);
  const grain = () =>
    panel(
      0,
      random.integer(0, 1200),
      1600,
      random.integer(1, 9),
      hsl(hue, 25, lightness + random.integer(-6, 6)),
    );
  const table = panel(0, 0, 1600, 1200, hsl(hue, 25, lightness)) + repeat(90, grain);
  const things = parts.flat(Infinity).filter(Boolean).join('');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200">${table}${things}</svg>`;
  return sharp(Buffer.from(svg)).blur(0.8).jpeg({ quality: 82 }).toBuffer();
}

/** Lays a 1000 by 500 `face` down with its centre at `x`, `y`. */
export const lay = (face, { x = 800, y = 600, scale = 1.3, turn = 0, skew = 0 } = {}) => [
  `<g transform="translate(${x} ${y}) rotate(${turn}) skewX(${skew}) scale(${scale}) translate(-500 -250)">`,
  panel(-12, -12, 1024, 524, '#fafafa'),
  '<svg width="1000" height="500">',
  face,
  '</svg></g>',
];
