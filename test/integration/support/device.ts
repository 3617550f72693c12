import type { Services } from '@/services/Services';
import type { Settings } from '@/state/settingsStore';

import { createWasmConnection } from '../../../dev/services/createWasmConnection';
import { FakeCamera } from '../../fakes/FakeCamera';
import { FakeExporter } from '../../fakes/FakeExporter';
import { FakeFileService } from '../../fakes/FakeFileService';
import { FakePickers } from '../../fakes/FakePickers';
import { FakeSettingsStorage } from '../../fakes/FakeSettingsStorage';
import { FakeTextRecognizer } from '../../fakes/FakeTextRecognizer';
import { FaultInjectingConnection } from '../../fakes/FaultInjectingConnection';
import { openDatabase } from '../../support/openDatabase';
import { PAGE_BLOCKS } from './pages';

async function createDevice() {
  const database = await openDatabase();
  const files = new FakeFileService();
  const services = {
    sqlConnection: new FaultInjectingConnection(createWasmConnection(database)),
    settingsStorage: new FakeSettingsStorage(),
    textRecognizer: new FakeTextRecognizer(PAGE_BLOCKS),
    camera: new FakeCamera(files),
    files,
    exporter: new FakeExporter(files),
    pickers: new FakePickers(files),
    clipboard: { copyText: jest.fn().mockResolvedValue(undefined) },
    locale: { getLocales: jest.fn(() => [{ languageCode: 'en' }]) },
    splash: { hideSplash: jest.fn().mockResolvedValue(undefined) },
  } satisfies Services;
  return { ...services, database };
}

/** The services of the current test. They outlive a restart of the app. */
export const device = {} as Awaited<ReturnType<typeof createDevice>>;

export async function resetDevice() {
  Object.assign(device, await createDevice());
}

export function setDeviceLanguage(languageCode: string) {
  device.locale.getLocales.mockReturnValue([{ languageCode }]);
}

export function readSettings(): Partial<Settings> {
  return JSON.parse(device.settingsStorage.record ?? '{}');
}

/** Takes effect at the next launch. */
export function seedSettings(settings: Partial<Settings>) {
  device.settingsStorage.record = JSON.stringify({ ...readSettings(), ...settings });
}

export function listTemporaryFiles(): string[] {
  return [...device.files.contents.keys()];
}
