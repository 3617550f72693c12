import { createStore, useStore, type StoreApi } from 'zustand';

import { ProgressMeter } from '@/components/ProgressMeter';
import { Sheet } from '@/components/sheet/Sheet';
import type { ProgressListener } from '@/data/LibraryRepository';
import { useSheets } from '@/state/useSheets';

function ignoreCloseAttempt() {}

function ProgressSheet({ title, percentStore }: { title: string; percentStore: StoreApi<number> }) {
  const percent = useStore(percentStore);
  return (
    <Sheet title={title} onCloseAttempt={ignoreCloseAttempt}>
      <ProgressMeter label={title} percent={percent} />
    </Sheet>
  );
}

/** Returns a function that runs `task` under a sheet that keeps the user from writing meanwhile. */
export function useProgressSheet() {
  const { openSheet, closeSheet } = useSheets();

  return async function runWithProgress<Result>(
    title: string,
    task: (onProgress: ProgressListener) => Promise<Result>,
  ): Promise<Result> {
    const percentStore = createStore(() => 0);
    openSheet('progress', <ProgressSheet title={title} percentStore={percentStore} />);
    try {
      return await task((fraction) => percentStore.setState(Math.floor(fraction * 100)));
    } finally {
      closeSheet('progress');
    }
  };
}
