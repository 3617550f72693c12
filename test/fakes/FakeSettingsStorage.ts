import type { SettingsStorage } from '@/services/SettingsStorage';

import { CallGate } from './CallGate';

export class FakeSettingsStorage implements SettingsStorage {
  readonly readGate = new CallGate();

  record: string | null = null;
  readError: Error | null = null;
  writeError: Error | null = null;

  async readRecord(): Promise<string | null> {
    await this.readGate.waitForRelease();
    if (this.readError) throw this.readError;
    return this.record;
  }

  async writeRecord(json: string): Promise<void> {
    if (this.writeError) throw this.writeError;
    this.record = json;
  }
}
