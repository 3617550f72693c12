import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ProgressMeter } from '@/components/ProgressMeter';
import { useStores } from '@/state/stores';

export function ExportProgress() {
  const { t } = useTranslation();
  const percent = useStore(useStores().exportStore, (state) => state.archivePercent);
  return percent !== null && <ProgressMeter label={t('export.running')} percent={percent} />;
}
