// Text is drawn as outlines from bundled fonts, so that no system font can change a picture.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import opentype from 'opentype.js';

/** Loads `family/weight` faces of the @expo-google-fonts packages that the module at `importer` can see. */
export function loadFonts(importer, faces) {
  const { resolve } = createRequire(importer);
  return faces.map((face) => {
    const [family, weight] = face.split('/');
    const fileName = family.replace(/(?:^|-)(.)/g, (_, letter) => letter.toUpperCase());
    const bytes = readFileSync(resolve(`@expo-google-fonts/${face}/${fileName}_${weight}.ttf`));
    return opentype.parse(new Uint8Array(bytes).buffer);
  });
}

const load = (...faces) => loadFonts(import.meta.url, faces);

export const FONTS = {
  heavy: load(
    'be-vietnam-pro/800ExtraBold',
    'oswald/700Bold',
    'roboto-slab/800ExtraBold',
    'anton/400Regular',
    'tinos/700Bold',
    'arimo/700Bold',
  ),
  plain: load('be-vietnam-pro/600SemiBold', 'oswald/500Medium', 'tinos/700Bold', 'arimo/700Bold'),
  slanted: load('tinos/700Bold_Italic', 'be-vietnam-pro/500Medium_Italic', 'arimo/400Regular_Italic'),
};

const pathData = ({ commands }) =>
  commands
    .map(({ type, x1, y1, x2, y2, x, y }) => {
      const numbers = [x1, y1, x2, y2, x, y].filter((value) => value !== undefined);
      return type + numbers.map((value) => value.toFixed(1)).join(' ');
    })
    .join('');

/**
 * SVG for `words` centred on `x`, `y`, with capitals `height` tall. It is condensed to fit `width`,
 * or with `spread` has its letters spaced out to fill it.
 */
export function lettering(words, { font, x, y, height, width = Infinity, spread, fill, outline, turn = 0 }) {
  const size = (100 * font.unitsPerEm) / font.charToGlyph('H').getBoundingBox().y2;
  const glyphs = [...words].map((letter) => font.charToGlyph(letter));
  const advances = glyphs.map((glyph) => (glyph.advanceWidth * size) / font.unitsPerEm);
  const natural = advances.reduce((sum, advance) => sum + advance, 0);
  const room = (width * 100) / height;
  const gap = spread ? Math.max(0, room - natural) / (glyphs.length - 1) : 0;
  let pen = -(natural + gap * (glyphs.length - 1)) / 2;
  const outlines = glyphs.map((glyph, index) => {
    const data = pathData(glyph.getPath(pen, 50, size));
    pen += advances[index] + gap;
    return data;
  });
  const scale = `${(height / 100) * Math.min(1, room / natural)} ${height / 100}`;
  const path = (paint) => `<path d="${outlines.join('')}" ${paint}/>`;
  const halo = outline ? path(`stroke="${outline}" stroke-width="16" stroke-linejoin="round"`) : '';
  return `<g transform="translate(${x} ${y}) rotate(${turn}) scale(${scale})">${halo}${path(`fill="${fill}"`)}</g>`;
}
