import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/layout';

import { AppText } from './AppText';

export function ScreenHeading({ caption, title }: { caption: string; title: string }) {
  return (
    <View style={styles.heading}>
      <AppText preset="caption">{caption}</AppText>
      <AppText preset="screenTitle" role="heading">
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.md, gap: 2 },
});
