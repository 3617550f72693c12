import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OpenBookPicker } from '@/components/BookChip';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { useSetting } from '@/state/useSettings';
import { spacing } from '@/theme/layout';

import { useCaptureState } from '../captureStore';
import { CaptureDetails } from './CaptureDetails';
import { DragSelector } from './DragSelector';
import { SaveToolbar } from './SaveToolbar';
import { SelectionModeSwitch } from './SelectionModeSwitch';
import { getLastCaptureOffset } from './selectors';
import { SentenceSelector } from './SentenceSelector';

interface RecognizedResultProps {
  openBookPicker: OpenBookPicker;
  onRetake(): void;
  onDone(): void;
  onAddPage(): void;
  onOpenPhoto(captureId: string): void;
  onEditHighlight(highlightId: string): void;
}

export function RecognizedResult(props: RecognizedResultProps) {
  const { openBookPicker } = props;
  const { t } = useTranslation();
  const text = useCaptureState((state) => state.joinedPages.text);
  const initialOffset = useCaptureState(getLastCaptureOffset);
  const lastCaptureId = useCaptureState((state) => state.captureIds.at(-1));
  const Selector = useSetting('selectionMode') === 'drag' ? DragSelector : SentenceSelector;

  const footer = (
    <SaveToolbar
      openBookPicker={openBookPicker}
      onEditHighlight={props.onEditHighlight}
      onAddPage={props.onAddPage}
    />
  );

  return (
    <Screen footer={footer}>
      <View style={styles.topBar}>
        <View style={styles.leading}>
          <Button
            variant="plain"
            icon={RotateCcw}
            label={t('result.retake')}
            onPress={props.onRetake}
            testID="retake-button"
          />
        </View>
        <SelectionModeSwitch />
        <View style={styles.trailing}>
          <Button
            variant="plain"
            label={t('common.done')}
            onPress={props.onDone}
            testID="done-button"
          />
        </View>
      </View>
      <CaptureDetails openBookPicker={openBookPicker} onOpenPhoto={props.onOpenPhoto} />
      <Selector key={lastCaptureId} text={text} initialOffset={initialOffset} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  topBar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  leading: { flexGrow: 1, alignItems: 'flex-start' },
  trailing: { flexGrow: 1, alignItems: 'flex-end' },
});
