import { foldAccents } from '../../../rules/index.js';

const SYMBOLS = ['', ...'0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ -/.,:'];

/** For each symbol that a ticket needs, the recognizer's classes that stand for it in any case or accent. */
export function symbolClasses(characters) {
  const folded = characters.map((character) => foldAccents(character.normalize('NFKC')).toUpperCase());
  return SYMBOLS.map((symbol) => folded.flatMap((text, index) => (text === symbol ? [index] : [])));
}

/** The likeliest `text` in the recognizer's output, and the `certainty` of each of its characters. */
export function decodeLine({ data, dims: [, steps, classCount] }, classes) {
  let text = '';
  const certainty = [];
  let previous = 0;
  for (let step = 0; step < steps; step++) {
    const shares = classes.map((members) =>
      members.reduce((sum, index) => sum + data[step * classCount + index], 0),
    );
    const best = shares.indexOf(Math.max(...shares));
    if (best !== 0 && best !== previous) {
      text += SYMBOLS[best];
      certainty.push(shares[best]);
    } else if (best !== 0) {
      certainty.push(Math.max(certainty.pop(), shares[best]));
    }
    previous = best;
  }
  return { text, certainty };
}
