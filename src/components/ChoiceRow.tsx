import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors } from '@/theme/colors';
import { radii, spacing, TOUCH_TARGET_SIZE } from '@/theme/layout';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface ChoiceRowProps {
  label: string;
  detail?: string;
  illustration?: ReactNode;
  isChecked: boolean;
  onPress(): void;
  testID?: string;
}

/** One option of a single-choice sheet. */
export function ChoiceRow({ label, detail, illustration, isChecked, ...props }: ChoiceRowProps) {
  return (
    <Pressable
      {...props}
      role="radio"
      aria-checked={isChecked}
      aria-label={detail ? `${label}, ${detail}` : label}
      style={({ pressed }) => [styles.row, isChecked && styles.checked, pressed && styles.pressed]}
    >
      {illustration}
      <View style={styles.text}>
        <AppText color="textStrong" numberOfLines={2}>
          {label}
        </AppText>
        {detail ? (
          <AppText preset="metadata" color={isChecked ? 'text' : 'textSecondary'}>
            {detail}
          </AppText>
        ) : null}
      </View>
      {isChecked && <Icon icon={Check} color="accent" />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  checked: { backgroundColor: colors.selection },
  pressed: { backgroundColor: colors.surface },
  text: { flex: 1 },
});
