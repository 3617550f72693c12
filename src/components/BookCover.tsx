import { StyleSheet, Text, View } from 'react-native';

import { fillParent, radii } from '@/theme/layout';
import { DISPLAY_FALLBACK_SCALE, fontFamilies } from '@/theme/typography';

import { getCoverDesign } from './getCoverDesign';

const ASPECT_RATIO = 1.4;
/** Basic Latin to Latin Extended-A. */
const DISPLAY_FONT_COVERAGE = /^[ -ſ]*$/;

interface BookCoverProps {
  book: { id: string; title: string };
  width: number;
}

export function BookCover({ book, width }: BookCoverProps) {
  const { color, initials, barLevels } = getCoverDesign(book);
  const height = Math.round(width * ASPECT_RATIO);
  const displaySize = width * 0.54;
  const font = DISPLAY_FONT_COVERAGE.test(initials)
    ? { fontFamily: fontFamilies.display, fontSize: displaySize }
    : { fontFamily: fontFamilies.semiBold, fontSize: displaySize * DISPLAY_FALLBACK_SCALE * 0.9 };

  return (
    <View aria-hidden style={[styles.cover, { width, height }]}>
      <View style={[styles.tint, { backgroundColor: color }]} />
      <View style={[styles.outline, { borderColor: color }]} />
      <View style={[styles.spine, { backgroundColor: color }]} />
      <View style={styles.face}>
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.initials, font, { color, lineHeight: height * 0.62 }]}
        >
          {initials}
        </Text>
        <View style={styles.bars}>
          {barLevels.map((level, index) => (
            <View
              key={index}
              style={[styles.bar, { height: level * height * 0.1, backgroundColor: color }]}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { flexDirection: 'row', borderRadius: radii.badge, overflow: 'hidden' },
  tint: { ...fillParent, opacity: 0.15 },
  outline: { ...fillParent, borderWidth: 1, borderRadius: radii.badge, opacity: 0.45 },
  spine: { width: '9%' },
  face: { flex: 1, justifyContent: 'space-between' },
  initials: { marginLeft: '14%' },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 1, padding: 1, opacity: 0.5 },
  bar: { flex: 1 },
});
