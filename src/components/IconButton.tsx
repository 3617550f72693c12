import type { LucideIcon } from 'lucide-react-native';
import { Pressable, StyleSheet, type PressableProps, type ViewStyle } from 'react-native';

import { colors, type ColorName } from '@/theme/colors';
import { radii, TOUCH_TARGET_SIZE } from '@/theme/layout';
import { surfaces } from '@/theme/surfaces';

import { Icon } from './Icon';

interface IconButtonProps extends Omit<PressableProps, 'style'> {
  icon: LucideIcon;
  label: string;
  color?: ColorName;
  /** Draws an opaque disc, for use above a photo or the viewfinder. */
  isFloating?: boolean;
  style?: ViewStyle | false;
}

export function IconButton({ icon, label, color, isFloating, style, ...props }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...props}
      style={({ pressed }) => [
        styles.button,
        isFloating && styles.floating,
        style,
        pressed && surfaces.dimmed,
      ]}
    >
      <Icon icon={icon} color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  floating: {
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.cameraControl,
  },
});
