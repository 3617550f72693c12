import { Pressable, StyleSheet, View } from 'react-native';

import type { ToastMessage } from '@/state/messageStore';
import { useMessages } from '@/state/useMessages';
import { colors } from '@/theme/colors';
import { centeredColumn, radii, spacing, TOUCH_TARGET_SIZE } from '@/theme/layout';
import { surfaces } from '@/theme/surfaces';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { CountdownBar } from './CountdownBar';

export function TerminalToast({ toast, durationMs }: { toast: ToastMessage; durationMs: number }) {
  const { hideToast } = useMessages();
  const { title, detail, isError, action, deletedHighlights } = toast;
  const color = isError ? 'danger' : 'accent';

  function handleActionPress() {
    hideToast();
    action?.onPress();
  }

  return (
    <View style={styles.column}>
      <View style={[styles.card, { borderColor: colors[color] }]} testID="toast">
        <View accessible role="alert" style={styles.text}>
          <AppText preset="button" color={color}>{`> ${title}`}</AppText>
          {detail && (
            <AppText preset="metadata" color="text">
              {detail}
            </AppText>
          )}
        </View>
        {action && (
          <Pressable
            role="button"
            aria-label={action.label}
            onPress={handleActionPress}
            // The toast's swipe gesture would take over a tap that moves by more than 2 dp.
            cancelable={false}
            style={({ pressed }) => [styles.action, pressed && surfaces.dimmed]}
            testID="toast-action"
          >
            <Icon icon={action.icon} color="noteText" size={16} />
            <AppText preset="button" color="noteText" style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Pressable>
        )}
        {deletedHighlights && <CountdownBar toast={toast} durationMs={durationMs} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { ...centeredColumn, paddingHorizontal: spacing.lg },
  card: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    borderWidth: 1,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 6px 18px ${colors.scrim}`,
    overflow: 'hidden',
  },
  text: { flex: 1, paddingVertical: spacing.sm },
  action: {
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: '55%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  actionLabel: { flexShrink: 1 },
});
