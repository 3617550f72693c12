import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { centeredColumn, spacing } from '@/theme/layout';

import { AppText } from './AppText';
import { Cursor } from './Cursor';

interface TerminalMessageProps {
  title: string;
  detail: string;
  illustration?: ReactNode;
  /** Sits above the message and scrolls with it. */
  header?: ReactNode;
  /** The actions that resolve the state. */
  children?: ReactNode;
}

/** Fills its parent with an empty, blocked or failed state. */
export function TerminalMessage(props: TerminalMessageProps) {
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      {props.header}
      <View style={styles.message}>
        {props.illustration}
        <AppText preset="terminal" role="heading" aria-label={props.title}>
          {`> ${props.title}`}
          <Cursor />
        </AppText>
        <AppText preset="detail" color="textSecondary">
          {props.detail}
        </AppText>
        {props.children && <View style={styles.actions}>{props.children}</View>}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  message: {
    ...centeredColumn,
    maxWidth: 480,
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xl,
    gap: spacing.lg,
  },
  actions: { gap: spacing.md },
});
