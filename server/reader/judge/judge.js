import { CONFIDENT_READING, getStation, stationsOn, TICKET_FIELDS } from '../../../rules/index.js';
import { issuerDrawsOn, NORTH } from '../interpret/issuers.js';
import { judgeDate, provenDay } from './judgeDate.js';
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

/**
 * The `reading` that the evidence supports, and what it means for the search: the fields still `wanted`,
 * whether more reading is pointless (`isFinal`), or worth only the lines already detected (`isProvisional`).
 */
export function judge(evidence, today) {
  const issuer = judgeIssuer(evidence, provenDay(evidence));
  const isNorthern = issuer.value === NORTH;
  const isDrawDay = (date) => !issuer.value || issuerDrawsOn(issuer.value, date);
  const drawDate = judgeDate(evidence, { isDrawDay, drawsDaily: isNorthern, today });
  const number = judgeNumber(evidence, isNorthern);
  const isMismatched = drawDate.value && !isDrawDay(drawDate.value);
  const ownProofs = {
    number: number.proof,
    stationId: Math.min(issuer.proof, isMismatched ? DOUBTED : Infinity),
    drawDate: drawDate.proof,
  };
  const station = isNorthern ? northernStation(issuer, drawDate) : issuer;

  const { isTable, isCrowded, isOneTicket } = judgeScene(evidence);
  const proofs = { ...ownProofs, stationId: Math.min(ownProofs.stationId, station.proof) };
  const proofOf = (field) => Math.min(proofs[field], isOneTicket ? Infinity : DOUBTED);
  const reading = {
    number: number.value,
    stationId: station.value,
    drawDate: drawDate.value,
    region: isNorthern ? 'N' : (getStation(station.value)?.region ?? null),
    confidence: confidenceOf(Math.min(...TICKET_FIELDS.map(proofOf))),
    doubtful: TICKET_FIELDS.filter((field) => proofOf(field) < 1),
  };
  const isAccepted = reading.doubtful.length === 0;
  const isAllGuessed = TICKET_FIELDS.every((field) => reading[field]);
  return {
    reading,
    wanted: TICKET_FIELDS.filter((field) => ownProofs[field] < 1),
    isFinal: isTable || (isAccepted && !issuer.isUnlabelled && !drawDate.isUnlabelled),
    isProvisional: isAccepted || number.isCrowded || (isCrowded && isAllGuessed),
  };
}
