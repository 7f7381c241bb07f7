import pLimit from 'p-limit';
import { isFeedbackMessage } from '../../../rules';
import { createCollection } from './collection';

const SENT_KEPT = 20;

const isFeedback = ({ message, state }) =>
  typeof message === 'string' && ['queued', 'sent', 'failed'].includes(state);

// The server has read the message and will never take it. Anything else may pass, so it stays queued.
const isFinalRefusal = ({ status }) => [400, 413, 422].includes(status);

/** The "Send to us" outbox. A message is stored before it is sent, and the server ignores a repeated id. */
export function createFeedback({ storage, api, prefs, clock, newId, report }) {
  const outbox = createCollection({ storage, name: 'feedback', isValid: isFeedback });
  const inTurn = pLimit(1);
  const timestamp = () => new Date(clock.now()).toISOString();
  const inState = (wanted) => outbox.list().filter(({ state }) => state === wanted);

  async function sendQueued() {
    await outbox.load();
    for (const feedback of inState('queued')) {
      const { id, stationId, date, message, installId } = feedback;
      const error = await api
        .sendFeedback({ id, stationId, date, message, installId })
        .catch((failure) => failure);
      if (error && !isFinalRefusal(error)) break;
      await outbox.put([
        { ...feedback, ...(error ? { state: 'failed' } : { state: 'sent', sentAt: timestamp() }) },
      ]);
    }
    const newestFirst = inState('sent').sort((a, b) => (a.sentAt < b.sentAt ? 1 : -1));
    await outbox.remove(newestFirst.slice(SENT_KEPT).map(({ id }) => id));
  }

  const flush = () => inTurn(sendQueued).catch(report);

  return {
    store: outbox.store,
    flush,

    /** Resolves once the message is safely queued; `store` then shows what becomes of it. */
    async submit({ stationId, date, message }) {
      if (!isFeedbackMessage(message)) throw new RangeError('Message too short or too long');
      const installId = await prefs.installId();
      const record = { id: newId(), stationId, date, message: message.trim(), installId };
      await outbox.put([{ ...record, createdAt: timestamp(), sentAt: null, state: 'queued' }]);
      flush();
    },

    async retry(id) {
      await outbox.update([id], (feedback) => ({ ...feedback, state: 'queued' }));
      flush();
    },
  };
}
