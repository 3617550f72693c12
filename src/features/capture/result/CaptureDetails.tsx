import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BookChip, type OpenBookPicker } from '@/components/BookChip';
import { FieldError } from '@/components/FieldError';
import { PageInput } from '@/components/PageInput';
import { describePageRange } from '@/data/describeFieldError';
import { pageFieldSchema, type Book } from '@/data/schemas';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/layout';

import { useCaptureState, useCaptureStore } from '../captureStore';
import { PhotoThumbnail } from '../photo/PhotoThumbnail';
import { useTargetBook } from '../useTargetBook';
import { getActiveCapture } from './selectors';
import { useSavedHighlightUpdates } from './useSavedHighlightUpdates';

const PAGE_FIELD_WIDTH = 92;
/** A larger legend would cover the number. */
const MAX_LEGEND_FONT_SCALE = 1.3;

interface CaptureDetailsProps {
  openBookPicker: OpenBookPicker;
  onOpenPhoto(captureId: string): void;
}

/** The thumbnail and page of the active capture, and the target book. */
export function CaptureDetails({ openBookPicker, onOpenPhoto }: CaptureDetailsProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { setPageField } = useCaptureStore().getState();
  const { targetBook, setTargetBook } = useTargetBook();
  const { commitPageFields, offerBookChange } = useSavedHighlightUpdates();
  const capture = useCaptureState(getActiveCapture);
  const pageField = useCaptureState((state) => capture && state.pageFields[capture.id]);
  if (!capture || !pageField) return null;

  const isDetected = pageField.status === 'detected';
  const isInvalid = !pageFieldSchema.safeParse(pageField.text).success;

  function changeBook(book: Book) {
    setTargetBook(book);
    offerBookChange(book.id);
  }

  return (
    <View style={styles.details}>
      <View style={styles.row}>
        <PhotoThumbnail imageUri={capture.imageUri} onPress={() => onOpenPhoto(capture.id)} />
        <View style={styles.book}>
          <BookChip
            title={targetBook?.title}
            onPress={() => openBookPicker(targetBook?.id ?? null, changeBook)}
          />
        </View>
        <View style={{ width: PAGE_FIELD_WIDTH * fontScale }}>
          <PageInput
            aria-label={t(isDetected ? 'result.pageDetectedLabel' : 'highlight.page')}
            prefix={<AppText preset="metadata">{t('result.pagePrefix')}</AppText>}
            value={pageField.text}
            onChangeText={(text) => setPageField(capture.id, { text, status: 'edited' })}
            onBlur={commitPageFields}
            isInvalid={isInvalid}
          />
          {isDetected && (
            <AppText
              preset="small"
              color="noteText"
              aria-hidden
              maxFontSizeMultiplier={MAX_LEGEND_FONT_SCALE}
              style={styles.detectedLabel}
            >
              {t('result.pageDetected')}
            </AppText>
          )}
        </View>
      </View>
      {isInvalid && <FieldError message={describePageRange(t)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  details: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    gap: spacing.xs,
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  book: { flexGrow: 1, flexBasis: 120 },
  // Interrupts the field's top border, like the legend of a fieldset.
  detectedLabel: {
    position: 'absolute',
    top: -8,
    alignSelf: 'center',
    paddingHorizontal: 3,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
});
