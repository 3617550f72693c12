import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSinglePress } from '@/lib/useSinglePress';
import { spacing } from '@/theme/layout';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface TopBarProps {
  title?: string;
  onBack(): void;
  /** Icon buttons at the trailing edge. */
  children?: ReactNode;
}

export function TopBar({ title, onBack, children }: TopBarProps) {
  const { t } = useTranslation();
  const handleBack = useSinglePress(onBack);

  return (
    <View style={styles.bar}>
      <IconButton
        icon={ChevronLeft}
        label={t('common.back')}
        onPress={handleBack}
        testID="back-button"
      />
      <View style={styles.title}>
        {title && (
          <AppText preset="rowTitle" role="heading" numberOfLines={2}>
            {title}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  title: { flex: 1 },
});
