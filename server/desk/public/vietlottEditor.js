import { publishAfterReadBack } from './confirm.js';
import { element, hint, labelled, numberInput, table } from './dom.js';
import { grouped } from './format.js';

const amountInput = (ariaLabel) =>
  numberInput({
    ariaLabel,
    required: true,
    pattern: '\\s*(\\d+|\\d{1,3}([., ]\\d{3})+)\\s*',
    title: 'a whole number, such as 1250 or 1.250',
  });

const ballInput = (ariaLabel) =>
  numberInput({
    ariaLabel,
    required: true,
    pattern: '\\s*\\d\\d?\\s*',
    title: 'one or two digits',
  });

const valueOf = (input) => Number(input.value.replace(/\D/g, ''));
const twoDigits = (ball) => String(ball).padStart(2, '0');

const show = ({ drawNo, numbers, bonus, jackpot1, jackpot2, tiers }) =>
  table(
    [
      ['Draw', `No. ${drawNo}`],
      ['Numbers', numbers.map(twoDigits).join(' ')],
      bonus && ['Bonus', twoDigits(bonus)],
      [jackpot2 ? 'Pool 1' : 'Pool', `${grouped(jackpot1)} ₫`],
      jackpot2 && ['Pool 2', `${grouped(jackpot2)} ₫`],
      ...tiers.map(({ name, winners, amount }) => [name, `${grouped(winners)} × ${grouped(amount)} ₫`]),
    ].filter(Boolean),
  );

// Nothing here is published in part, so Enter goes to the next empty field while there is one.
function enterMovesOn(event) {
  const empty = [...event.currentTarget.querySelectorAll('input')].find((input) => !input.value);
  if (event.key !== 'Enter' || !empty || empty === event.target) return;
  event.preventDefault();
  empty.focus();
}

export function createVietlottEditor(currentDraw) {
  const { game, date, hasBonus, ballsDrawn, tiers, lastPublished } = currentDraw();
  const drawNo = numberInput({ required: true, pattern: '\\s*0*[1-9]\\d{0,5}\\s*', title: 'a whole number' });
  const balls = Array.from({ length: ballsDrawn }, (_, index) => ballInput(`Number ${index + 1}`));
  const bonus = ballInput('Bonus');
  const pools = Object.fromEntries(tiers.filter(({ pool }) => pool).map(({ pool }) => [pool, amountInput()]));
  const winners = tiers.map(({ name }) => amountInput(`${name} winners`));
  const pathOf = (number) => `/vietlott/${game}/${number}`;

  // Each input, with the value that the published draw gives it.
  function published() {
    const { result } = currentDraw();
    return [
      [drawNo, result?.drawNo],
      [bonus, result?.bonus],
      ...balls.map((input, index) => [input, result?.numbers[index]]),
      ...Object.entries(pools).map(([pool, input]) => [input, result?.[pool]]),
      ...winners.map((input, index) => [input, result?.tiers[index]?.winners]),
    ].map(([input, value]) => [input, String(value ?? '')]);
  }

  const take = () => ({
    drawNo: valueOf(drawNo),
    date,
    numbers: balls.map(valueOf),
    bonus: hasBonus ? valueOf(bonus) : null,
    ...Object.fromEntries(Object.entries(pools).map(([pool, input]) => [pool, valueOf(input)])),
    tiers: tiers.map(({ name, pool, amount }, index) => {
      const count = valueOf(winners[index]);
      return {
        name,
        winners: count,
        amount: amount ?? Math.floor(valueOf(pools[pool]) / Math.max(1, count)),
      };
    }),
  });

  async function publish(typed) {
    const draw = currentDraw();
    // As a correction, another number would overwrite that number's draw.
    if (draw.result && draw.result.drawNo !== typed.drawNo)
      throw new Error(
        `This is draw ${draw.result.drawNo}. To change its number, withdraw it and enter it again.`,
      );
    const ifTaken = `Draw ${typed.drawNo} is already published, and differs. Check the draw number.`;
    return publishAfterReadBack({ draw, content: show(typed), path: pathOf(typed.drawNo), typed, ifTaken });
  }

  function reset() {
    for (const [input, value] of published()) input.value = value;
  }

  return {
    node: element(
      'div',
      { onkeydown: enterMovesOn },
      labelled('Draw number', drawNo),
      lastPublished && hint(`The last one published is ${lastPublished}.`),
      element('h3', {}, 'Numbers'),
      element('div', { className: 'balls' }, balls),
      hasBonus && table([['Bonus', bonus]]),
      ...tiers.filter(({ pool }) => pool).map(({ name, pool }) => labelled(`${name}, in ₫`, pools[pool])),
      element('h3', {}, 'Winners'),
      table(tiers.map(({ name }, index) => [name, winners[index]])),
    ),
    path: () => pathOf(currentDraw().result.drawNo),
    reset,
    take,
    publish,
    show,
    hasHistory: () => currentDraw().result !== null,
    hasUnpublished: () => published().some(([input, value]) => input.value !== value),
  };
}
