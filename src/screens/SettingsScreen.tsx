import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { OptionGroup } from '@/components/OptionGroup';
import { Screen } from '@/components/Screen';
import { ScreenHeading } from '@/components/ScreenHeading';
import { BackupRow } from '@/features/backup/BackupRow';
import { RestoreRow } from '@/features/backup/RestoreRow';
import { AboutSettings } from '@/features/settings/AboutSettings';
import { DeleteAllRow } from '@/features/settings/DeleteAllRow';
import { ExportSettings } from '@/features/settings/ExportSettings';
import { InterfaceSettings } from '@/features/settings/InterfaceSettings';
import { APP_NAME, APP_VERSION } from '@/lib/appInfo';
import type { TabScreenProps } from '@/navigation/types';
import { spacing } from '@/theme/layout';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>) {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content} indicatorStyle="white">
        <ScreenHeading caption={`${APP_NAME} · ${APP_VERSION}`} title={t('tabs.settings')} />
        <InterfaceSettings />
        <ExportSettings />
        <OptionGroup title={t('settings.data')}>
          <BackupRow />
          <RestoreRow />
          <DeleteAllRow />
        </OptionGroup>
        <AboutSettings onOpenLicenses={() => navigation.navigate('Licenses')} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg, gap: spacing.md },
});
