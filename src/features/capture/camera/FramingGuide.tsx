import { StyleSheet, View } from 'react-native';

import { colors } from '@/theme/colors';

const STROKE_WIDTH = 2;

export function FramingGuide() {
  return (
    <View style={styles.guide}>
      <View style={[styles.corner, styles.top, styles.left]} />
      <View style={[styles.corner, styles.top, styles.right]} />
      <View style={[styles.corner, styles.bottom, styles.left]} />
      <View style={[styles.corner, styles.bottom, styles.right]} />
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { flex: 1, pointerEvents: 'none' },
  corner: { position: 'absolute', width: 26, height: 26, borderColor: colors.accent },
  top: { top: 0, borderTopWidth: STROKE_WIDTH },
  bottom: { bottom: 0, borderBottomWidth: STROKE_WIDTH },
  left: { left: 0, borderLeftWidth: STROKE_WIDTH },
  right: { right: 0, borderRightWidth: STROKE_WIDTH },
});
