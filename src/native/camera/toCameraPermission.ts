import type { PermissionStatus } from 'react-native-vision-camera';

import type { CameraPermission } from '@/services/CameraService';

export function toCameraPermission(status: PermissionStatus): CameraPermission {
  return status === 'authorized' ? 'granted' : status;
}
