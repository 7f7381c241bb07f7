// The words of each notification.
import { formatDate, getStation, numbersOf } from '../../../rules';
import { links } from '../config/links';

const withSampleNote = (t, sample, text) => (sample ? `${t('sample.label')}. ${text}` : text);

export function ticketMessage({ t, money, prizeNames }, ticket) {
  const verdict =
    ticket.status === 'won'
      ? t('push.won', { amount: money(ticket.prizeAmount), prizes: prizeNames(ticket.hits) })
      : t('verdict.lost');
  const body = t('push.ticketBody', {
    number: ticket.number,
    station: getStation(ticket.stationId).name,
    date: formatDate(ticket.drawDate),
  });
  return {
    title: ticket.corrected ? t('push.correction', { verdict }) : verdict,
    body: withSampleNote(t, ticket.sample, body),
    link: links.ticket(ticket.id),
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
