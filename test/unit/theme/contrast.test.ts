import { colors, coverColors, SCANLINE_OPACITY, type ColorName } from '@/theme/colors';

/** Red, green and blue, each from 0 to 1. */
type Rgb = number[];

interface Surface {
  name: string;
  fill: Rgb;
  textColors: ColorName[];
}

/** WCAG 2.2, success criterion 1.4.3. */
const MIN_CONTRAST_RATIO = 4.5;
/** The opacity of the `tint` layer in `BookCover`. */
const COVER_TINT_OPACITY = 0.15;
/** The brightest image that the viewfinder can show. */
const WHITE: Rgb = [1, 1, 1];
const BLACK: Rgb = [0, 0, 0];

/** Parses `#RRGGBB` or `#RRGGBBAA`. */
function parseColor(hex: string): { rgb: Rgb; alpha: number } {
  const channels = (hex.match(/\w\w/g) ?? []).map((digits) => parseInt(digits, 16) / 255);
  return { rgb: channels.slice(0, 3), alpha: channels[3] ?? 1 };
}

function getRgb(name: ColorName): Rgb {
  return parseColor(colors[name]).rgb;
}

function blendColor(hex: string, backdrop: Rgb, opacity = 1): Rgb {
  const { rgb, alpha } = parseColor(hex);
  const weight = alpha * opacity;
  return rgb.map((channel, index) => channel * weight + (backdrop[index] ?? 0) * (1 - weight));
}

function applyScanline(rgb: Rgb): Rgb {
  return blendColor(colors.scanline, rgb, SCANLINE_OPACITY);
}

function getLuminance(rgb: Rgb): number {
  const [red = 0, green = 0, blue = 0] = rgb.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first: Rgb, second: Rgb): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const BASE_SURFACE_NAMES: ColorName[] = ['background', 'surface', 'surfaceRaised'];
const BASE_TEXT_COLORS: ColorName[] = [
  'text',
  'textStrong',
  'textSecondary',
  'accent',
  'noteText',
  'pageNumberText',
  'badgeText',
  'danger',
];

const SURFACES: Surface[] = [
  ...BASE_SURFACE_NAMES.map((name) => ({ name, fill: getRgb(name), textColors: BASE_TEXT_COLORS })),
  { name: 'selection', fill: getRgb('selection'), textColors: ['text', 'textStrong', 'accent'] },
  { name: 'a primary button', fill: getRgb('accent'), textColors: ['background'] },
  { name: 'a danger button', fill: getRgb('danger'), textColors: ['background'] },
  {
    name: 'a camera control over a white page',
    fill: blendColor(colors.cameraControl, WHITE),
    textColors: ['textStrong', 'noteText'],
  },
  {
    name: 'the native selection in recognized text',
    fill: blendColor(colors.nativeSelection, getRgb('background')),
    textColors: ['text'],
  },
  {
    name: 'the native selection in a field',
    fill: blendColor(colors.nativeSelection, getRgb('surface')),
    textColors: ['text', 'textStrong', 'noteText', 'pageNumberText'],
  },
];

const textPairs = SURFACES.flatMap(({ name, fill, textColors }) =>
  textColors.map((color) => ({ name: `${color} on ${name}`, text: getRgb(color), fill })),
);

/** Omits the book picker's checked row: cover initials are decorative, which WCAG exempts. */
const coverPairs = BASE_SURFACE_NAMES.flatMap((surfaceName) =>
  coverColors.map((color) => ({
    name: `cover initials in ${color} on ${surfaceName}`,
    text: parseColor(color).rgb,
    fill: blendColor(color, getRgb(surfaceName), COVER_TINT_OPACITY),
  })),
);

describe('getContrastRatio', () => {
  test('is 21 for black on white', () => {
    expect(getContrastRatio(BLACK, WHITE)).toBeCloseTo(21);
  });

  test('is 4.54 for #767676 on white', () => {
    expect(getContrastRatio(parseColor('#767676').rgb, WHITE)).toBeCloseTo(4.54);
  });
});

describe.each([...textPairs, ...coverPairs])('$name', ({ text, fill }) => {
  test('has a contrast of at least 4.5:1', () => {
    expect(getContrastRatio(text, fill)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  test('has a contrast of at least 4.5:1 under a scanline', () => {
    const ratio = getContrastRatio(applyScanline(text), applyScanline(fill));

    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});
