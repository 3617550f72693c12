import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { OpenBookPicker } from '@/components/BookChip';
import { useToastClearance } from '@/components/toast/useToastClearance';
import { useIsForeground } from '@/lib/useAppState';
import type { ViewfinderHandle, ViewfinderStatus } from '@/services/CameraService';
import { useServices } from '@/services/Services';
import { fillParent, spacing } from '@/theme/layout';

import type { CaptureMode } from '../captureStore';
import { CameraControls } from './CameraControls';
import { CameraHeader } from './CameraHeader';
import { FramingGuide } from './FramingGuide';

/** Keeps toasts off the shutter, also with the tab bar below it. */
const TOAST_CLEARANCE = 170;

interface LiveCameraProps {
  mode: CaptureMode;
  isFocused: boolean;
  openBookPicker: OpenBookPicker;
  onCapture(capturePhoto: () => Promise<string>): unknown;
  onChoosePhoto(): unknown;
  onDeviceProblem(problem: 'no-camera' | 'failed'): void;
  onBack?: () => void;
}

export function LiveCamera(props: LiveCameraProps) {
  const { isFocused, onDeviceProblem, onBack } = props;
  const { Viewfinder } = useServices().camera;
  const insets = useSafeAreaInsets();
  const isForeground = useIsForeground();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [status, setStatus] = useState<ViewfinderStatus>({ state: 'starting' });
  const [isTorchOn, setIsTorchOn] = useState(false);
  // Waiting for `ready` also puts this after the tab bar when both mount at launch.
  useToastClearance(TOAST_CLEARANCE + insets.bottom, isFocused && status.state === 'ready');

  const handleStatusChange = useCallback(
    (newStatus: ViewfinderStatus) => {
      setStatus(newStatus);
      if (newStatus.state === 'no-camera' || newStatus.state === 'failed') {
        onDeviceProblem(newStatus.state);
      }
    },
    [onDeviceProblem],
  );

  function handleShutterPress() {
    const viewfinder = viewfinderRef.current;
    if (viewfinder) props.onCapture(() => viewfinder.capturePhoto());
  }

  return (
    <>
      <View style={fillParent}>
        {/* On Android a second viewfinder unbinds the first for good, so mount only one. */}
        {isFocused && (
          <Viewfinder
            ref={viewfinderRef}
            isActive={isForeground}
            isTorchOn={isTorchOn}
            onStatusChange={handleStatusChange}
          />
        )}
      </View>
      <View
        style={[
          styles.overlay,
          { marginTop: insets.top, marginBottom: onBack ? insets.bottom : 0 },
        ]}
      >
        <CameraHeader mode={props.mode} openBookPicker={props.openBookPicker} onBack={onBack} />
        <FramingGuide />
        <CameraControls
          isReady={status.state === 'ready'}
          hasTorch={status.state === 'ready' && status.hasTorch}
          isTorchOn={isTorchOn}
          onToggleTorch={() => setIsTorchOn(!isTorchOn)}
          onShutterPress={handleShutterPress}
          onChoosePhoto={props.onChoosePhoto}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Taps and pinches between the controls reach the viewfinder, which focuses and zooms.
  overlay: { flex: 1, padding: spacing.sm, gap: spacing.lg, pointerEvents: 'box-none' },
});
