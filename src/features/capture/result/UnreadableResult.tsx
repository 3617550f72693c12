import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { BottomBar } from '@/components/BottomBar';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { TerminalMessage } from '@/components/TerminalMessage';
import { TopBar } from '@/components/TopBar';
import { useIsShortWindow } from '@/lib/useIsShortWindow';
import { colors } from '@/theme/colors';
import { radii } from '@/theme/layout';

import type { Capture } from '../captureStore';

/** OCR Result for a photo without text, or one on which recognition failed. */
export function UnreadableResult({ capture, onRetake }: { capture: Capture; onRetake(): void }) {
  const { t } = useTranslation();
  const photoHeight = useIsShortWindow() ? 64 : 128;

  const footer = (
    <BottomBar>
      <Button
        variant="primary"
        icon={RotateCcw}
        label={t('result.retake')}
        onPress={onRetake}
        testID="retake-button"
      />
    </BottomBar>
  );

  return (
    <Screen footer={footer}>
      <TopBar onBack={onRetake} />
      <TerminalMessage
        title={t(capture.analysis ? 'result.noTextTitle' : 'errors.recognitionFailed.title')}
        detail={t('result.noTextDetail')}
        illustration={
          <Image
            source={{ uri: capture.imageUri }}
            aria-hidden
            style={[styles.photo, { height: photoHeight }]}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: {
    aspectRatio: 3 / 4,
    alignSelf: 'flex-start',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
  },
});
