import type { TextStyle } from 'react-native';

import { colors } from './colors';

/** The PostScript names of the bundled fonts. Weight is chosen by family, never by `fontWeight`. */
export const fontFamilies = {
  regular: 'IBMPlexMono-Regular',
  semiBold: 'IBMPlexMono-SemiBold',
  display: 'VT323-Regular',
} as const;

/** The size of Plex Mono SemiBold, relative to VT323, where it replaces VT323. */
export const DISPLAY_FALLBACK_SCALE = 0.7;

const displayStyle = {
  fontFamily: fontFamilies.display,
  color: colors.accent,
  textShadowColor: colors.accentGlow,
  textShadowRadius: 10,
};
const regularStyle = { fontFamily: fontFamilies.regular, color: colors.text };
const semiBoldStyle = { fontFamily: fontFamilies.semiBold, color: colors.textStrong };
const secondaryStyle = { fontFamily: fontFamilies.regular, color: colors.textSecondary };

export const textPresets = {
  screenTitle: { ...displayStyle, fontSize: 46, lineHeight: 46 },
  terminal: { ...displayStyle, fontSize: 30, lineHeight: 30 },
  heading: { ...semiBoldStyle, fontSize: 24, lineHeight: 30 },
  rowTitle: { ...semiBoldStyle, fontSize: 16, lineHeight: 22 },
  button: { ...semiBoldStyle, fontSize: 14, lineHeight: 20 },
  metadataStrong: { ...semiBoldStyle, fontSize: 13, lineHeight: 18 },
  passage: { ...regularStyle, fontSize: 16, lineHeight: 26 },
  body: { ...regularStyle, fontSize: 15, lineHeight: 22 },
  detail: { ...regularStyle, fontSize: 14, lineHeight: 20 },
  metadata: { ...secondaryStyle, fontSize: 13, lineHeight: 18 },
  small: { ...secondaryStyle, fontSize: 12, lineHeight: 16 },
  caption: { ...secondaryStyle, fontSize: 12, lineHeight: 16, letterSpacing: 1 },
} satisfies Record<string, TextStyle>;

export type TextPreset = keyof typeof textPresets;
