import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { spacing } from '@/theme/layout';

import { useZoom } from './useZoom';

const BUTTON_ZOOM_FACTOR = 1.6;

export function ZoomablePhoto({ imageUri }: { imageUri: string }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { gesture, zoomStyle, zoomBy, handleLayout } = useZoom();

  return (
    <View style={styles.fill}>
      <GestureDetector gesture={gesture}>
        <View style={styles.viewport} onLayout={handleLayout} collapsable={false}>
          <Animated.View style={[styles.fill, zoomStyle]} testID="zoomable-photo">
            <Image
              source={{ uri: imageUri }}
              accessible
              role="img"
              aria-label={t('photo.title')}
              resizeMode="contain"
              // Android would decode the image at the size of the view, too coarse to zoom into.
              resizeMethod="none"
              style={styles.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={[styles.buttons, { bottom: insets.bottom + spacing.lg }]}>
        <IconButton
          icon={ZoomOut}
          label={t('photo.zoomOut')}
          isFloating
          onPress={() => zoomBy(1 / BUTTON_ZOOM_FACTOR)}
        />
        <IconButton
          icon={ZoomIn}
          label={t('photo.zoomIn')}
          isFloating
          onPress={() => zoomBy(BUTTON_ZOOM_FACTOR)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  viewport: { flex: 1, overflow: 'hidden' },
  buttons: { position: 'absolute', right: spacing.lg, flexDirection: 'row', gap: spacing.md },
});
