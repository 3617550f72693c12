import Hash from 'lucide-react-native/icons/hash';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { OptionGroup } from '@/components/OptionGroup';

import { ChoiceSettingRow } from './ChoiceSettingRow';
import { ToggleSettingRow } from './ToggleSettingRow';

export function ExportSettings() {
  const { t } = useTranslation();

  return (
    <OptionGroup title={t('settings.export')}>
      <ToggleSettingRow
        settingKey="exportIncludeNotes"
        icon={MessageSquareText}
        label={t('settings.includeNotes')}
        testID="include-notes-row"
      />
      <ToggleSettingRow
        settingKey="exportIncludePages"
        icon={Hash}
        label={t('settings.includePages')}
        testID="include-pages-row"
      />
      <ChoiceSettingRow
        settingKey="exportDestination"
        icon={Share}
        label={t('settings.destination')}
        choices={[
          {
            value: 'share',
            label: t('settings.destinationShare'),
            detail: t('settings.destinationShareDetail'),
          },
          {
            value: 'save',
            label: t('settings.destinationSave'),
            detail: t('settings.destinationSaveDetail'),
          },
        ]}
        testID="export-destination-row"
      />
    </OptionGroup>
  );
}
