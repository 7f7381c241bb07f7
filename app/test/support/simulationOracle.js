// What must be true of the phone, worked out from what was published and not by the app's own rules.
import { DAY_MS, formatDate, getStation, PRIZE_TABLES, vietnamInstant } from '../../../rules';

const KEPT_MS = 180 * DAY_MS;

const entryOf = (ticket) => ticket && `${ticket.number} ${ticket.stationId} ${ticket.drawDate}`;
const amountOf = ({ status, prizeAmount }) => ({ won: prizeAmount, lost: 0 })[status] ?? null;

/** The winnings, or null for no verdict. Simulated tickets have no nines, so none comes near the Special. */
function winnings({ number, stationId }, result) {
  if (result?.status !== 'complete') return null;
  let total = 0;
  for (const { tier, numbers } of result.prizes) {
    const { amount } = PRIZE_TABLES[getStation(stationId).region].tiers.find((row) => row.tier === tier);
    total += amount * numbers.filter((drawn) => number.endsWith(drawn)).length;
  }
  return total;
}

/** Watches every ticket write and notification of `device`, and lists what is wrong in `problems`. */
export function createOracle({ server, device, note }) {
  const problems = [];
  const published = new Map();
  const histories = new Map();
  const expected = new Map();
  const shownById = new Map();
  const stationIds = new Map();
  const demand = (holds, problem, subject) =>
    holds || problems.push(`${new Date().toISOString()} ${problem}: ${JSON.stringify(subject)}`);
  const stored = (id) => JSON.parse(device.storage.entries.get(`ticket:${id}`) ?? '{}').record;

  // An event is a verdict that differs from the ticket's last one, or the first after an edit.
  function onTicketWrite(ticket) {
    if (!histories.has(ticket.id)) histories.set(ticket.id, { events: [], told: 0 });
    const history = histories.get(ticket.id);
    if (history.entry !== entryOf(ticket)) {
      Object.assign(history, { entry: entryOf(ticket), amount: null, version: '' });
    }
    const version = ticket.resultUpdatedAt ?? '';
    demand(version >= history.version, 'went back to an older result', ticket);
    history.version = version;
    const amount = amountOf(ticket);
    const result = published.get(ticket.stationId + ticket.drawDate + version);
    demand(amount === winnings(ticket, result), 'wrong verdict', ticket);
    note(`ticket ${ticket.status}`);
    if (amount === null || amount === history.amount) return;
    if (history.amount !== null) note('verdict corrected');
    history.amount = amount;
    const { number, stationId, drawDate } = ticket;
    history.events.push({
      amount,
      names: `${number}, ${getStation(stationId).name}, ${formatDate(drawDate)}`,
    });
  }

  // Each new id must use up an event of its own, in order.
  function onTicketNotification(message) {
    const history = histories.get(message.link.split('/').at(-1));
    const says = ({ amount, names }) =>
      message.body.includes(names) &&
      message.title.includes(amount ? `won ${amount.toLocaleString('en-US')}\u00a0` : 'No prize');
    const place = history.events.findIndex((event, index) => index >= history.told && says(event));
    if (demand(place >= 0, 'notified with no event of its own', message) !== true) return;
    history.told = place + 1;
    history.isLastTold = says;
  }

  function onNotification(message) {
    const earlier = shownById.get(message.id);
    shownById.set(message.id, message);
    if (!message.link.startsWith('/tickets/')) {
      demand((stationIds.get(message.link) ?? message.id) === message.id, 'draw under two ids', message);
      stationIds.set(message.link, message.id);
      note('station notified');
    } else if (earlier) {
      demand(earlier.title + earlier.body === message.title + message.body, 'id reused', message);
      note('id repeated after a kill');
    } else onTicketNotification(message);
  }

  const { multiSet } = device.storage;
  device.storage.multiSet = (pairs) => {
    for (const [key, text] of pairs) if (key.startsWith('ticket:')) onTicketWrite(JSON.parse(text).record);
    return multiSet(pairs);
  };
  device.notifications.show = async (message) => onNotification(message);

  return {
    problems,
    expectedIds: () => [...expected.keys()],

    publish(stationId, date, prizes) {
      server.publish(stationId, date, prizes);
      const result = server.resultOf(stationId, date);
      published.set(stationId + date + result.updatedAt, result);
    },

    /** A change that the app confirmed must be stored. One cut short may be, or may have changed nothing. */
    userChanged(id, wanted, confirmed) {
      const found = entryOf(stored(id));
      const isUntouched = !confirmed && found === entryOf(expected.get(id));
      if (isUntouched) return;
      demand(found === entryOf(wanted), 'change lost', { id, wanted, found });
      if (wanted) expected.set(id, wanted);
      else expected.delete(id);
    },

    /** For when the app has just been online with nothing going wrong. */
    checkCaughtUp(tickets, followedDraws) {
      for (const [id, entry] of expected) {
        const ticket = tickets.find((other) => other.id === id);
        if (!ticket && Date.now() - vietnamInstant(entry.drawDate, '16:45') >= KEPT_MS) {
          note('ticket expired');
          expected.delete(id);
        } else demand(entryOf(ticket) === entryOf(entry), 'ticket lost', entry);
      }
      for (const ticket of tickets) {
        const amount = winnings(ticket, server.resultOf(ticket.stationId, ticket.drawDate));
        const { events, isLastTold } = histories.get(ticket.id);
        demand(expected.has(ticket.id), 'deleted ticket came back', ticket);
        demand(amountOf(ticket) === amount, 'verdict out of date', ticket);
        demand(amount === null || isLastTold?.(events.at(-1)), 'verdict never notified', ticket);
      }
      for (const { stationId, date } of followedDraws) {
        const isOut = server.resultOf(stationId, date).status === 'complete';
        const isTold = stationIds.has(`/draws?station=${stationId}&date=${date}`);
        demand(!isOut || isTold, 'draw never notified', { stationId, date });
      }
    },
  };
}
