import Languages from 'lucide-react-native/icons/languages';
import Monitor from 'lucide-react-native/icons/monitor';
import { useTranslation } from 'react-i18next';

import { OptionGroup } from '@/components/OptionGroup';
import { LANGUAGE_NAMES, LANGUAGES } from '@/i18n/languages';

import { ChoiceSettingRow } from './ChoiceSettingRow';
import { ToggleSettingRow } from './ToggleSettingRow';

export function InterfaceSettings() {
  const { t } = useTranslation();

  return (
    <OptionGroup title={t('settings.interface')}>
      <ChoiceSettingRow
        settingKey="languageOverride"
        icon={Languages}
        label={t('settings.language')}
        choices={[
          { value: null, label: t('settings.automatic') },
          ...LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language] })),
        ]}
        testID="language-row"
      />
      <ToggleSettingRow
        settingKey="scanlines"
        icon={Monitor}
        label={t('settings.scanlines')}
        testID="scanlines-row"
      />
    </OptionGroup>
  );
}
