// The build cuts its fonts down, so a character can go missing from them.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import opentype from 'opentype.js';
import { DEFAULT_WEB_DIR } from '../../server/routes/web.js';

const FILE_OF_FAMILY = {
  Inter500: /Inter_500/,
  Inter700: /Inter_700/,
  Inter800: /Inter_800/,
  ionicons: /Ionicons\./,
};

const files = readdirSync(DEFAULT_WEB_DIR, { recursive: true }).filter((name) => name.endsWith('.ttf'));
const fonts = Object.fromEntries(
  Object.entries(FILE_OF_FAMILY).map(([family, pattern]) => {
    const bytes = readFileSync(
      join(
        DEFAULT_WEB_DIR,
        files.find((name) => pattern.test(name)),
      ),
    );
    return [family, opentype.parse(new Uint8Array(bytes).buffer)];
  }),
);

/** Each character on the page that its own font cannot draw, as a finding. */
export async function missingCharacters(page) {
  const texts = await page
    .locator('div[dir="auto"], h1, h2')
    .evaluateAll((all) =>
      all.map((text) => [getComputedStyle(text).fontFamily.split(',')[0], text.textContent]),
    );
  return texts.flatMap(([family, text]) =>
    [...text]
      .filter((character) => !fonts[family].charToGlyphIndex(character))
      .map((character) => `${family} lacks U+${character.codePointAt(0).toString(16)} in "${text}"`),
  );
}
