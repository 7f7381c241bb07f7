// The words of each notification.
import { formatDate, getStation, numbersOf } from '../../../rules';
import { links } from '../config/links';

const withSampleNote = (t, sample, text) => (sample ? `${t('sample.label')}. ${text}` : text);

export function ticketMessage({ t, money, prizeNames }, ticket) {
  const { id, number, stationId, drawDate, status, prizeAmount, hits, corrected, sample } = ticket;
  const verdict =
    status === 'won'
      ? t('push.won', { amount: money(prizeAmount), prizes: prizeNames(hits) })
      : t('verdict.lost');
  const body = t('push.ticketBody', {
    number,
    station: getStation(stationId).name,
    date: formatDate(drawDate),
  });
  return {
    title: corrected ? t('push.correction', { verdict }) : verdict,
    body: withSampleNote(t, sample, body),
    link: links.ticket(id),
  };
}

export function stationMessage({ t }, { stationId, date, prizes, sample }) {
  const body = t('push.stationBody', { number: numbersOf(prizes, 'DB')[0], date: formatDate(date) });
  return {
    title: t('push.stationTitle', { station: getStation(stationId).name }),
    body: withSampleNote(t, sample, body),
    link: links.draw(stationId, date),
  };
}
