import type { CameraService } from '@/services/CameraService';

import { getDeviceState, setDeviceState } from '../deviceState';
import { Viewfinder } from './Viewfinder';

async function showPermissionPrompt(): Promise<void> {
  const dialog = document.getElementById('permission-prompt') as HTMLDialogElement;
  dialog.returnValue = '';
  dialog.showModal();
  await new Promise((resolve) => dialog.addEventListener('close', resolve, { once: true }));
  setDeviceState({ permission: dialog.returnValue === 'granted' ? 'granted' : 'denied' });
}

export const camera: CameraService = {
  getPermission: () => getDeviceState().permission,
  async requestPermission() {
    if (getDeviceState().permission === 'not-determined') await showPermissionPrompt();
  },
  // The same prompt replaces the camera switch in the system's settings.
  openSettings: showPermissionPrompt,
  Viewfinder,
};
