import type { ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '@/state/stores';
import { colors } from '@/theme/colors';

const BLOCKED_RADIUS = 32;

/** Covers the point of a tap that has just opened or closed a screen or a sheet. */
export function SecondTapBlocker({ children }: { children: ReactNode }) {
  const { touchStore } = useStores();
  const point = useStore(touchStore, (state) => state.blockedPoint);

  /** Sees every touch before its target does, and claims none. */
  function observeTouch(event: GestureResponderEvent): boolean {
    touchStore.getState().recordTouch(event.nativeEvent);
    return false;
  }

  return (
    <>
      <View style={styles.content} onStartShouldSetResponderCapture={observeTouch}>
        {children}
      </View>
      {point && (
        <View collapsable={false} style={[styles.cover, { left: point.pageX, top: point.pageY }]} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  cover: {
    position: 'absolute',
    width: 2 * BLOCKED_RADIUS,
    height: 2 * BLOCKED_RADIUS,
    margin: -BLOCKED_RADIUS,
    // On Android, gesture-handler passes touches through a view that has no background.
    backgroundColor: colors.nearlyTransparent,
  },
});
