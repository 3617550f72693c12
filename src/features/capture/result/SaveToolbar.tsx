import FilePlus from 'lucide-react-native/icons/file-plus';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { OpenBookPicker } from '@/components/BookChip';
import { BottomBar } from '@/components/BottomBar';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { LayerSwitch } from '@/components/LayerSwitch';
import { useSetting } from '@/state/useSettings';
import { spacing } from '@/theme/layout';

import { useCaptureState } from '../captureStore';
import { SavedHighlightsButton } from './SavedHighlightsButton';
import { getSelectedPassage } from './selectors';
import { useSaveActions } from './useSaveActions';

interface SaveToolbarProps {
  openBookPicker: OpenBookPicker;
  onEditHighlight(highlightId: string): void;
  onAddPage(): void;
}

export function SaveToolbar({ openBookPicker, onEditHighlight, onAddPage }: SaveToolbarProps) {
  const { t } = useTranslation();
  const selectionMode = useSetting('selectionMode');
  const hasSelection = useCaptureState((state) => getSelectedPassage(state) !== null);
  const actions = useSaveActions({ openBookPicker, onEditHighlight });

  const hint = (
    <View style={styles.hintRow}>
      <AppText preset="metadata" style={styles.hint}>
        {t(selectionMode === 'drag' ? 'result.dragHint' : 'result.sentenceHint')}
      </AppText>
      <SavedHighlightsButton onEditHighlight={onEditHighlight} />
    </View>
  );

  const selectionButtons = (
    <ButtonRow>
      <Button
        label={t('result.saveWithNote')}
        isDisabled={!hasSelection}
        onPress={actions.saveWithNote}
        testID="save-with-note-button"
      />
      <Button
        variant="primary"
        label={t('common.save')}
        isDisabled={!hasSelection}
        onPress={actions.saveSelection}
        testID="save-selection-button"
      />
    </ButtonRow>
  );

  return (
    <BottomBar contentStyle={styles.bar}>
      {/* A constant height keeps the text from moving under the finger. */}
      <LayerSwitch layers={[hint, selectionButtons]} visibleIndex={hasSelection ? 1 : 0} />
      <View style={styles.pageActions}>
        <Button
          variant="plain"
          icon={FileText}
          label={t('result.savePage')}
          onPress={actions.savePage}
          testID="save-page-button"
        />
        <Button variant="plain" icon={FilePlus} label={t('result.addPage')} onPress={onAddPage} />
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.xs, paddingBottom: 0 },
  hintRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  hint: { flex: 1 },
  pageActions: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
});
