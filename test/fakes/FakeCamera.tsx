import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type {
  CameraPermission,
  CameraService,
  ViewfinderProps,
  ViewfinderStatus,
} from '@/services/CameraService';

import { CallGate } from './CallGate';
import type { FakeFileService } from './FakeFileService';

/** Writes an empty image to a `FakeFileService` for each capture. */
export class FakeCamera implements CameraService {
  readonly promptGate = new CallGate();
  readonly captureGate = new CallGate();

  permission: CameraPermission = 'granted';
  /** The permission after the system's prompt has closed. */
  promptResult: CameraPermission = 'granted';
  /** What the viewfinder reports when it becomes active. */
  status: ViewfinderStatus = { state: 'ready', hasTorch: true };
  captureError: Error | null = null;
  openSettingsError: Error | null = null;

  promptCount = 0;
  captureCount = 0;
  openSettingsCount = 0;
  mountedViewfinderCount = 0;
  isActive = false;
  isTorchOn = false;

  constructor(private readonly files: FakeFileService) {}

  getPermission(): CameraPermission {
    return this.permission;
  }

  async requestPermission(): Promise<void> {
    this.promptCount++;
    await this.promptGate.waitForRelease();
    this.permission = this.promptResult;
  }

  async openSettings(): Promise<void> {
    if (this.openSettingsError) throw this.openSettingsError;
    this.openSettingsCount++;
  }

  readonly Viewfinder = ({ ref, isActive, isTorchOn, onStatusChange }: ViewfinderProps) => {
    useImperativeHandle(ref, () => ({ capturePhoto: () => this.capturePhoto() }));

    useEffect(() => {
      this.mountedViewfinderCount++;
      return () => {
        this.mountedViewfinderCount--;
        this.isActive = false;
      };
    }, []);

    useEffect(() => {
      this.isActive = isActive;
      onStatusChange(isActive ? this.status : { state: 'starting' });
    }, [isActive, onStatusChange]);

    useEffect(() => {
      this.isTorchOn = isTorchOn;
    }, [isTorchOn]);

    return <View />;
  };

  private async capturePhoto(): Promise<string> {
    const uri = `file:///cache/capture-${++this.captureCount}.jpg`;
    await this.captureGate.waitForRelease();
    if (this.captureError) throw this.captureError;
    this.files.contents.set(uri, new Uint8Array());
    return uri;
  }
}
