import { foldAccents } from '../../../rules/index.js';

const SYMBOLS = ['', ...'0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ -/.,:'];

/** For each symbol that a ticket needs, the recognizer's classes that stand for it in any case or accent. */
export function symbolClasses(characters) {
  const folded = characters.map((character) => foldAccents(character.normalize('NFKC')).toUpperCase());
  return SYMBOLS.map((symbol) => folded.flatMap((text, index) => (text === symbol ? [index] : [])));
}

/**
 * The likeliest `text` in the recognizer's output, with a mark for each character: its `certainty`,
 * and its `place` along the line from -0.5 to 0.5.
 */
export function decodeLine({ data, dims: [, steps, classCount] }, classes) {
  let text = '';
  const marks = [];
  let previous = 0;
  for (let step = 0; step < steps; step++) {
    const shares = classes.map((members) =>
      members.reduce((sum, index) => sum + data[step * classCount + index], 0),
    );
    const best = shares.indexOf(Math.max(...shares));
    if (best !== 0 && best !== previous) {
      text += SYMBOLS[best];
      marks.push({ certainty: shares[best], place: (step + 0.5) / steps - 0.5 });
    } else if (best !== 0) {
      marks.at(-1).certainty = Math.max(marks.at(-1).certainty, shares[best]);
    }
    previous = best;
  }
  return { text, marks };
}
