/** Lets a test keep a fake's calls pending. */
export class CallGate {
  private releasePromise: Promise<void> = Promise.resolve();
  private resolveCalls = () => {};

  holdCalls(): void {
    this.releasePromise = new Promise((resolve) => {
      this.resolveCalls = resolve;
    });
  }

  releaseCalls(): void {
    this.resolveCalls();
  }

  waitForRelease(): Promise<void> {
    return this.releasePromise;
  }
}
