import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { vietnamDate } from '../../../rules';
import { textsFor } from '../locales';
import { restore, startForeground } from '../services/lifecycle';

const ServicesContext = createContext(null);

/** Shows its children once settings and cached results are read, and keeps the services running meanwhile. */
export function ServicesProvider({ services, children }) {
  const [isRestored, setRestored] = useState(false);

  useEffect(() => {
    restore(services).then(() => setRestored(true));
  }, [services]);
  useEffect(() => (isRestored ? startForeground(services) : undefined), [services, isRestored]);

  const language = useStore(services.prefs.store, (prefs) => prefs.language);
  useEffect(() => services.device.declareLanguage(language), [services, language]);

  return (
    <ServicesContext.Provider value={services}>
      <QueryClientProvider client={services.feed.client}>{isRestored && children}</QueryClientProvider>
    </ServicesContext.Provider>
  );
}

export const useServices = () => useContext(ServicesContext);

/** The state of a service that has a `store`, such as `tickets`. */
export const useServiceState = (name, select) => useStore(useServices()[name].store, select);

export const usePref = (name) => useServiceState('prefs', (prefs) => prefs[name]);

export const useTexts = () => textsFor(usePref('language'));

/** The current minute, by the server's clock. */
export const useNow = () => useServiceState('clock', ({ minute }) => minute);

export const useToday = () => useServiceState('clock', ({ minute }) => vietnamDate(minute));
