import { createContext } from 'react';

import { useRequiredContext } from '@/lib/useRequiredContext';

import type { CameraService } from './CameraService';
import type { ClipboardService } from './ClipboardService';
import type { Exporter } from './Exporter';
import type { FileService } from './FileService';
import type { LocaleService } from './LocaleService';
import type { PickerService } from './PickerService';
import type { SettingsStorage } from './SettingsStorage';
import type { SplashService } from './SplashService';
import type { SqlConnection } from './SqlConnection';
import type { TextRecognizer } from './TextRecognizer';

/** Everything that the app needs from the device. Each entry point passes its own adapters. */
export interface Services {
  sqlConnection: SqlConnection;
  settingsStorage: SettingsStorage;
  textRecognizer: TextRecognizer;
  camera: CameraService;
  files: FileService;
  exporter: Exporter;
  pickers: PickerService;
  clipboard: ClipboardService;
  locale: LocaleService;
  splash: SplashService;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
