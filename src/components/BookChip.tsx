import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import type { Book } from '@/data/schemas';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';
import { surfaces } from '@/theme/surfaces';

import { AppText } from './AppText';
import { Icon } from './Icon';

/** Screens pass the library feature's picker to the features that show a chip. */
export type OpenBookPicker = (selectedBookId: string | null, onPick: (book: Book) => void) => void;

interface BookChipProps {
  title: string | undefined;
  onPress(): void;
  /** Draws an opaque pill, for use above the viewfinder. */
  isFloating?: boolean;
}

export function BookChip({ title, onPress, isFloating }: BookChipProps) {
  const { t } = useTranslation();

  return (
    <Pressable
      role="button"
      aria-label={title ? t('bookPicker.chipLabel', { title }) : t('bookPicker.title')}
      onPress={onPress}
      style={({ pressed }) => [
        surfaces.control,
        styles.chip,
        isFloating && styles.floating,
        pressed && surfaces.pressed,
      ]}
      testID="book-chip"
    >
      <Icon icon={BookOpen} size={18} />
      <AppText
        preset="detail"
        color={title ? 'textStrong' : 'noteText'}
        numberOfLines={2}
        style={styles.title}
      >
        {title ?? t('bookPicker.title')}
      </AppText>
      <Icon icon={ChevronDown} size={16} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: spacing.md },
  floating: {
    maxWidth: '100%',
    borderRadius: radii.round,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.cameraControl,
  },
  title: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
});
