import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { vietnamInstant } from '../../rules/index.js';
import { draw, firstTiers, vietlottDraw, WEDNESDAY } from './support/draws.js';
import { stoppedClock, testStore } from './support/setup.js';

const CAN_THO = draw('can-tho');
const NORTH = draw('bac-ninh');
const POWER = vietlottDraw('POWER655');
const MEGA = vietlottDraw('MEGA645');
const ZEROS = CAN_THO.prizes.map(({ tier, numbers }) => ({
  tier,
  numbers: numbers.map((number) => '0'.repeat(number.length)),
}));

const withTiers = (changes) => draw('can-tho', WEDNESDAY, changes);
const verdicts = (outcomes) => outcomes.map(({ change, code }) => code ?? change);

describe('a result is refused for', () => {
  const CASES = [
    ['an unknown station', { ...CAN_THO, stationId: 'can-gio' }, /unknown stationId "can-gio"/],
    ['a date that does not exist', { ...CAN_THO, date: '2026-02-30' }, /not a YYYY-MM-DD date/],
    ['a day on which the station does not draw', { ...CAN_THO, date: '2026-03-10' }, /draws on Wednesday/],
    ['Tet in the North', { ...NORTH, date: '2026-02-18' }, /Tet/],
    ['a future draw', { ...CAN_THO, date: '2026-03-18' }, /has not drawn yet/],
    ['a tier of another region', { ...NORTH, prizes: CAN_THO.prizes }, /"G8" is not a tier/],
    ['a repeated tier', { ...CAN_THO, prizes: [...CAN_THO.prizes, CAN_THO.prizes[0]] }, /G8 is listed twice/],
    ['too many numbers', withTiers({ G8: ['11', '22'] }), /G8 has 2 numbers/],
    ['a short number', withTiers({ DB: ['35712'] }), /must be 6 digits/],
    ['a number that is not a string', withTiers({ G8: [56] }), /must be a string/],
    ['nothing but zeros', { ...CAN_THO, prizes: ZEROS }, /every number is zero/],
    ['no numbers', firstTiers(CAN_THO, 0), /no numbers/],
    ['claiming to be complete', { ...firstTiers(CAN_THO, 8), status: 'complete' }, /DB is missing/],
    ['claiming to be pending', { ...CAN_THO, status: 'pending' }, /cannot have numbers/],
    ['series codes in the South', { ...CAN_THO, specialCodes: ['10CS'] }, /only Northern/],
    ['a malformed series code', { ...NORTH, specialCodes: ['CS10'] }, /must look like 10CS/],
    ['being a sample', { ...CAN_THO, sample: true }, /never stored/],
  ];
  for (const [name, submission, reason] of CASES) {
    test(name, async (t) => {
      const store = await testStore(t);
      const [outcome] = await store.publishResults([submission], { correction: true });
      assert.match(outcome.reason, reason);
      assert.equal(await store.isEmpty(), true);
    });
  }
});

test("a draw opens at its own region's start, to the millisecond", async (t) => {
  const clock = stoppedClock(vietnamInstant(WEDNESDAY, '16:15') - 1);
  const store = await testStore(t, { clock });
  const both = [CAN_THO, draw('da-nang')];
  assert.deepEqual(verdicts(await store.publishResults(both)), ['invalid', 'invalid']);
  clock.instant += 1;
  assert.deepEqual(verdicts(await store.publishResults(both)), ['added', 'invalid']);
});

test('a partial result never replaces a complete one, even as a correction', async (t) => {
  const store = await testStore(t);
  await store.publishResults([CAN_THO]);
  assert.deepEqual(verdicts(await store.publishResults([firstTiers(CAN_THO, 8)], { correction: true })), [
    'partial',
  ]);
  assert.equal((await store.getResult('can-tho', WEDNESDAY)).status, 'complete');
});

test("another order of a tier's numbers is the same draw, and no disguise for a copy", async (t) => {
  const store = await testStore(t);
  await store.publishResults([CAN_THO]);
  const prizes = CAN_THO.prizes
    .map(({ tier, numbers }) => ({ tier, numbers: numbers.toReversed() }))
    .reverse();
  const outcomes = await store.publishResults([
    { ...CAN_THO, prizes },
    { ...CAN_THO, stationId: 'da-nang', prizes },
  ]);
  assert.deepEqual(verdicts(outcomes), ['unchanged', 'copy']);
});

test('series codes stay when left out, and change only as a correction', async (t) => {
  const store = await testStore(t);
  const codes = async () => (await store.getResult('bac-ninh', WEDNESDAY)).specialCodes;
  await store.publishResults([{ ...firstTiers(NORTH, 2), specialCodes: ['10CS', '4CS'] }]);
  await store.publishResults([NORTH]);
  assert.deepEqual(await codes(), ['10CS', '4CS']);
  const cleared = [{ ...NORTH, specialCodes: [] }];
  assert.deepEqual(verdicts(await store.publishResults(cleared)), ['needs-correction']);
  await store.publishResults(cleared, { correction: true });
  assert.equal(await codes(), undefined);
});

