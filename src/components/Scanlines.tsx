import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Pattern, Rect } from 'react-native-svg';

import { colors, SCANLINE_OPACITY } from '@/theme/colors';
import { fillParent } from '@/theme/layout';

const SCANLINE_PITCH = 3;
/** A wide tile keeps the number of repeats low. */
const TILE_WIDTH = 256;

export function Scanlines() {
  return (
    <View style={styles.layer} aria-hidden testID="scanlines">
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id="scanline"
            width={TILE_WIDTH}
            height={SCANLINE_PITCH}
            patternUnits="userSpaceOnUse"
          >
            <Rect width={TILE_WIDTH} height={1} fill={colors.scanline} opacity={SCANLINE_OPACITY} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#scanline)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...fillParent, pointerEvents: 'none' },
});
