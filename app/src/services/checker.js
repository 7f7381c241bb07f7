import pLimit from 'p-limit';
import { addDays, CLAIM_DAYS, getStation, HOUR_MS, isSettled } from '../../../rules';

const PARALLEL_REQUESTS = 4;

/** The distinct `{ region, date }` behind tickets or station draws, by a key of their own. */
function drawsOf(items) {
  const draws = new Map();
  for (const { stationId, drawDate, date = drawDate } of items) {
    const { region } = getStation(stationId);
    draws.set(region + date, { region, date });
  }
  return draws;
}

/**
 * Settles saved tickets and sends the notifications. It hears every reply that the feed gets, whoever asked,
 * so no screen can show a result that the tickets have not seen. `run` does the asking.
 */
export function createChecker({ feed, tickets, favourites, announcer, prefs, clock, report }) {
  const inTurn = pLimit(1);
  const limitRequests = pLimit(PARALLEL_REQUESTS);
  const inbox = [];
  let owesSettledCheck = false;

  const load = () => Promise.all([tickets.load(), favourites.load(), announcer.load(), prefs.load()]);
  const step = (action) => inTurn(action).catch(report);

  const syncReminders = () => step(() => load().then(announcer.syncReminders));

  async function takeReplies() {
    const replies = inbox.splice(0);
    if (replies.length === 0) return;
    await load();
    const changedIds = await tickets.applyReplies(replies);
    await announcer.announceTickets(changedIds);
    await announcer.announceStations(replies);
    if (changedIds.some((id) => tickets.get(id)?.remind)) await announcer.syncReminders();
  }

  feed.onResults((reply) => {
    inbox.push(reply);
    step(takeReplies);
  });

  const untoldStationDraws = () => favourites.awaitedDraws().filter((draw) => !announcer.isTold(draw));
  const ticketsThatAre = (wanted) => tickets.list().filter(({ status }) => status === wanted);

  function correctableTickets() {
    const oldest = addDays(clock.today(), 1 - CLAIM_DAYS);
    return tickets
      .list()
      .filter((ticket) => isSettled(ticket) && (ticket.sample || ticket.drawDate >= oldest));
  }

  const isSettledCheckDue = () =>
    owesSettledCheck || Math.abs(clock.now() - prefs.get().settledCheckedAt) >= HOUR_MS;

  async function run({ launch = false } = {}) {
    owesSettledCheck ||= launch;
    await load();

    // Failures are not errors here: the feed backs off and the poll asks again.
    const requests = new Map();
    const succeeds = (promise) =>
      promise.then(
        () => true,
        () => false,
      );
    async function ask(items) {
      const answers = [...drawsOf(items)].map(([key, { region, date }]) => {
        if (!requests.has(key)) requests.set(key, succeeds(limitRequests(() => feed.fetch(region, date))));
        return requests.get(key);
      });
      return (await Promise.all(answers)).every(Boolean);
    }

    // What else to ask for, and what to delete, depends on the date, which only the server is trusted with.
    async function askByDate() {
      const serverTime = await clock.sync().catch(() => null);
      if (!serverTime) return;
      const due = isSettledCheckDue();
      const [allSettledAnswered] = await Promise.all([
        ask(due ? correctableTickets() : []),
        ask(untoldStationDraws()),
      ]);
      if (!due) return;
      owesSettledCheck = !allSettledAnswered;
      await step(async () => {
        await tickets.deleteExpired(serverTime);
        await announcer.forgetOldEvents(serverTime);
        if (allSettledAnswered) await prefs.set('settledCheckedAt', serverTime);
      });
    }

    // First, and needing no network: the app may be closed a moment after a save.
    const reminding = syncReminders();
    await Promise.all([
      reminding,
      ask([...ticketsThatAre('pending'), ...ticketsThatAre('error')]),
      askByDate(),
    ]);
    await step(() => announcer.announceTickets(tickets.list().map(({ id }) => id)));
  }

  return {
    /** Checks everything that is waiting. Never rejects. `launch` also checks settled tickets again. */
    run: (options) => run(options).catch(report),
    isSettledCheckDue,
    syncReminders,

    /** The draws worth polling, most urgent first. */
    openDraws() {
      const newestFirst = (list) => list.sort((a, b) => (a.drawDate < b.drawDate ? 1 : -1));
      return drawsOf([
        ...untoldStationDraws(),
        ...newestFirst(ticketsThatAre('pending')),
        ...newestFirst(ticketsThatAre('error')),
      ]);
    },
  };
}
