import { isChange } from '../gate/refusal.js';
import { decideVietlott, draftVietlott, vietlottKey } from '../gate/vietlott.js';
import { earlierVersions, earlierVersionsOfAll, keepEarlierVersions } from './history.js';
import { inChunks, recordsOf, upsert } from './queries.js';

const allDraws = (db) => recordsOf(db.selectFrom('vietlott_draws').orderBy('game').orderBy('draw_no'));

const toRow = ({ result }) => ({
  game: result.game,
  draw_no: result.drawNo,
  date: result.date,
  record: JSON.stringify(result),
});

export function vietlottStore(db, changeDraws) {
  const publishVietlott = (submissions, { correction = false, fromFile = false } = {}) =>
    changeDraws(async (transaction, turn) => {
      const entries = submissions.map((submission) => draftVietlott(submission, turn.now));
      const keys = entries.flatMap(({ key }) => key ?? []);
      const barred = fromFile && !correction ? await earlierVersionsOfAll(transaction, keys) : [];
      const outcomes = decideVietlott(entries, await allDraws(transaction), { correction, barred });
      for (const changes of inChunks(outcomes.filter(isChange))) {
        await upsert(transaction, 'vietlott_draws', ['game', 'draw_no'], changes.map(toRow));
        await keepEarlierVersions(transaction, changes, vietlottKey, turn);
      }
      return outcomes;
    });

  /** The outcome of withdrawing a draw, or null if there is none. */
  const withdrawVietlott = (game, drawNo) =>
    changeDraws(async (transaction, turn) => {
      const isTheDraw = (row) => row.and({ game, draw_no: drawNo });
      const [previous] = await recordsOf(transaction.selectFrom('vietlott_draws').where(isTheDraw));
      if (!previous) return null;
      const outcome = { change: 'withdrawn', previous };
      await transaction.deleteFrom('vietlott_draws').where(isTheDraw).execute();
      await keepEarlierVersions(transaction, [outcome], vietlottKey, turn);
      return outcome;
    });

  async function latestVietlott(game, date) {
    const upToDate = db.selectFrom('vietlott_draws').where('game', '=', game).where('date', '<=', date);
    return (await recordsOf(upToDate.orderBy('date', 'desc').limit(1)))[0] ?? null;
  }

  return {
    publishVietlott,
    withdrawVietlott,
    latestVietlott,
    allVietlott: () => allDraws(db),
    vietlottHistory: (game, drawNo) => earlierVersions(db, vietlottKey({ game, drawNo })),
  };
}
