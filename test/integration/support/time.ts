import { act } from '@testing-library/react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '@/lib/useSinglePress';

const SETTLE_STEP_COUNT = 8;

export async function advanceTime(milliseconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/**
 * Runs the queries, renders and sheet animations that follow an event, and ends the double tap
 * interval. React renders only when `act` exits, so a chain of them needs several steps.
 */
export async function settleApp() {
  for (let step = 0; step < SETTLE_STEP_COUNT; step++) {
    await advanceTime(DOUBLE_TAP_INTERVAL_MS / SETTLE_STEP_COUNT);
  }
}

export async function runAndSettle(action: () => unknown) {
  await act(async () => void action());
  await settleApp();
}
