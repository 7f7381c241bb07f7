// The characters that the app can draw in each of its fonts.
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');
const GLYPHS = require('@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json');

const SOURCE = path.join(__dirname, '../src');

// ASCII, Latin-1, Vietnamese letters and their combining accents. The system's font draws anything else.
const TYPED = [
  [0x20, 0x7e],
  [0xa0, 0xff],
  [0x102, 0x103],
  [0x110, 0x111],
  [0x128, 0x129],
  [0x168, 0x169],
  [0x1a0, 0x1a1],
  [0x1af, 0x1b0],
  [0x300, 0x323],
  [0x1ea0, 0x1ef9],
].flatMap(([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, n) => String.fromCharCode(first + n)),
);

const source = readdirSync(SOURCE, { recursive: true })
  .filter((name) => name.endsWith('.js'))
  .map((name) => readFileSync(path.join(SOURCE, name), 'utf8'))
  .join('');

const icons = [...source.matchAll(/['"]([a-z-]+)(?=['"])/g)]
  .filter(([, name]) => Object.hasOwn(GLYPHS, name))
  .map(([, name]) => String.fromCodePoint(GLYPHS[name]));

module.exports = [...new Set([...TYPED, ...source, ...icons])].sort().join('');
