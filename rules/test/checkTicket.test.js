import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { checkTicket, numbersOf } from '../index.js';
import { completeResult, digits, resultOf, SEEDED } from './arbitraries.js';

const SOUTH = {
  G8: '56',
  G7: '007',
  G6: '1111 2222 2222',
  G5: '3333',
  G4: '40001 40002 40003 40004 40005 40006 00007',
  G3: '50001 50002',
  G2: '60001',
  G1: '70001',
  DB: '098756',
};
const NORTH = {
  G7: '11 22 33 44',
  G6: '100 200 300',
  G5: '1001 1002 1003 1004 1005 1006',
  G4: '2001 2002 2003 2004',
  G3: '30001 30002 30003 30004 30005 30006',
  G2: '40001 40002',
  G1: '50001',
  DB: '09876',
};

function assertWins(result, cases) {
  for (const [number, tiers, total] of cases) {
    const verdict = checkTicket({ number }, result);
    assert.deepEqual([verdict.hits.map(({ tier }) => tier).join(' '), verdict.total], [tiers, total], number);
  }
}

function tally(result, length) {
  const counts = { total: 0 };
  for (let number = 0; number < 10 ** length; number++) {
    const { hits, total } = checkTicket({ number: String(number).padStart(length, '0') }, result);
    counts.total += total;
    for (const { tier } of hits) counts[tier] = (counts[tier] ?? 0) + 1;
  }
  return counts;
}

for (const stationId of ['can-tho', 'hue']) {
  test(`every six-digit prize pays its amount, stacked, in ${stationId}`, () => {
    assertWins(resultOf(stationId, SOUTH), [
      ['123456', 'G8', 100_000],
      ['123007', 'G7', 200_000],
      ['991111', 'G6', 400_000],
      ['992222', 'G6 G6', 800_000],
      ['993333', 'G5', 1_000_000],
      ['900007', 'G4 G7', 3_200_000],
      ['950002', 'G3', 10_000_000],
      ['960001', 'G2', 15_000_000],
      ['970001', 'G1', 30_000_000],
      ['098756', 'DB G8', 2_000_100_000],
      ['198756', 'EXTRA G8', 50_100_000],
      ['098750', 'CONSOLATION', 6_000_000],
      ['008756', 'CONSOLATION G8', 6_100_000],
      ['198750', '', 0],
      ['098700', '', 0],
      ['560000', '', 0],
    ]);
  });
}

test('every Northern prize pays its amount', () => {
  assertWins(resultOf('ha-noi', NORTH), [
    ['99944', 'G7', 40_000],
    ['99300', 'G6', 100_000],
    ['91006', 'G5', 200_000],
    ['92004', 'G4', 400_000],
    ['30006', 'G3', 1_000_000],
    ['40002', 'G2', 5_000_000],
    ['50001', 'G1', 10_000_000],
    ['55576', 'CONSOLATION', 40_000],
    ['09876', 'DB CONSOLATION', 25_040_000],
    ['09870', '', 0],
  ]);
  assert.equal(checkTicket({ number: '09876' }, resultOf('ha-noi', NORTH)).hits[0].upTo, 500_000_000);
});

test('a hit names the digits that matched', () => {
  const matched = (number) => checkTicket({ number }, resultOf('can-tho', SOUTH)).hits[0].matched;
  assert.deepEqual(matched('123456'), [4, 5]);
  assert.deepEqual(matched('098056'), [0, 1, 2, 4, 5]);
});

test('the million numbers of a Southern draw pay exactly five billion', () => {
  for (const result of [
    resultOf('can-tho', SOUTH),
    ...fc.sample(completeResult('S'), { ...SEEDED, numRuns: 1 }),
  ]) {
    const { DB, EXTRA, CONSOLATION, total } = tally(result, 6);
    assert.deepEqual(
      { DB, EXTRA, CONSOLATION, total },
      { DB: 1, EXTRA: 9, CONSOLATION: 45, total: 5_000_000_000 },
    );
  }
});

test('one Northern ticket in a hundred takes the consolation', () => {
  const { DB, CONSOLATION, G7 } = tally(resultOf('ha-noi', NORTH), 5);
  assert.deepEqual({ DB, CONSOLATION, G7 }, { DB: 1, CONSOLATION: 1000, G7: 4000 });
});

for (const [region, length] of Object.entries({ S: 6, C: 6, N: 5 })) {
  test(`a ticket that ends in any drawn number wins that tier in region ${region}`, () => {
    const property = fc.property(completeResult(region), digits(length), (result, filler) => {
      for (const { tier, numbers } of result.prizes) {
        for (const drawn of numbers) {
          const { hits, total } = checkTicket({ number: (filler + drawn).slice(-length) }, result);
          assert.ok(hits.some((hit) => hit.tier === tier && hit.drawn === drawn));
          assert.equal(
            total,
            hits.reduce((sum, { amount }) => sum + amount, 0),
          );
          assert.equal(hits[0].amount, Math.max(...hits.map(({ amount }) => amount)));
        }
      }
    });
    fc.assert(property, SEEDED);
  });

  test(`a result with any number missing gives no verdict in region ${region}`, () => {
    const property = fc.property(completeResult(region), digits(length), fc.nat(), (result, number, pick) => {
      const { tier } = result.prizes[pick % result.prizes.length];
      const prizes = result.prizes.map((prize) =>
        prize.tier === tier ? { tier, numbers: numbersOf(result.prizes, tier).slice(1) } : prize,
      );
      assert.equal(checkTicket({ number }, { ...result, prizes, status: 'complete' }), null);
    });
    fc.assert(property, SEEDED);
  });
}

test('nothing malformed can pass for "No prize"', () => {
  const result = resultOf('can-tho', SOUTH);
  assert.equal(checkTicket({ number: '123456' }, { ...result, status: 'live' }), null);
  assert.equal(checkTicket({ number: '123456' }, resultOf('can-tho', { ...SOUTH, G7: '7' })), null);
  for (const number of ['12345', '1234567', '12345a', 123456, undefined]) {
    assert.throws(() => checkTicket({ number }, result), /6 digits required/);
  }
});
