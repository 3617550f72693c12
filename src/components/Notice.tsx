import { StyleSheet, View } from 'react-native';

import { colors } from '@/theme/colors';
import { spacing } from '@/theme/layout';
import { surfaces } from '@/theme/surfaces';

import { AppText } from './AppText';

export function Notice({ message }: { message: string }) {
  return (
    <View style={[surfaces.card, styles.notice]}>
      <AppText preset="detail" color="noteText" role="alert">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderColor: colors.noticeBorder, padding: spacing.md },
});
