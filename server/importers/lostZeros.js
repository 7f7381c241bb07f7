// A spreadsheet turns the cell 08559 into the number 8559. Zeros are put back only where that explains
// their absence, since anywhere else a short number is a slip and a zero would be invented.
import { PRIZE_TABLES } from '../../rules/index.js';

// One Special in ten starts with 0, so this many short ones and no whole one is another game's file.
const SHORT_SPECIALS_DISBELIEVED = 4;

const digitsIn = (region, tier) => PRIZE_TABLES[region].tiers.find((rule) => rule.tier === tier)?.digits ?? 0;

const isShort = ({ region, tier, numbers }) => numbers[0].length < digitsIn(region, tier);

/**
 * Pads the short single-number cells of `rows` in place, unless the file shows that it kept its zeros.
 * Gives the cells that it `restored`, or else `whyNot`.
 */
export function restoreLostZeros(rows) {
  const singles = rows.flatMap(({ line, region, cells }) =>
    cells
      .filter(({ numbers }) => numbers.length === 1 && /^\d+$/.test(numbers[0]))
      .map((cell) => ({ ...cell, line, region })),
  );
  const kept = singles.find(({ numbers }) => /^0\d/.test(numbers[0]));
  if (kept) return { restored: [], whyNot: `line ${kept.line} kept the zero of ${kept.numbers[0]}` };

  const placed = singles.filter(({ region }) => region);
  const specials = placed.filter(({ tier }) => tier === 'DB');
  if (specials.length >= SHORT_SPECIALS_DISBELIEVED && specials.every(isShort))
    return { restored: [], whyNot: 'every Special in the file is short' };

  const restored = placed.filter((cell) => cell.wasNumeric && isShort(cell));
  for (const { region, tier, numbers } of restored)
    numbers[0] = numbers[0].padStart(digitsIn(region, tier), '0');
  return { restored };
}
