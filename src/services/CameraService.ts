import type { ComponentType, Ref } from 'react';

export type CameraPermission = 'not-determined' | 'granted' | 'denied' | 'restricted';

export type ViewfinderStatus =
  | { state: 'starting' }
  | { state: 'ready'; hasTorch: boolean }
  | { state: 'no-camera' }
  | { state: 'failed' };

export interface ViewfinderHandle {
  /** Resolves to the URI of a temporary image file. Valid only in the `ready` state. */
  capturePhoto(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  isActive: boolean;
  isTorchOn: boolean;
  /** Must keep its identity between renders. */
  onStatusChange(status: ViewfinderStatus): void;
}

export interface CameraService {
  /** Android reports a single denial as `not-determined`. */
  getPermission(): CameraPermission;
  /** Resolves when the system's prompt has closed. */
  requestPermission(): Promise<void>;
  openSettings(): Promise<void>;
  /** Fills its parent. Mount it only while the permission is `granted`. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
