import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, useState, type ComponentType, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors } from '@/theme/colors';
import { spacing, TOUCH_TARGET_SIZE } from '@/theme/layout';
import { surfaces, textInputTheme } from '@/theme/surfaces';
import { fontFamilies, textPresets } from '@/theme/typography';

import { SheetContext } from './sheet/SheetContext';

type NativeInputProps = TextInputProps & { ref?: Ref<TextInput> };

export interface InputBoxProps extends Omit<NativeInputProps, 'onFocus'> {
  isInvalid?: boolean;
  prefix?: ReactNode;
  suffix?: ReactNode;
}

/** A bordered text input that shows focus and validity. */
export function InputBox({ isInvalid, prefix, suffix, style, ...props }: InputBoxProps) {
  const [isFocused, setIsFocused] = useState(false);
  // A sheet moves above the keyboard only for its own input component.
  const isInSheet = useContext(SheetContext) !== null;
  const Input = (isInSheet ? BottomSheetTextInput : TextInput) as ComponentType<NativeInputProps>;

  return (
    <View
      style={[
        surfaces.control,
        styles.box,
        isFocused && surfaces.focused,
        isInvalid && surfaces.invalid,
      ]}
    >
      {prefix && <View style={styles.prefix}>{prefix}</View>}
      <Input
        {...textInputTheme}
        {...props}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          props.onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, style]}
      />
      {suffix}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center' },
  prefix: { marginLeft: spacing.md, marginRight: -spacing.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE - 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    // No `lineHeight`: it pushes the text of a single-line input off center on iOS.
    fontFamily: fontFamilies.regular,
    fontSize: textPresets.body.fontSize,
    color: colors.textStrong,
  },
  multiline: {
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    lineHeight: textPresets.body.lineHeight,
    textAlignVertical: 'top',
  },
});
