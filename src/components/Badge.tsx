import { StyleSheet, View } from 'react-native';

import { colors, type ColorName } from '@/theme/colors';
import { radii } from '@/theme/layout';

import { AppText } from './AppText';

interface BadgeProps {
  label: string;
  color: ColorName;
  isUppercase?: boolean;
}

export function Badge({ label, color, isUppercase }: BadgeProps) {
  return (
    <View style={[styles.badge, { borderColor: colors[color] }]}>
      <AppText preset={isUppercase ? 'caption' : 'small'} color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderWidth: 1, borderRadius: radii.badge, paddingHorizontal: 6, paddingVertical: 1 },
  label: { letterSpacing: 0 },
});