describe('in one batch', () => {
  test('a repeated draw counts once, and a contradicted one not at all', async (t) => {
    const store = await testStore(t);
    const batch = [NORTH, CAN_THO, NORTH, withTiers({ G8: ['00'] })];
    const outcomes = await store.publishResults(batch, { correction: true });
    assert.deepEqual(verdicts(outcomes), ['added', 'contradiction', 'unchanged', 'contradiction']);
  });

  test('the earliest of two equal draws passes, and neither does on the same day', async (t) => {
    const store = await testStore(t);
    const earlier = draw('ben-tre', '2026-03-10');
    const batch = [
      { ...draw('dong-nai'), prizes: earlier.prizes },
      earlier,
      CAN_THO,
      { ...CAN_THO, stationId: 'soc-trang' },
    ];
    assert.deepEqual(verdicts(await store.publishResults(batch)), ['copy', 'added', 'copy', 'copy']);
  });

  test('numbers are not freed by a correction that is itself refused', async (t) => {
    const store = await testStore(t);
    const [dongNai, socTrang] = [draw('dong-nai'), draw('soc-trang')];
    await store.publishResults([CAN_THO, dongNai]);
    const batch = [
      { ...socTrang, prizes: CAN_THO.prizes },
      { ...CAN_THO, prizes: dongNai.prizes },
    ];
    assert.deepEqual(verdicts(await store.publishResults(batch, { correction: true })), ['copy', 'copy']);
  });
});

test('loading an old file does not bring withdrawn numbers back', async (t) => {
  const store = await testStore(t);
  await store.publishResults([CAN_THO]);
  await store.withdrawResult('can-tho', WEDNESDAY);
  assert.deepEqual(verdicts(await store.publishResults([CAN_THO], { fromFile: true })), ['needs-correction']);
  assert.deepEqual(verdicts(await store.publishResults([withTiers({ G8: ['00'] })], { fromFile: true })), [
    'added',
  ]);
});

test('nor does it once the draw was corrected first, or is being typed again', async (t) => {
  const store = await testStore(t);
  const corrected = withTiers({ G8: ['00'] });
  await store.publishResults([CAN_THO]);
  await store.publishResults([corrected], { correction: true });
  await store.withdrawResult('can-tho', WEDNESDAY);
  await store.publishResults([firstTiers(withTiers({ G8: ['11'] }), 2)]);
  for (const old of [CAN_THO, corrected])
    assert.deepEqual(verdicts(await store.publishResults([old], { fromFile: true })), ['needs-correction']);
  assert.deepEqual(verdicts(await store.publishResults([CAN_THO])), ['updated']);
});

test('a withdrawn Vietlott draw comes back from a file only as a correction', async (t) => {
  const store = await testStore(t);
  await store.publishVietlott([MEGA]);
  await store.withdrawVietlott(MEGA.game, MEGA.drawNo);
  const load = async (options) =>
    verdicts(await store.publishVietlott([MEGA], { fromFile: true, ...options }));
  assert.deepEqual(await load(), ['needs-correction']);
  assert.deepEqual(await load({ correction: true }), ['added']);
  assert.deepEqual(await load(), ['unchanged']);
});

describe('a Vietlott draw is refused for', () => {
  const CASES = [
    ['an unknown game', { ...MEGA, game: 'constructor' }, /unknown game/],
    ['a draw number that is not whole', { ...MEGA, drawNo: 1.5 }, /drawNo 1.5/],
    ['a day on which the game does not draw', { ...POWER, date: WEDNESDAY }, /does not draw on Wednesday/],
    ['a future draw', { ...MEGA, date: '2026-03-13' }, /has not drawn yet/],
    ['five numbers', { ...MEGA, numbers: [1, 2, 3, 4, 5] }, /6 whole numbers/],
    ['a number out of range', { ...MEGA, numbers: [1, 2, 3, 4, 5, 46] }, /from 1 to 45/],
    ['a repeated number', { ...MEGA, numbers: [1, 2, 3, 4, 5, 5] }, /twice/],
    ['a bonus in Mega', { ...MEGA, bonus: 7 }, /no bonus/],
    ['a bonus among the six', { ...POWER, bonus: POWER.numbers[0] }, /another number/],
    ['a missing second jackpot', { ...POWER, jackpot2: null }, /jackpot2/],
    [
      'negative winners',
      { ...MEGA, tiers: [{ name: 'Jackpot', winners: -1, amount: 1 }] },
      /"Jackpot".*winners/,
    ],
    ['being a sample', { ...MEGA, sample: true }, /never stored/],
  ];
  for (const [name, submission, reason] of CASES) {
    test(name, async (t) => {
      const store = await testStore(t);
      assert.match((await store.publishVietlott([submission]))[0].reason, reason);
      assert.equal(await store.isEmpty(), true);
    });
  }

  test('a day or numbers that another draw has, or an unmarked change', async (t) => {
    const store = await testStore(t);
    await store.publishVietlott([MEGA]);
    const outcomes = await store.publishVietlott([
      { ...MEGA, drawNo: 7, numbers: [1, 2, 3, 4, 5, 6] },
      { ...MEGA, drawNo: 8, date: '2026-03-08' },
      { ...MEGA, jackpot1: MEGA.jackpot1 + 1 },
    ]);
    assert.deepEqual(verdicts(outcomes), ['date-taken', 'copy', 'needs-correction']);
  });
});
