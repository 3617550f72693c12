import type { LucideIcon } from 'lucide-react-native';
import { Pressable, StyleSheet, View } from 'react-native';

import { useSinglePress } from '@/lib/useSinglePress';
import { colors, type ColorName } from '@/theme/colors';
import { radii, spacing, TOUCH_TARGET_SIZE } from '@/theme/layout';
import { surfaces } from '@/theme/surfaces';

import { AppText } from './AppText';
import { Icon } from './Icon';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain' | 'plainDanger';

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'background',
  secondary: 'text',
  danger: 'background',
  plain: 'text',
  plainDanger: 'danger',
};

interface ButtonProps {
  label: string;
  /** Runs once for a double tap, and not again until a returned promise settles. */
  onPress(): unknown;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Leaves more of a row to the other button. */
  isCompact?: boolean;
  accessibilityHint?: string;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon,
  isDisabled = false,
  isCompact = false,
  ...props
}: ButtonProps) {
  const handlePress = useSinglePress(onPress);
  const isPlain = variant === 'plain' || variant === 'plainDanger';
  const labelColor = isDisabled ? 'textSecondary' : LABEL_COLORS[variant];

  return (
    <Pressable
      {...props}
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.base,
        !isPlain && [styles.boxed, isDisabled ? styles.disabled : styles[variant]],
        pressed && surfaces.dimmed,
      ]}
    >
      <View style={[styles.content, !isPlain && !isCompact && styles.boxedContent]}>
        {icon && <Icon icon={icon} color={labelColor} size={16} />}
        <AppText
          preset="button"
          color={labelColor}
          style={[styles.label, !isPlain && styles.boxedLabel]}
        >
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  base: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    flexShrink: 1,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  boxed: {
    flexGrow: 1,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  primary: {
    backgroundColor: colors.accent,
    borderColor: colors.accent,
    boxShadow: `0 0 12px ${colors.accentGlow}`,
  },
  secondary: { borderColor: colors.controlBorder },
  danger: { backgroundColor: colors.danger, borderColor: colors.danger },
  disabled: { borderColor: colors.controlBorder, borderStyle: 'dashed' },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  // Gives short labels the same basis, so that the buttons of a row are equally wide.
  boxedContent: { minWidth: 108 },
  label: { flexShrink: 1 },
  boxedLabel: { textAlign: 'center' },
});
