import { getFSInfo } from '@dr.pogodin/react-native-fs';
import { useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  getDefaultCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';

import type { ViewfinderProps } from '@/services/CameraService';

import { toFileUri } from '../files/fileUris';
import { runDiskWrite } from '../files/runDiskWrite';
import { useViewfinderState } from './useViewfinderState';

/** Unlike `useCameraDevice`, this distinguishes "no camera" from "still loading". */
function findBackCamera() {
  return getDefaultCameraDevice('back');
}

export function Viewfinder({ ref, isActive, isTorchOn, onStatusChange }: ViewfinderProps) {
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.UHD_4_3,
  });
  const { device, canSetTorch, onStarted, onStopped, onError } = useViewfinderState({
    findDevice: findBackCamera,
    isActive,
    onStatusChange,
  });

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const { filePath } = await runDiskWrite({ getFSInfo }, () =>
        photoOutput.capturePhotoToFile({ enableShutterSound: false }, {}),
      );
      return toFileUri(filePath);
    },
  }));

  if (!device) return null;

  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      torchMode={canSetTorch ? torchMode : undefined}
      // A phone held flat over a book has no reliable device orientation.
      orientationSource="interface"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={onStarted}
      onStopped={onStopped}
      onError={onError}
    />
  );
}
