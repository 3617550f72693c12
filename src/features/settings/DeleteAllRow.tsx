import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { OptionRow } from '@/components/OptionRow';
import { useSheets } from '@/state/useSheets';

import { DeleteAllSheet } from './DeleteAllSheet';

export function DeleteAllRow() {
  const { t } = useTranslation();
  const { openSheet } = useSheets();

  return (
    <OptionRow
      icon={Trash2}
      label={t('settings.deleteAll')}
      isDestructive
      onPress={() => openSheet('deleteAll', <DeleteAllSheet />)}
      testID="delete-all-row"
    />
  );
}
