import { CONFIDENT_READING, drawsOn, getStation, stationsOn } from '../../../rules/index.js';
import { NORTH } from '../interpret/issuers.js';
import { judgeDate } from './judgeDate.js';
import { judgeIssuer } from './judgeIssuer.js';
import { judgeNumber } from './judgeNumber.js';
import { judgeScene } from './judgeScene.js';
import { finding, NOT_FOUND } from './tally.js';

const HIGHEST_CONFIDENCE = 0.99;
const DOUBTED = 0.5;

/** Puts a proof of exactly 1 at the app's threshold. Rounded down, so that rounding never accepts. */
function confidenceOf(proof) {
  const surplus = (HIGHEST_CONFIDENCE - CONFIDENT_READING) * (1 - 1 / proof ** 2);
  return Math.floor(100 * (proof < 1 ? CONFIDENT_READING * proof : CONFIDENT_READING + surplus)) / 100;
}

function northernStation(issuer, date) {
  const [station] = date.value ? stationsOn('N', date.value) : [];
  return station ? finding(station.id, Math.min(issuer.proof, date.proof)) : NOT_FOUND;
}

/** The `reading` that the evidence supports, and whether reading more of the photo is pointless (`isFinal`). */
export function judge(evidence, today) {
  const issuer = judgeIssuer(evidence);
  const isNorthern = issuer.value === NORTH;
  const isDrawDay = (date) =>
    isNorthern ? stationsOn('N', date).length > 0 : !issuer.value || drawsOn(issuer.value, date);
  const drawDate = judgeDate(evidence, { isDrawDay, drawsDaily: isNorthern, today });
  const number = judgeNumber(evidence, isNorthern);
  const isMismatched = drawDate.value && !isDrawDay(drawDate.value);
  const stationId = isNorthern ? northernStation(issuer, drawDate) : issuer;

  const { isTable, isCrowded, isOneTicket } = judgeScene(evidence);
  const limit = isOneTicket ? Infinity : DOUBTED;
  const proofs = {
    number: Math.min(number.proof, limit),
    stationId: Math.min(stationId.proof, isMismatched ? DOUBTED : limit),
    drawDate: Math.min(drawDate.proof, limit),
  };
  const doubtful = Object.keys(proofs).filter((field) => proofs[field] < 1);
  const reading = {
    number: number.value,
    stationId: stationId.value,
    drawDate: drawDate.value,
    region: isNorthern ? 'N' : (getStation(stationId.value)?.region ?? null),
    confidence: confidenceOf(Math.min(...Object.values(proofs))),
    doubtful,
  };
  const isAllGuessed = [number, stationId, drawDate].every(({ value }) => value);
  const isHopeless = isTable || ((isCrowded || number.isCrowded) && isAllGuessed);
  return { reading, isFinal: doubtful.length === 0 || isHopeless };
}
