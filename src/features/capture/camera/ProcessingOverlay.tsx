import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useIsMotionReduced } from '@/lib/useIsMotionReduced';
import { colors } from '@/theme/colors';
import { fillParent, spacing } from '@/theme/layout';
import { surfaces } from '@/theme/surfaces';

import { SweepLine } from './SweepLine';

export function ProcessingOverlay() {
  const { t } = useTranslation();
  const isMotionReduced = useIsMotionReduced();
  const label = t('camera.processing');

  useEffect(() => AccessibilityInfo.announceForAccessibility(label), [label]);

  return (
    <View style={styles.overlay}>
      {!isMotionReduced && <SweepLine />}
      <View accessible role="progressbar" aria-label={label} style={[surfaces.control, styles.box]}>
        <AppText preset="terminal">{label}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...fillParent,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.scrim,
  },
  box: { paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
});
