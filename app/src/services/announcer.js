import { addDays, isSettled, vietnamDate } from '../../../rules';
import { createCollection } from './collection';
import { stationMessage, ticketMessage } from './messages';

const STATION_EVENTS_KEPT_DAYS = 7;

const ticketEventId = ({ id, verdictCount }) => `ticket:${id}:${verdictCount}`;
const stationEventId = ({ stationId, date, sample }) =>
  `${sample ? 'sample' : 'station'}:${stationId}:${date}`;

/**
 * Tells the user of each event once. An event is shown under its stable id and only then written to the
 * ledger, so a crash in between repeats that id and adds nothing. Events that pass while notifications
 * are off are written down unshown, so that turning them on brings no flood.
 */
export function createAnnouncer({ storage, tickets, favourites, prefs, push, texts, report }) {
  const ledger = createCollection({ storage, name: 'notified', isValid: () => true });

  function ticketEvent(id) {
    const ticket = tickets.get(id);
    if (!ticket || !isSettled(ticket) || ticket.verdictCount === 0) return null;
    const message = () => ticketMessage(texts(), ticket);
    return { entry: { id: ticketEventId(ticket), ticketId: id }, wanted: prefs.get().notifyTickets, message };
  }

  function stationEvent(result) {
    const favourite = favourites.get(result.stationId);
    if (!favourite?.notify) return null;
    return {
      entry: { id: stationEventId(result), date: result.date },
      wanted: !(Date.parse(result.updatedAt) < favourite.notifySince),
      message: () => stationMessage(texts(), result),
    };
  }

  // Each event is looked up at its own turn, so that an edit or a delete made meanwhile wins.
  async function announce(subjects, eventOf) {
    const told = [];
    let allowed;
    function untold(subject) {
      const event = eventOf(subject);
      return event && !ledger.holds(event.entry.id) ? event : null;
    }
    for (const subject of subjects) {
      if (allowed === undefined && untold(subject)) allowed = await push.isAllowed();
      const event = untold(subject);
      if (!event) continue;
      try {
        if (allowed && event.wanted) {
          const { title, body, link } = event.message();
          await push.notify(title, body, { id: event.entry.id, link });
        }
        told.push(event.entry);
      } catch (error) {
        report(error);
      }
    }
    await ledger.put(told);
  }

  return {
    store: ledger.store,
    load: ledger.load,
    reload: ledger.reload,
    isTold: (draw) => ledger.holds(stationEventId(draw)),

    /** Wins go first, since a phone limits how many notifications an app may show. */
    announceTickets(ids) {
      const isWon = (id) => tickets.get(id)?.status === 'won';
      return announce([...ids.filter(isWon), ...ids.filter((id) => !isWon(id))], ticketEvent);
    },

    announceStations(replies) {
      const awaited = favourites.awaitedDraws();
      const isAwaited = (result) =>
        awaited.some(({ stationId, date }) => stationId === result.stationId && date === result.date);
      const news = replies.flatMap(({ records }) =>
        records.filter((result) => result.status === 'complete' && isAwaited(result)),
      );
      return announce(new Map(news.map((result) => [stationEventId(result), result])).values(), stationEvent);
    },

    /** Makes the alarms match the tickets that still want a reminder. */
    async syncReminders() {
      const waiting = prefs.get().notifyTickets
        ? tickets.list().filter(({ remind, status }) => remind && status === 'pending')
        : [];
      await push.cancelAllBut(waiting);
      const onePerDraw = new Map(waiting.map((ticket) => [ticket.stationId + ticket.drawDate, ticket]));
      for (const { stationId, drawDate } of onePerDraw.values()) await push.schedule(stationId, drawDate);
    },

    forgetOldEvents(serverTime) {
      const oldest = addDays(vietnamDate(serverTime), -STATION_EVENTS_KEPT_DAYS);
      const isOld = ({ ticketId, date }) => (ticketId ? !tickets.holds(ticketId) : date < oldest);
      return ledger.remove(
        ledger
          .list()
          .filter(isOld)
          .map(({ id }) => id),
      );
    },
  };
}
