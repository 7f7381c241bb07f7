import { call } from './api.js';
import { publishAfterReadBack } from './confirm.js';
import { actions, button, element, hint, labelled, numberInput, table } from './dom.js';
import { counted, tierName } from './format.js';

const JUST_PUBLISHED =
  'Someone has just published this draw with other numbers. Compare them, and try again.';

const numbersIn = ({ prizes }, tier) => prizes.find((prize) => prize.tier === tier)?.numbers ?? [];
const countOf = ({ prizes }) => prizes.flatMap(({ numbers }) => numbers).length;

const tierInputs = ({ tier, count, digits }) =>
  Array.from({ length: count }, (_, index) =>
    numberInput({
      ariaLabel: count > 1 ? `${tierName(tier)} number ${index + 1}` : tierName(tier),
      pattern: `\\s*\\d{${digits}}\\s*`,
      title: `${digits} digits, with any leading zeros`,
      placeholder: '·'.repeat(digits),
    }),
  );

/** A result as rows of heading and text, in the order of the draw. */
function rowsOf(draw, result) {
  const rows = draw.tiers.map(({ tier }) => [tierName(tier), numbersIn(result, tier).join(' ')]);
  return draw.region === 'N' ? [...rows, ['Codes', result.specialCodes?.join(' ') ?? '']] : rows;
}

// The Special is hidden, so that the operator types it from the source and not from the screen.
function readBack(draw, typed) {
  const isCorrection = draw.state === 'complete';
  const before = rowsOf(draw, draw.result);
  const rows = rowsOf(draw, typed).map(([heading, text], index) => {
    const was = before[index][1];
    const change =
      isCorrection && was !== text && element('span', { className: 'was' }, `was ${was || 'empty'}`);
    return [heading, [heading === 'Special' ? '••••' : text, change]];
  });
  const [special] = numbersIn(typed, 'DB');
  const again = numberInput({ required: true, autofocus: true, pattern: `\\s*${special}\\s*` });
  again.dataset.problem = 'This differs from the Special that you entered. Check both against the source.';
  return [
    table(rows),
    labelled('Type the Special again', again),
    hint(`Phones will ${isCorrection ? 'redo' : 'give'} their verdicts from these numbers.`),
  ];
}

export function createStationEditor(currentDraw, attempt) {
  const { tiers, region } = currentDraw();
  const { stationId, date } = currentDraw().result;
  const path = () => `/results/${stationId}/${date}`;
  const inputs = new Map(tiers.map((rule) => [rule.tier, tierInputs(rule)]));
  const allInputs = [...inputs.values()].flat();
  const codes = element('input', {
    autocomplete: 'off',
    pattern: '\\s*(\\d\\d?[A-Za-z]{2}[\\s,;\\-]*)*',
    title: 'codes such as 10CS 4CS',
  });
  const pasted = element('textarea', { rows: 6, placeholder: 'ĐB: 357120\n1: 04417\n3: 59651 - 85173' });

  const read = () => ({
    prizes: tiers.map(({ tier }) => ({
      tier,
      numbers: inputs
        .get(tier)
        .map((input) => input.value.trim())
        .filter(Boolean),
    })),
    specialCodes: codes.value.toUpperCase().match(/\w+/g) ?? [],
  });

  const fillTier = ({ tier, numbers }) =>
    inputs.get(tier).forEach((input, index) => (input.value = numbers[index] ?? ''));

  function reset() {
    const { result } = currentDraw();
    for (const { tier } of tiers) fillTier({ tier, numbers: numbersIn(result, tier) });
    codes.value = result.specialCodes?.join(' ') ?? '';
  }

  async function fillFromText() {
    const reading = await call('POST', '/desk/paste', { stationId, date, text: pasted.value });
    reading.prizes.filter(({ numbers }) => numbers.length > 0).forEach(fillTier);
    if (reading.specialCodes.length > 0) codes.value = reading.specialCodes.join(' ');
    const ignored = reading.ignored.length > 0 ? ` Left out: ${reading.ignored.join(' / ')}` : '';
    return `Filled in ${counted(countOf(reading), 'number')}, not yet published.${ignored}`;
  }

  // The Special waits for the read-back, since phones show it as soon as it is published.
  async function publishSoFar(typed) {
    const prizes = typed.prizes.filter(({ tier }) => tier !== 'DB');
    if (countOf({ prizes }) === 0) throw new Error('Type the numbers drawn so far, or paste them.');
    const result = await call('PUT', path(), { ...typed, prizes });
    const held = countOf(typed) > countOf(result) ? ' The Special waits until the rest is in.' : '';
    return { result, message: `Live: ${countOf(result)} of ${allInputs.length} numbers published.${held}` };
  }

  function take() {
    allInputs.find((input) => !input.value)?.focus();
    return read();
  }

  async function publish(typed) {
    const draw = currentDraw();
    if (countOf(typed) === allInputs.length)
      return publishAfterReadBack({
        draw,
        content: readBack(draw, typed),
        path: path(),
        typed,
        ifTaken: JUST_PUBLISHED,
      });
    if (draw.state === 'complete')
      throw new Error('A correction needs every number. To take the result down, withdraw it.');
    return publishSoFar(typed);
  }

  const summary = (result) => JSON.stringify(rowsOf(currentDraw(), result));

  return {
    node: [
      element(
        'details',
        {},
        element('summary', {}, 'Paste as text'),
        labelled('Pasted text', pasted),
        actions(button('Fill in', () => attempt(fillFromText))),
      ),
      table(tiers.map(({ tier }) => [tierName(tier), inputs.get(tier)])),
      region === 'N' && labelled('Series codes (optional)', codes),
    ],
    path,
    reset,
    take,
    publish,
    show: (result) => table(rowsOf(currentDraw(), result).filter(([, text]) => text)),
    hasHistory: () => currentDraw().result.updatedAt !== null,
    hasUnpublished: () => summary(read()) !== summary(currentDraw().result),
  };
}
