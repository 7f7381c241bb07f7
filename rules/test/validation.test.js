import assert from 'node:assert/strict';
import { test } from 'node:test';
import { digitsOf, isFeedbackMessage, isTrustedReading, ticketProblems } from '../index.js';

const TODAY = '2026-03-11';
const TICKET = { number: '012345', stationId: 'can-tho', drawDate: TODAY };

const codes = (change) =>
  Object.values(ticketProblems({ ...TICKET, ...change }, TODAY)).map(({ code }) => code);

test('a ticket needs its region’s digits, a station, and a day on which that station has drawn', () => {
  assert.deepEqual(codes({}), []);
  assert.deepEqual(codes({ drawDate: '2001-03-14' }), []);
  assert.deepEqual(codes({ number: '12345' }), ['digitsRequired']);
  assert.deepEqual(codes({ stationId: 'bac-ninh', number: '12345' }), []);
  assert.deepEqual(codes({ stationId: 'bac-ninh' }), ['lastFiveDigits']);
  assert.deepEqual(codes({ stationId: null, drawDate: null }), ['stationRequired', 'dateRequired']);
  assert.deepEqual(codes({ drawDate: '2026-03-10' }), ['notADrawDay']);
  assert.deepEqual(codes({ drawDate: '2026-03-18' }), ['notDrawnYet']);
  assert.deepEqual(codes({ stationId: 'bac-ninh', number: '12345', drawDate: '2026-02-18' }), ['tetBreak']);
});

test('a reading is trusted only when confident, whole and valid', () => {
  const trusted = (change) =>
    isTrustedReading({ ...TICKET, confidence: 0.8, doubtful: [], ...change }, TODAY);
  assert.ok(trusted({}));
  for (const change of [
    { confidence: 0.79 },
    { confidence: undefined },
    { doubtful: ['number'] },
    { drawDate: null },
    { drawDate: '2026-03-18' },
  ]) {
    assert.ok(!trusted(change), JSON.stringify(change));
  }
});

test('pasted text keeps only its digits, leading zeros included', () => {
  assert.equal(digitsOf(' K 07-43.8０\n'), '074380');
});

test('feedback is 10 to 1,000 characters, padding aside', () => {
  const messages = [
    'a'.repeat(9),
    `${'a'.repeat(9)}   `,
    'a'.repeat(10),
    '😀'.repeat(1000),
    'a'.repeat(1001),
  ];
  assert.deepEqual(messages.map(isFeedbackMessage), [false, false, true, true, false]);
});
