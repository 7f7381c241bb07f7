import { useState } from 'react';
import { isSameTicket } from '../../../../rules';
import { useServices, useServiceState } from '../../contexts/ServicesContext';

/** Saves the ticket on screen. `status` is null, `saving`, `failed` or what `tickets.save` resolved to. */
export function useSaveTicket(ticket, options) {
  const { tickets, push, prefs, diagnostics } = useServices();
  const isStored = useServiceState('tickets', ({ list }) =>
    list.some((saved) => isSameTicket(saved, ticket)),
  );
  const [lastStatus, setStatus] = useState(null);

  async function save({ remind = false } = {}) {
    setStatus('saving');
    try {
      setStatus(await tickets.save(ticket, { ...options, remind }));
    } catch (error) {
      diagnostics.report(error);
      setStatus('failed');
      return false;
    }
    diagnostics.count('ticketSaved');
    if (!options.shownResult && prefs.get().notifyTickets) push.requestPermission().catch(diagnostics.report);
    return true;
  }

  // A ticket deleted on the other tab meanwhile is no longer "Saved".
  const status = isStored || lastStatus === 'saving' || lastStatus === 'failed' ? lastStatus : null;
  return { save, status, isStored };
}
