import { useEffect } from 'react';

import { useAppStateSnapshot } from '@/lib/useAppState';
import { useServices } from '@/services/Services';

import { useCaptureState, useCaptureStore } from '../captureStore';

export type PermissionState = 'granted' | 'asking' | 'denied' | 'restricted';

/** Asks when the camera is first in focus, and reads again on return from the system's settings. */
export function useCameraPermission(isFocused: boolean): PermissionState {
  const { camera } = useServices();
  const captureStore = useCaptureStore();
  const prompt = useCaptureState((state) => state.permissionPrompt);
  const permission = useAppStateSnapshot(() => camera.getPermission());
  const shouldAsk = isFocused && permission === 'not-determined' && prompt === 'notShown';

  useEffect(() => {
    if (!shouldAsk) return;
    captureStore.setState({ permissionPrompt: 'visible' });
    // A prompt that fails leads to the same explanation as a denial.
    const finishPrompt = () => captureStore.setState({ permissionPrompt: 'answered' });
    camera.requestPermission().then(finishPrompt, finishPrompt);
  }, [shouldAsk, camera, captureStore]);

  if (permission !== 'not-determined') return permission;
  return prompt === 'answered' ? 'denied' : 'asking';
}
