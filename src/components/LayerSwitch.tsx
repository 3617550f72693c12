import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Shows one of `layers`, and is always as tall as the tallest of them. */
export function LayerSwitch({
  layers,
  visibleIndex,
}: {
  layers: ReactNode[];
  visibleIndex: number;
}) {
  return (
    <View style={styles.stack}>
      {layers.map((layer, index) => (
        <View
          key={index}
          aria-hidden={index !== visibleIndex}
          style={[
            styles.layer,
            index > 0 && styles.overlapping,
            index !== visibleIndex && styles.hidden,
          ]}
        >
          {layer}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'row' },
  layer: { width: '100%', justifyContent: 'center', zIndex: 1 },
  overlapping: { marginLeft: '-100%' },
  hidden: { opacity: 0, zIndex: 0, pointerEvents: 'none' },
});
