import { PRIZE_TABLES } from '../../rules/index.js';
import { splitNumbers } from './labels.js';

// ="0556" and '0556 are how a spreadsheet is told to keep zeros. 556.0 and 8.559 are numbers that lost them.
const KEPT_AS_TEXT = /^(?:="(.*)"|'(.*))$/;
const NUMERIC = /^(\d+)(?:\.0)?$/;
const WITH_THOUSANDS = /^([1-9]\d{0,2})[.,\s](\d{3})$/;

function readPrizeCell(text, digits) {
  // In a tier of three digits, "468,841" is two numbers.
  const numeric = NUMERIC.exec(text) ?? (digits > 3 && WITH_THOUSANDS.exec(text));
  if (numeric) return { numbers: [numeric.slice(1).join('')], wasNumeric: true };
  return { numbers: /[a-z]/i.test(text) ? [text] : splitNumbers(text.replace(KEPT_AS_TEXT, '$1$2')) };
}

/** A row's prize cells, each with its `numbers` and the `digits` that they should have (0 if unknown). */
export function readPrizeCells(textAt, columns, region) {
  return columns.map(({ tier, position }) => {
    const digits = PRIZE_TABLES[region]?.tiers.find((rule) => rule.tier === tier)?.digits ?? 0;
    return { tier, position, digits, ...readPrizeCell(textAt(position), digits) };
  });
}
