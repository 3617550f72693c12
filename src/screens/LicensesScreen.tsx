import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { TopBar } from '@/components/TopBar';
import { LicenseList } from '@/features/settings/LicenseList';
import type { StackScreenProps } from '@/navigation/types';

export function LicensesScreen({ navigation }: StackScreenProps<'Licenses'>) {
  const { t } = useTranslation();

  return (
    <Screen>
      <TopBar title={t('settings.licenses')} onBack={navigation.goBack} />
      <LicenseList />
    </Screen>
  );
}
