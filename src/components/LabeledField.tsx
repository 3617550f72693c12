import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { InputBox, type InputBoxProps } from './InputBox';

interface LabeledControlProps {
  label: string;
  children: ReactNode;
  style?: ViewStyle;
}

/** The caption is visual only; the control has its own accessibility label. */
export function LabeledControl({ label, children, style }: LabeledControlProps) {
  return (
    <View style={[styles.field, style]}>
      <AppText preset="caption" aria-hidden>
        {label}
      </AppText>
      {children}
    </View>
  );
}

interface LabeledFieldProps extends InputBoxProps {
  label: string;
  errorMessage?: string;
}

export function LabeledField({ label, errorMessage, ...props }: LabeledFieldProps) {
  return (
    <LabeledControl label={label}>
      <InputBox {...props} aria-label={label} isInvalid={errorMessage !== undefined} />
      {errorMessage && <FieldError message={errorMessage} />}
    </LabeledControl>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
