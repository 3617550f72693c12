/** Persists the settings record as one JSON string. */
export interface SettingsStorage {
  readRecord(): Promise<string | null>;
  writeRecord(json: string): Promise<void>;
}
