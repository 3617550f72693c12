import type { SqlConnection, SqlValue } from '@/services/SqlConnection';

import { CallGate } from './CallGate';

/** Passes statements to a real connection, except those that a test fails or holds. */
export class FaultInjectingConnection implements SqlConnection {
  private readonly gate = new CallGate();
  private heldPattern: RegExp | null = null;
  private failure: { pattern: RegExp; message: string } | null = null;

  constructor(private readonly connection: SqlConnection) {}

  failStatements(pattern: RegExp, message = 'disk I/O error'): void {
    this.failure = { pattern, message };
  }

  /** Fails every transaction after its statements have run, with SQLite's own message. */
  fillDisk(): void {
    this.failStatements(/^COMMIT/, 'database or disk is full');
  }

  clearFailure(): void {
    this.failure = null;
  }

  holdStatements(pattern: RegExp): void {
    this.heldPattern = pattern;
    this.gate.holdCalls();
  }

  releaseStatements(): void {
    this.gate.releaseCalls();
  }

  async execute<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
    if (this.heldPattern?.test(sql)) await this.gate.waitForRelease();
    if (this.failure?.pattern.test(sql)) throw new Error(this.failure.message);
    return this.connection.execute(sql, parameters);
  }
}
