import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BookChip, type OpenBookPicker } from '@/components/BookChip';
import { IconButton } from '@/components/IconButton';
import { useSinglePress } from '@/lib/useSinglePress';
import { colors } from '@/theme/colors';
import { radii, spacing, TOUCH_TARGET_SIZE } from '@/theme/layout';

import type { CaptureMode } from '../captureStore';
import { useTargetBook } from '../useTargetBook';

interface CameraHeaderProps {
  mode: CaptureMode;
  openBookPicker: OpenBookPicker;
  onBack?: () => void;
}

export function CameraHeader({ mode, openBookPicker, onBack }: CameraHeaderProps) {
  const { t } = useTranslation();
  const { targetBook, setTargetBook } = useTargetBook();
  const handleBack = useSinglePress(() => onBack?.());

  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton icon={ChevronLeft} label={t('common.back')} isFloating onPress={handleBack} />
      )}
      <View style={[styles.center, onBack && styles.balanced]}>
        {mode === 'start' ? (
          <BookChip
            title={targetBook?.title}
            isFloating
            onPress={() => openBookPicker(targetBook?.id ?? null, setTargetBook)}
          />
        ) : (
          <View style={styles.prompt}>
            <AppText preset="detail" color="textStrong" style={styles.promptText}>
              {t(mode === 'append' ? 'camera.nextPage' : 'camera.lastPage')}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.xs },
  center: { flex: 1, alignItems: 'center' },
  // Mirrors the Back button, so that the chip stays centered.
  balanced: { marginRight: TOUCH_TARGET_SIZE + spacing.sm },
  prompt: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.cameraControl,
  },
  promptText: { textAlign: 'center' },
});
