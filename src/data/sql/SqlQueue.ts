import type { SqlConnection } from '@/services/SqlConnection';

import { runTransaction } from './runTransaction';

/**
 * Runs tasks one at a time, in call order. All statements share one connection, so a read that
 * bypassed the queue would see the uncommitted rows of a running write.
 */
export class SqlQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  constructor(private readonly connection: SqlConnection) {}

  runRead<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.enqueueTask(task);
  }

  runWrite<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.enqueueTask(() => runTransaction(this.connection, task));
  }

  private enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(() => undefined);
    return result;
  }
}
