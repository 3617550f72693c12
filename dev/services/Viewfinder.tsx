import { useEffect, useImperativeHandle } from 'react';

import type { ViewfinderProps, ViewfinderStatus } from '@/services/CameraService';

import { type DeviceState, useDeviceState } from '../deviceState';
import { loadPageImage, usePageImageUrl } from '../samples/pageImages';
import { createTemporaryFile } from './files';

const STATUS_BY_CAMERA: Record<DeviceState['camera'], ViewfinderStatus> = {
  ok: { state: 'ready', hasTorch: true },
  'no-torch': { state: 'ready', hasTorch: false },
  missing: { state: 'no-camera' },
  'start-fails': { state: 'failed' },
  'capture-fails': { state: 'ready', hasTorch: true },
};

/** Shows the chosen page on a desk. A capture is the image of that page. */
export function Viewfinder({ ref, isActive, isTorchOn, onStatusChange }: ViewfinderProps) {
  const { camera, page } = useDeviceState();
  const imageUrl = usePageImageUrl(page);
  const status = STATUS_BY_CAMERA[camera];

  useEffect(() => {
    onStatusChange(isActive ? status : { state: 'starting' });
  }, [isActive, status, onStatusChange]);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      if (camera === 'capture-fails') throw new Error('The device state has camera=capture-fails.');
      return createTemporaryFile(await loadPageImage(page));
    },
  }));

  if (status.state !== 'ready') return null;
  return (
    <div className="viewfinder" data-page={page} data-torch={isTorchOn}>
      {imageUrl && <img src={imageUrl} alt="" draggable={false} />}
    </div>
  );
}
