import Library from 'lucide-react-native/icons/library';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { TerminalMessage } from '@/components/TerminalMessage';
import { useIsShortWindow } from '@/lib/useIsShortWindow';

export function EmptyLibrary({ header, onScan }: { header: ReactNode; onScan(): void }) {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();

  return (
    <TerminalMessage
      header={header}
      title={t('library.emptyTitle')}
      detail={t('library.emptyDetail')}
      illustration={!isShortWindow && <Icon icon={Library} color="textSecondary" size={44} />}
    >
      <Button
        variant="primary"
        icon={ScanText}
        label={t('tabs.scan')}
        onPress={onScan}
        testID="empty-library-scan-button"
      />
    </TerminalMessage>
  );
}
