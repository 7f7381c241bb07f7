// A Metro asset plugin: exported fonts hold only the characters that the app uses.
const { createHash, randomUUID } = require('node:crypto');
const { mkdir, readFile, rename, writeFile } = require('node:fs/promises');
const path = require('node:path');
const subsetFont = require('subset-font');
const usedCharacters = require('./usedCharacters');

const CACHE = path.join(__dirname, '../node_modules/.cache/fonts');
// Accents, kerning and tabular digits; and the names that hold the licence.
const KEPT = { keepFeatures: ['ccmp', 'locl', 'mark', 'mkmk', 'kern', 'tnum'], preserveNameIds: [13, 14] };

module.exports = async function subsetFonts(asset) {
  if (asset.type !== 'ttf') return asset;
  const subset = await subsetFont(await readFile(asset.files[0]), usedCharacters, KEPT);
  const hash = createHash('md5').update(subset).digest('hex');
  const file = path.join(CACHE, `${hash}.ttf`);
  // Each platform's build writes the same file, and must not read another's half.
  const draft = path.join(CACHE, randomUUID());
  await mkdir(CACHE, { recursive: true });
  await writeFile(draft, subset);
  await rename(draft, file);
  return { ...asset, hash, files: [file] };
};
