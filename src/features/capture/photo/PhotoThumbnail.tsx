import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useTranslation } from 'react-i18next';
import { Image, Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { colors } from '@/theme/colors';
import { radii, spacing, TOUCH_TARGET_SIZE } from '@/theme/layout';
import { surfaces } from '@/theme/surfaces';

import { useCaptureState } from '../captureStore';

interface PhotoThumbnailProps {
  imageUri: string;
  hasCaption?: boolean;
  onPress(): void;
}

export function PhotoThumbnail({ imageUri, hasCaption, onPress }: PhotoThumbnailProps) {
  const { t } = useTranslation();
  const captures = useCaptureState((state) => state.captures);

  return (
    <Pressable
      role="button"
      aria-label={t('photo.open')}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && surfaces.dimmed]}
    >
      <Image source={{ uri: imageUri }} style={styles.image} testID="photo-thumbnail" />
      {captures.length > 1 && (
        <AppText preset="small" color="textStrong" allowFontScaling={false} style={styles.position}>
          {`${captures.findIndex((capture) => capture.imageUri === imageUri) + 1}/${captures.length}`}
        </AppText>
      )}
      {hasCaption && (
        <>
          <View style={styles.caption}>
            <AppText preset="button">{t('photo.open')}</AppText>
            <AppText preset="metadata">{t('photo.compareHint')}</AppText>
          </View>
          <Icon icon={ZoomIn} />
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  image: {
    width: TOUCH_TARGET_SIZE,
    height: 58,
    borderRadius: radii.badge,
    backgroundColor: colors.surfaceRaised,
  },
  position: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    width: TOUCH_TARGET_SIZE,
    textAlign: 'center',
    backgroundColor: colors.cameraControl,
  },
  caption: { flex: 1 },
});
