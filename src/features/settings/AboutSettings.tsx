import Scale from 'lucide-react-native/icons/scale';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { OptionGroup } from '@/components/OptionGroup';
import { OptionRow } from '@/components/OptionRow';
import { spacing } from '@/theme/layout';

export function AboutSettings({ onOpenLicenses }: { onOpenLicenses(): void }) {
  const { t } = useTranslation();

  return (
    <>
      <View style={styles.statement}>
        <Icon icon={WifiOff} color="textSecondary" size={18} />
        <AppText preset="metadata" style={styles.text}>
          {t('settings.offline')}
        </AppText>
      </View>
      <OptionGroup title={t('settings.about')}>
        <OptionRow
          icon={Scale}
          label={t('settings.licenses')}
          onPress={onOpenLicenses}
          testID="licenses-row"
        />
      </OptionGroup>
    </>
  );
}

const styles = StyleSheet.create({
  statement: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
