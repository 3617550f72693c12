export const colors = {
  background: '#0A110D',
  surface: '#111B15',
  surfaceRaised: '#19271E',
  border: '#273A2E',
  controlBorder: '#578266',
  text: '#A5EFB8',
  textStrong: '#D9FFE2',
  textSecondary: '#7DB890',
  accent: '#7DF29E',
  selection: '#1F4A2F',
  noteText: '#F2D8A0',
  pageNumberText: '#9FDDE3',
  badgeText: '#C9B9F2',
  danger: '#F5A9AE',
  dangerSurface: '#3D2023',
  noticeBorder: '#8A7A52',
  accentGlow: '#7DF29E59',
  nativeSelection: '#7DF29E4D',
  cameraControl: '#0A110DE6',
  scrim: '#000000B3',
  scanline: '#000000',
  nearlyTransparent: '#00000001',
  transparent: '#00000000',
} as const;

export type ColorName = keyof typeof colors;

export const SCANLINE_OPACITY = 0.13;

export const coverColors = [
  colors.accent,
  colors.noteText,
  colors.badgeText,
  colors.pageNumberText,
  colors.danger,
  '#F5BFA0',
] as const;
