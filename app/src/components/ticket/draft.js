// A ticket as it stands in the form. Pure.
import { digitsOf, getStation, isDate, stationsOn } from '../../../../rules';

export const EMPTY_DRAFT = { number: '', stationId: null, drawDate: null, region: 'S' };

/** The draft with `change` applied, and with region and station kept in step. */
export function changeDraft(draft, change) {
  const next = { ...draft, ...change };
  const station = getStation(next.stationId);
  if (station && 'stationId' in change) next.region = station.region;
  if (station?.region !== next.region) next.stationId = null;
  if (!isDate(next.drawDate)) next.drawDate = null;
  if (next.region === 'N' && next.drawDate) next.stationId = stationsOn('N', next.drawDate)[0]?.id ?? null;
  return { ...next, number: digitsOf(next.number) };
}

export const draftOf = ({ number = '', stationId = null, drawDate = null }) =>
  changeDraft(EMPTY_DRAFT, { number, stationId, drawDate });
