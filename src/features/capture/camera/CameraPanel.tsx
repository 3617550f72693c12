import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { OpenBookPicker } from '@/components/BookChip';
import { colors } from '@/theme/colors';

import type { CaptureMode } from '../captureStore';
import { CameraBlocker } from './CameraBlocker';
import { LiveCamera } from './LiveCamera';
import { ProcessingOverlay } from './ProcessingOverlay';
import { useCameraPermission } from './useCameraPermission';
import { useCaptureFlow } from './useCaptureFlow';

interface CameraPanelProps {
  mode: CaptureMode;
  isFocused: boolean;
  openBookPicker: OpenBookPicker;
  onCaptured(): void;
  /** Absent in the Scan tab, which has the tab bar below it in place of a Back button. */
  onBack?: () => void;
}

export function CameraPanel({ onCaptured, ...props }: CameraPanelProps) {
  const { mode, isFocused, onBack } = props;
  const permission = useCameraPermission(isFocused);
  const { isProcessing, capturePage, choosePhoto } = useCaptureFlow({
    mode,
    isFocused,
    onCaptured,
  });
  const [deviceProblem, setDeviceProblem] = useState<'no-camera' | 'failed' | null>(null);
  const blockReason = permission === 'granted' ? deviceProblem : permission;

  return (
    <View style={styles.panel}>
      <View style={styles.panel} aria-hidden={isProcessing}>
        {blockReason ? (
          <CameraBlocker
            reason={blockReason}
            onChoosePhoto={choosePhoto}
            onRetry={() => setDeviceProblem(null)}
            onBack={onBack}
          />
        ) : (
          <LiveCamera
            {...props}
            onCapture={capturePage}
            onChoosePhoto={choosePhoto}
            onDeviceProblem={setDeviceProblem}
          />
        )}
      </View>
      {isProcessing && <ProcessingOverlay />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, backgroundColor: colors.background },
});
