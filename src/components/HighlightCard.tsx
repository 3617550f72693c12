import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
// React Native's Pressable would also fire at the end of a swipe.
import { Pressable } from 'react-native-gesture-handler';

import type { Highlight } from '@/data/schemas';
import { formatPage } from '@/i18n/formatPage';
import { useDateFormatter } from '@/i18n/useDateFormatter';
import { spacing } from '@/theme/layout';
import { surfaces } from '@/theme/surfaces';

import { AppText } from './AppText';
import { Badge } from './Badge';
import { NoteLine } from './NoteLine';

const EXCERPT_LINE_COUNT = 6;

interface HighlightCardProps extends AccessibilityProps {
  highlight: Highlight;
  onPress(): void;
}

export function HighlightCard({ highlight, onPress, ...props }: HighlightCardProps) {
  const { t } = useTranslation();
  const { formatDay } = useDateFormatter();
  const { page, kind, text, note, createdAt } = highlight;
  const pageLabel = formatPage(t, page);
  const kindLabel = kind === 'page' && t('highlight.fullPage');
  const dateLabel = formatDay(createdAt);

  return (
    <Pressable
      {...props}
      // This Pressable passes its props to a native view, which does not know `aria-label`.
      accessibilityRole="button"
      accessibilityLabel={[pageLabel, kindLabel, text, note, dateLabel].filter(Boolean).join(', ')}
      onPress={onPress}
      style={({ pressed }) => [surfaces.card, styles.card, pressed && surfaces.pressed]}
      testID="highlight-card"
    >
      <View style={styles.header}>
        {pageLabel && (
          <AppText preset="metadataStrong" color="pageNumberText">
            {pageLabel}
          </AppText>
        )}
        {kindLabel && <Badge label={kindLabel} color="badgeText" isUppercase />}
        <AppText preset="metadata" style={styles.date}>
          {dateLabel}
        </AppText>
      </View>
      <AppText numberOfLines={EXCERPT_LINE_COUNT}>{text}</AppText>
      {note !== '' && <NoteLine>{note}</NoteLine>}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, gap: spacing.sm },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  date: { marginLeft: 'auto' },
});
