// The words of each notification.
import { formatDate, getStation, numbersOf } from '../../../rules';
import { links } from '../config/links';

const withSampleNote = (t, sample, text) => (sample ? `${t('sample.label')}. ${text}` : text);

const NUMBER_SLOT = '#NUMBER#';
const MOST_REMEMBERED = 500;
const remembered = new Map();

// Translating is the dearest part of checking many tickets, and those of one draw or verdict share their words.
function once(keyParts, translate) {
  const key = keyParts.join(' ');
  if (!remembered.has(key)) {
    if (remembered.size >= MOST_REMEMBERED) remembered.clear();
    remembered.set(key, translate());
  }
  return remembered.get(key);
}

const ticketTitle = ({ language, t, money, prizeNames }, { status, prizeAmount, hits, corrected }) =>
  once([language, status, prizeAmount, corrected, ...hits.map(({ tier }) => tier)], () => {
    const verdict =
      status === 'won'
        ? t('push.won', { amount: money(prizeAmount), prizes: prizeNames(hits) })
        : t('verdict.lost');
    return corrected ? t('push.correction', { verdict }) : verdict;
  });

const ticketBody = ({ language, t }, { number, stationId, drawDate }) =>
  once([language, stationId, drawDate], () =>
    t('push.ticketBody', {
      number: NUMBER_SLOT,
      station: getStation(stationId).name,
      date: formatDate(drawDate),
    }),
  ).replace(NUMBER_SLOT, number);

export function ticketMessage(texts, ticket) {
  return {
    title: ticketTitle(texts, ticket),
    body: withSampleNote(texts.t, ticket.sample, ticketBody(texts, ticket)),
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
