import { useCallback } from 'react';
import { useServices, useTexts } from './ServicesContext';
import { useShowToast, useWrite } from './ToastContext';

/** Gives a function that deletes a ticket and offers Undo. It resolves to whether the ticket went. */
export function useDeleteTicket() {
  const { tickets, diagnostics } = useServices();
  const { t } = useTexts();
  const showToast = useShowToast();
  const write = useWrite();

  return useCallback(
    async ({ id, number }) => {
      if (!(await write(tickets.remove(id)))) return false;
      showToast({
        text: t('tickets.deleted', { number }),
        action: { label: t('tickets.undo'), onPress: () => write(tickets.undoRemove()) },
        onExpire: () => tickets.forgetRemoved().catch(diagnostics.report),
      });
      return true;
    },
    [diagnostics, showToast, t, tickets, write],
  );
}
