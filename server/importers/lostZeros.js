// A spreadsheet turns the cell 08559 into the number 8559. Zeros are put back only where that explains
// their absence, since anywhere else a short number is a slip and a zero would be invented.

// One Special in ten starts with 0, so this many short ones and no whole one is another game's file.
const SHORT_SPECIALS_DISBELIEVED = 4;

export const isShort = ({ wasNumeric, numbers, digits }) => wasNumeric && numbers[0].length < digits;

/**
 * Pads the short single-number cells of `rows` in place, unless the file shows that it kept its zeros.
 * Gives how many it `restored`, or else `whyNot`.
 */
export function restoreLostZeros(rows) {
  const keptZero = ({ numbers }) => numbers.length === 1 && /^0\d+$/.test(numbers[0]);
  const witness = rows.find(({ cells }) => cells.some(keptZero));
  if (witness)
    return { whyNot: `line ${witness.line} kept the zero of ${witness.cells.find(keptZero).numbers[0]}` };

  const cells = rows.flatMap((row) => row.cells);
  const specials = cells.filter(({ tier, digits, wasNumeric }) => tier === 'DB' && digits && wasNumeric);
  if (specials.length >= SHORT_SPECIALS_DISBELIEVED && specials.every(isShort))
    return { whyNot: 'every Special in the file is short' };

  const short = cells.filter(isShort);
  for (const cell of short) cell.numbers = [cell.numbers[0].padStart(cell.digits, '0')];
  return { restored: short.length };
}
