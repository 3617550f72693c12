import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors } from '@/theme/colors';
import { spacing, TOUCH_TARGET_SIZE } from '@/theme/layout';
import { surfaces } from '@/theme/surfaces';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface OptionRowProps {
  icon: LucideIcon;
  label: string;
  /** Follows the label, and moves below it when both do not fit. */
  value?: string;
  /** Makes the row a switch. */
  isOn?: boolean;
  isDestructive?: boolean;
  onPress(): unknown;
  testID: string;
}

export function OptionRow({ icon, label, value, isOn, isDestructive, ...props }: OptionRowProps) {
  const isSwitch = isOn !== undefined;
  const color = isDestructive ? 'danger' : 'text';

  return (
    <Pressable
      {...props}
      role={isSwitch ? 'switch' : 'button'}
      aria-checked={isOn}
      aria-label={value ? `${label}, ${value}` : label}
      style={({ pressed }) => [styles.row, pressed && surfaces.pressed]}
    >
      <Icon icon={icon} color={color} size={18} />
      <View style={styles.text}>
        <AppText color={color} style={styles.wrapping}>
          {label}
        </AppText>
        {value && (
          <AppText preset="metadata" style={styles.wrapping}>
            {value}
          </AppText>
        )}
      </View>
      {isSwitch && (
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={[styles.thumb, isOn && styles.thumbOn]} />
        </View>
      )}
      {!isSwitch && !isDestructive && <Icon icon={ChevronRight} size={16} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  wrapping: { maxWidth: '100%' },
  track: {
    width: 46,
    padding: 2,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.controlBorder,
  },
  trackOn: { backgroundColor: colors.accent, borderColor: colors.accent },
  thumb: { width: 20, height: 20, borderRadius: 3, backgroundColor: colors.controlBorder },
  thumbOn: { alignSelf: 'flex-end', backgroundColor: colors.background },
});
