import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/theme/colors';
import { spacing } from '@/theme/layout';

import { AppText } from './AppText';

const SEGMENT_COUNT = 20;

export function ProgressMeter({ label, percent }: { label: string; percent: number }) {
  const { t } = useTranslation();
  const filledCount = Math.round((percent / 100) * SEGMENT_COUNT);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.meter}
    >
      <View style={styles.track}>
        {Array.from({ length: SEGMENT_COUNT }, (_, index) => (
          <View key={index} style={[styles.segment, index < filledCount && styles.filled]} />
        ))}
      </View>
      <AppText preset="metadataStrong" style={styles.percent}>
        {t('common.percent', { percent })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  track: { flex: 1, flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 14, backgroundColor: colors.border },
  filled: { backgroundColor: colors.accent },
  percent: { minWidth: 44, textAlign: 'right' },
});
