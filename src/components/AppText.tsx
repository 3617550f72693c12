import { useTranslation } from 'react-i18next';
import { Text, type TextProps } from 'react-native';

import { NON_LATIN_LANGUAGES } from '@/i18n/languages';
import { colors, type ColorName } from '@/theme/colors';
import {
  DISPLAY_FALLBACK_SCALE,
  fontFamilies,
  textPresets,
  type TextPreset,
} from '@/theme/typography';

/** Display text is already large, and a single word of it must fit on a narrow screen. */
const MAX_DISPLAY_FONT_SCALE = 1.2;
const UPPERCASE_PRESETS: TextPreset[] = ['screenTitle', 'terminal', 'caption'];

interface AppTextProps extends TextProps {
  preset?: TextPreset;
  color?: ColorName;
}

export function AppText({ preset = 'body', color, style, children, ...props }: AppTextProps) {
  const { language } = useTranslation().i18n;
  const presetStyle = textPresets[preset];
  const isDisplay = presetStyle.fontFamily === fontFamilies.display;
  const isUppercase = UPPERCASE_PRESETS.includes(preset) && typeof children === 'string';

  return (
    <Text
      maxFontSizeMultiplier={isDisplay ? MAX_DISPLAY_FONT_SCALE : undefined}
      lineBreakStrategyIOS="hangul-word"
      {...props}
      style={[
        presetStyle,
        isDisplay &&
          NON_LATIN_LANGUAGES.includes(language) && {
            fontFamily: fontFamilies.semiBold,
            fontSize: Math.round(presetStyle.fontSize * DISPLAY_FALLBACK_SCALE),
          },
        color && { color: colors[color] },
        style,
      ]}
    >
      {/* `textTransform` would follow the device's language, not the interface's (Turkish İ). */}
      {isUppercase ? children.toLocaleUpperCase(language) : children}
    </Text>
  );
}
