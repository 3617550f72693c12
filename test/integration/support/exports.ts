import { unzipSync } from 'fflate';

import { device } from './device';

function getSharedBytes(): Uint8Array {
  const file = device.exporter.sharedFiles.at(-1);
  if (!file) throw new Error('No file has been shared.');
  return file.bytes;
}

export function listSharedFileNames(): string[] {
  return device.exporter.sharedFiles.map(({ name }) => name);
}

/** The content of the last shared file. */
export function readSharedText(): string {
  return new TextDecoder().decode(getSharedBytes());
}

/** The sorted entry names of the last shared archive. */
export function listArchiveEntries(): string[] {
  return Object.keys(unzipSync(getSharedBytes())).sort();
}
