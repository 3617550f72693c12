import { DiskFullError } from '@/lib/errors';

import { getDeviceState } from '../deviceState';

export function assertDiskSpace(): void {
  if (getDeviceState().disk === 'full') throw new DiskFullError('The device state has disk=full.');
}
