import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, type PressableProps } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import type { TextRange } from '@/lib/TextRange';
import { colors } from '@/theme/colors';
import { spacing, TOUCH_TARGET_SIZE } from '@/theme/layout';
import { surfaces } from '@/theme/surfaces';
import { textPresets } from '@/theme/typography';

import { useCaptureState } from '../captureStore';
import { containsRange } from './sentenceSelection';

interface SentenceRowProps extends Pick<PressableProps, 'onPress' | 'onLayout'> {
  range: TextRange;
  text: string;
  isSaved: boolean;
}

/** Subscribes to the selection itself, so that a tap renders only the rows that it changes. */
export function SentenceRow({ range, text, isSaved, ...props }: SentenceRowProps) {
  const { t } = useTranslation();
  const isSelected = useCaptureState((state) => containsRange(state.selection, range));

  return (
    <Pressable
      {...props}
      role="checkbox"
      aria-checked={isSelected}
      aria-label={isSaved ? t('result.savedSentence', { sentence: text }) : text}
      style={({ pressed }) => [
        styles.row,
        pressed && surfaces.pressed,
        isSelected && styles.selected,
      ]}
      testID="sentence"
    >
      <View style={styles.marker}>
        {isSaved ? (
          <Icon icon={Check} color="accent" size={16} />
        ) : (
          <AppText color={isSelected ? 'accent' : 'textSecondary'} allowFontScaling={false}>
            {isSelected ? '>' : '·'}
          </AppText>
        )}
      </View>
      <AppText preset="passage" color={isSelected ? 'textStrong' : 'text'} style={styles.text}>
        {text}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    paddingVertical: spacing.sm,
    paddingRight: spacing.lg,
  },
  selected: { backgroundColor: colors.selection },
  marker: {
    width: 36,
    height: textPresets.passage.lineHeight,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1 },
});
