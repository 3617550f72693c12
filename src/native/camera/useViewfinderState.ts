import { useEffect, useState } from 'react';

import type { ViewfinderProps, ViewfinderStatus } from '@/services/CameraService';

interface Options<Device> extends Pick<ViewfinderProps, 'isActive' | 'onStatusChange'> {
  /** Resolves to undefined when there is no camera. Must keep its identity between renders. */
  findDevice(): Promise<Device | undefined>;
}

/** Turns vision-camera's session events into a `ViewfinderStatus`. */
export function useViewfinderState<Device extends { hasTorch: boolean }>({
  findDevice,
  isActive,
  onStatusChange,
}: Options<Device>) {
  const [device, setDevice] = useState<Device>();
  const [isCameraMissing, setIsCameraMissing] = useState(false);
  const [isRunning, setIsRunning] = useState(false);
  const [hasError, setHasError] = useState(false);

  useEffect(() => {
    findDevice().then(
      (foundDevice) => (foundDevice ? setDevice(foundDevice) : setIsCameraMissing(true)),
      () => setHasError(true),
    );
  }, [findDevice]);

  useEffect(() => {
    function getStatus(): ViewfinderStatus {
      if (isCameraMissing) return { state: 'no-camera' };
      // A superseded torch change is reported as an error too, while the session keeps running.
      if (device && isRunning) return { state: 'ready', hasTorch: device.hasTorch };
      return { state: hasError ? 'failed' : 'starting' };
    }
    onStatusChange(getStatus());
  }, [device, hasError, isCameraMissing, isRunning, onStatusChange]);

  return {
    device,
    /** Setting `torchMode` fails before the session has started and without a torch. */
    canSetTorch: isActive && isRunning && device?.hasTorch === true,
    onStarted() {
      setIsRunning(true);
      setHasError(false);
    },
    onStopped() {
      setIsRunning(false);
      if (!isActive) setHasError(false);
    },
    onError() {
      if (isActive) setHasError(true);
    },
  };
}
