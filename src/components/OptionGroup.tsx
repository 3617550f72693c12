import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/theme/colors';
import { spacing } from '@/theme/layout';
import { surfaces } from '@/theme/surfaces';

import { AppText } from './AppText';

/** A captioned card of `OptionRow`s. */
export function OptionGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.group}>
      <AppText preset="caption" role="heading">
        {title}
      </AppText>
      <View style={[surfaces.card, styles.card]}>
        {Children.map(children, (child, index) => (
          <Fragment>
            {index > 0 && <View style={styles.divider} />}
            {child}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  card: { overflow: 'hidden' },
  divider: { height: 1, marginHorizontal: spacing.md, backgroundColor: colors.border },
});
