import { useEffect, useId } from 'react';

import { useStores } from '@/state/stores';

/** Keeps toasts `height` above the bottom edge while the caller is the last one mounted. */
export function useToastClearance(height: number, isEnabled = true) {
  const { messageStore } = useStores();
  const id = useId();

  useEffect(() => {
    if (!isEnabled) return;
    messageStore.setState(({ clearances }) => ({ clearances: [...clearances, { id, height: 0 }] }));
    return () =>
      messageStore.setState(({ clearances }) => ({
        clearances: clearances.filter((clearance) => clearance.id !== id),
      }));
  }, [messageStore, id, isEnabled]);

  // A separate effect, so that a change of height keeps the position in the order.
  useEffect(() => {
    messageStore.setState(({ clearances }) => ({
      clearances: clearances.map((clearance) => (clearance.id === id ? { id, height } : clearance)),
    }));
  }, [messageStore, id, isEnabled, height]);
}
