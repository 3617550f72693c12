import { useSyncExternalStore } from 'react';
import { z } from 'zod';

/** Each field is a URL parameter. A missing or invalid value takes its default. */
const deviceStateSchema = z.object({
  page: z.enum(['walden-90', 'walden-91', 'two-columns', 'blank-wall', 'file']).catch('walden-90'),
  permission: z.enum(['granted', 'not-determined', 'denied', 'restricted']).catch('granted'),
  camera: z.enum(['ok', 'no-torch', 'missing', 'start-fails', 'capture-fails']).catch('ok'),
  /** BCP 47 tags separated by commas, most preferred first. */
  locale: z.string().refine(isLocaleList).catch('en-US'),
  disk: z.enum(['ok', 'full']).catch('ok'),
  recognition: z.enum(['ok', 'fails']).catch('ok'),
  share: z.enum(['ok', 'unavailable']).catch('ok'),
  database: z.enum(['ok', 'slow', 'unopenable', 'newer']).catch('ok'),
  /** Replaces the stored data at launch, and then removes itself from the URL. */
  library: z.enum(['sample', 'empty']).optional().catch(undefined),
});

export type DeviceState = z.infer<typeof deviceStateSchema>;

/** The frame and the app in its iframe share one state: the URL of the outer page. */
const stateWindow = window.frameElement ? window.parent : window;

function isLocaleList(text: string): boolean {
  return text.split(',').every((tag) => /^[a-z]{2,3}(-[a-z]{4})?(-[a-z]{2})?$/i.test(tag));
}

function parseDeviceState(search: string): DeviceState {
  return deviceStateSchema.parse(Object.fromEntries(new URLSearchParams(search)));
}

export function getDeviceState(): DeviceState {
  return parseDeviceState(stateWindow.location.search);
}

export function setDeviceState(changes: Partial<DeviceState>): void {
  const url = new URL(stateWindow.location.href);
  for (const [name, value] of Object.entries(changes)) {
    if (value === undefined) url.searchParams.delete(name);
    else url.searchParams.set(name, value);
  }
  stateWindow.history.replaceState(null, '', url);
  stateWindow.dispatchEvent(new Event('devicestatechange'));
}

export function subscribeToDeviceState(listener: () => void): () => void {
  stateWindow.addEventListener('devicestatechange', listener);
  return () => stateWindow.removeEventListener('devicestatechange', listener);
}

export function useDeviceState(): DeviceState {
  const search = useSyncExternalStore(subscribeToDeviceState, () => stateWindow.location.search);
  return parseDeviceState(search);
}
