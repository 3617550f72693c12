import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/sheet/Sheet';
import { useCurrentSheet } from '@/components/sheet/SheetContext';
import type { LibrarySnapshot, RestoreSummary } from '@/data/LibraryRepository';
import { useLibraryMutations } from '@/data/queries/library';
import { formatLibraryCounts } from '@/i18n/formatLibraryCounts';
import { useMessages } from '@/state/useMessages';
import { spacing } from '@/theme/layout';
import { surfaces } from '@/theme/surfaces';

import { useProgressSheet } from './useProgressSheet';

function CountCard({ caption, counts }: { caption: string; counts: string }) {
  return (
    <View accessible style={[surfaces.card, styles.card]}>
      <AppText preset="caption">{caption}</AppText>
      <AppText preset="rowTitle">{counts}</AppText>
    </View>
  );
}

interface RestoreSheetProps {
  snapshot: LibrarySnapshot;
  summary: RestoreSummary;
}

/** Shows what a restore will do before it writes. */
export function RestoreSheet({ snapshot, summary }: RestoreSheetProps) {
  const { t } = useTranslation();
  const { closeSheet } = useCurrentSheet();
  const { showToast, hideToast, showError } = useMessages();
  const { restoreSnapshot } = useLibraryMutations();
  const runWithProgress = useProgressSheet();
  const hasAdditions = summary.addedBookCount + summary.addedHighlightCount > 0;
  const hasDifferences = summary.differingBookCount + summary.differingHighlightCount > 0;

  async function handleRestore() {
    // Ends a pending Undo offer, whose rows the backup may hold too.
    hideToast();
    try {
      const result = await runWithProgress(t('backup.restoring'), (onProgress) =>
        restoreSnapshot(snapshot, onProgress),
      );
      closeSheet();
      const detail = formatLibraryCounts(t, result.addedBookCount, result.addedHighlightCount);
      showToast({ title: t('backup.restored'), detail });
    } catch (error) {
      showError(error, 'restoreFailed');
    }
  }

  const footer = hasAdditions ? (
    <ButtonRow>
      <Button label={t('common.cancel')} onPress={closeSheet} />
      <Button variant="primary" label={t('backup.confirm')} onPress={handleRestore} />
    </ButtonRow>
  ) : (
    <Button variant="primary" label={t('common.done')} onPress={closeSheet} />
  );

  return (
    <Sheet title={t('backup.restore')} footer={footer}>
      <CountCard
        caption={t('backup.toAdd')}
        counts={formatLibraryCounts(t, summary.addedBookCount, summary.addedHighlightCount)}
      />
      {hasDifferences && (
        <CountCard
          caption={t('backup.differing')}
          counts={formatLibraryCounts(
            t,
            summary.differingBookCount,
            summary.differingHighlightCount,
          )}
        />
      )}
      <Notice message={t(hasAdditions ? 'backup.returnNotice' : 'backup.nothingToAdd')} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, gap: spacing.xs },
});
