import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { colors, type ColorName } from '@/theme/colors';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control around it carries the label. */
export function Icon({ icon: Glyph, color = 'text', size = 20 }: IconProps) {
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={1.8} />
    </View>
  );
}
