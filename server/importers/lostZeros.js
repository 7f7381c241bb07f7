// A spreadsheet turns the cell 08559 into the number 8559. Zeros are put back only where that explains
// their absence, since anywhere else a short number is a slip and a zero would be invented.

// One Special in ten starts with 0, so this many short ones and no whole one is another game's file.
const SHORT_SPECIALS_DISBELIEVED = 4;
// Past this many, a list of the restored numbers would not be read.
const RESTORED_LISTED = 8;

export const isShort = ({ wasNumeric, numbers, digits }) => wasNumeric && numbers[0].length < digits;

const keptZero = ({ numbers }) => numbers.length === 1 && /^0\d+$/.test(numbers[0]);

function whyNotInFile(rows) {
  const witness = rows.find(({ cells }) => cells.some(keptZero));
  if (witness) return `line ${witness.line} kept the zero of ${witness.cells.find(keptZero).numbers[0]}`;
  const specials = rows
    .flatMap(({ cells }) => cells)
    .filter(({ tier, digits, wasNumeric }) => tier === 'DB' && digits && wasNumeric);
  return specials.length >= SHORT_SPECIALS_DISBELIEVED && specials.every(isShort)
    ? 'every Special in the file is short'
    : null;
}

// A formula shows an empty cell as 0. A draw does have the odd 00 or 000, but not two long ones or a Special.
function whyNotInRow({ cells }) {
  const zeros = cells.filter((cell) => isShort(cell) && cell.digits > 2 && cell.numbers[0] === '0');
  return zeros.length > 1 || zeros.some(({ tier }) => tier === 'DB')
    ? '0 looks like a blank in this row'
    : null;
}

/** A row with its short cells padded and listed as `restored`, or else with the `problem` that prevents it. */
function restoreRow(row, whyNot) {
  const short = row.cells.filter(isShort);
  if (short.length === 0) return row;
  const reason = whyNot ?? whyNotInRow(row);
  if (reason) {
    const [{ tier, numbers, digits }] = short;
    return {
      ...row,
      problem: `${tier} number "${numbers[0]}" must be ${digits} digits; no zero is added, as ${reason}`,
    };
  }
  const padded = (cell) => cell.numbers[0].padStart(cell.digits, '0');
  return {
    ...row,
    cells: row.cells.map((cell) => (isShort(cell) ? { ...cell, numbers: [padded(cell)] } : cell)),
    restored: short.map((cell) => `${cell.tier} ${padded(cell)} on line ${row.line}`),
  };
}

export function restoreLostZeros(rows) {
  const whyNot = whyNotInFile(rows);
  return rows.map((row) => restoreRow(row, whyNot));
}

/** A short file gives little evidence that a zero was lost and not another digit, so its numbers are named. */
export function describeRestored(restored) {
  if (restored.length === 0) return null;
  const count = `leading zeros restored in ${restored.length} ${restored.length === 1 ? 'cell' : 'cells'}`;
  return restored.length > RESTORED_LISTED ? count : `${count}; check ${restored.join(', ')}`;
}
