const SLICE_MILLISECONDS = 8;

/** Splits a long task into slices, between which the interface renders and handles touches. */
export class TimeSlicer {
  private sliceStartTime = Date.now();

  isDue(): boolean {
    return Date.now() - this.sliceStartTime >= SLICE_MILLISECONDS;
  }

  /** Waits for a timer, because promises and React Native's `setImmediate` are microtasks. */
  async yieldIfDue(): Promise<void> {
    if (!this.isDue()) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    this.sliceStartTime = Date.now();
  }
}
