import Flashlight from 'lucide-react-native/icons/flashlight';
import Image from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { useSinglePress } from '@/lib/useSinglePress';
import { colors } from '@/theme/colors';
import { centeredColumn, radii, spacing, TOUCH_TARGET_SIZE } from '@/theme/layout';

const SHUTTER_SIZE = 80;

interface CameraControlsProps {
  isReady: boolean;
  hasTorch: boolean;
  isTorchOn: boolean;
  onToggleTorch(): void;
  onShutterPress(): void;
  onChoosePhoto(): unknown;
}

export function CameraControls({ isReady, isTorchOn, ...props }: CameraControlsProps) {
  const { t } = useTranslation();
  const handleShutterPress = useSinglePress(props.onShutterPress);

  return (
    <View style={styles.controls}>
      <IconButton
        icon={Image}
        label={t('camera.choosePhoto')}
        isFloating
        onPress={props.onChoosePhoto}
        testID="choose-photo-button"
      />
      <Pressable
        role="button"
        aria-label={t('camera.shutter')}
        disabled={!isReady}
        onPress={handleShutterPress}
        style={({ pressed }) => [
          styles.shutter,
          !isReady && styles.disabledShutter,
          pressed && styles.pressedShutter,
        ]}
        testID="shutter-button"
      >
        <View style={[styles.disc, !isReady && styles.disabledDisc]} />
      </Pressable>
      <View style={styles.torchSlot}>
        {props.hasTorch && (
          <IconButton
            icon={Flashlight}
            label={t('camera.torch')}
            role="switch"
            aria-checked={isTorchOn}
            color={isTorchOn ? 'background' : 'text'}
            isFloating
            style={isTorchOn && styles.torchOn}
            onPress={props.onToggleTorch}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    ...centeredColumn,
    maxWidth: 420,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    paddingBottom: spacing.md,
  },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: 5,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.cameraControl,
    boxShadow: `0 0 16px ${colors.accentGlow}`,
  },
  disabledShutter: { borderStyle: 'dashed' },
  pressedShutter: { padding: 10 },
  disc: { flex: 1, borderRadius: radii.round, backgroundColor: colors.accent },
  disabledDisc: { backgroundColor: colors.controlBorder },
  torchSlot: { width: TOUCH_TARGET_SIZE },
  torchOn: { backgroundColor: colors.noteText, borderColor: colors.noteText },
});
