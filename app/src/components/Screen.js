import { useEffect, useState } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { SPACE, useColours } from '../styles/theme';

export const CONTENT = { padding: SPACE.l, gap: SPACE.m };

/** A screen's ground. It shrinks above the keyboard, since edge-to-edge Android no longer resizes for it. */
export function Screen({ header, children }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: useColours().ground }}>
      {header}
      <View style={{ flex: 1 }}>{children}</View>
    </KeyboardAvoidingView>
  );
}

/** The `refreshing` and `onRefresh` props of a pull to refresh. Polls in the background show no spinner. */
export function usePullToRefresh(refresh) {
  const [refreshing, setRefreshing] = useState(false);
  function onRefresh() {
    setRefreshing(true);
    refresh().finally(() => setRefreshing(false));
  }
  return { refreshing, onRefresh };
}

/** Goes to the top when `key` changes: a verdict that comes or goes would push the rest out of view. */
export function useScrollReset(scrollRef, key) {
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollRef, key]);
}

export function ScrollingScreen({ header, scrollRef, pull, children }) {
  return (
    <Screen header={header}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={CONTENT}
        refreshControl={pull && <RefreshControl {...pull} />}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}
