import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { useServices, useTexts } from './ServicesContext';

const SHOWN_MS = 8000;

const ToastContext = createContext(null);
const ShowToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => {
      setToast(null);
      toast.onExpire?.();
    }, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext.Provider value={setToast}>
      <ToastContext.Provider value={toast}>{children}</ToastContext.Provider>
    </ShowToastContext.Provider>
  );
}

export const useToast = () => useContext(ToastContext);

/** Gives a function that shows `{ text, action, onExpire }`, or hides the toast for null. */
export const useShowToast = () => useContext(ShowToastContext);

/** Gives a function that awaits a write and tells the user if it fails. It resolves to whether it worked. */
export function useWrite() {
  const { diagnostics } = useServices();
  const { t } = useTexts();
  const showToast = useShowToast();
  return useCallback(
    async (writing) => {
      try {
        await writing;
        return true;
      } catch (error) {
        diagnostics.report(error);
        showToast({ text: t('common.storageFailed') });
        return false;
      }
    },
    [diagnostics, showToast, t],
  );
}
