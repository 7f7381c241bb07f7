import { useIsFocused } from '@react-navigation/native';
import { onlineManager, useQuery } from '@tanstack/react-query';
import { useState, useSyncExternalStore } from 'react';
import { useServices } from './ServicesContext';

const onConnectivity = (listener) => onlineManager.subscribe(listener);

export const useIsOnline = () => useSyncExternalStore(onConnectivity, () => onlineManager.isOnline());

/**
 * A region's results for a date (or Vietlott's, for region `V`), polled while the screen is in view.
 * `trouble` is `offline`, `failed` or null. `isFresh` says that the server has answered since mounting.
 */
export function useReply(region, date, { enabled = true } = {}) {
  const { feed } = useServices();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const [heldAtMount] = useState(() => feed.held(region, date));
  const { data, refetch, isError, errorUpdateCount } = useQuery({
    ...feed.query(region, date),
    enabled: enabled && isFocused,
  });

  // A query with no data drops its error while it retries, which would flicker back to loading.
  const failure = isError || errorUpdateCount > 0 ? feed.lastFailure(region, date) : null;
  let trouble = null;
  if (!isOnline || failure?.kind === 'offline') trouble = 'offline';
  else if (failure) trouble = 'failed';

  return { reply: data, trouble, isFresh: data !== undefined && data !== heldAtMount, refresh: refetch };
}

/** One station's result for a date, as `useReply` gives it. */
export function useStationResult({ id, region }, date, options) {
  const state = useReply(region, date, options);
  return { ...state, result: state.reply?.records.find(({ stationId }) => stationId === id) };
}
