import { StyleSheet } from 'react-native';

import { colors } from '@/theme/colors';
import { spacing } from '@/theme/layout';
import { fontFamilies } from '@/theme/typography';

import { InputBox, type InputBoxProps } from './InputBox';

export function PageInput(props: InputBoxProps) {
  return (
    <InputBox
      {...props}
      keyboardType="number-pad"
      returnKeyType="done"
      selectTextOnFocus
      style={styles.input}
      testID="page-input"
    />
  );
}

const styles = StyleSheet.create({
  input: {
    fontFamily: fontFamilies.semiBold,
    color: colors.pageNumberText,
    paddingRight: spacing.xs,
  },
});
