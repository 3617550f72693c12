import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { describeError, type ErrorMessageKey } from '@/i18n/describeError';

import { Button } from './Button';
import { Icon } from './Icon';
import { TerminalMessage } from './TerminalMessage';

interface ErrorMessageProps {
  error: unknown;
  fallbackKey: ErrorMessageKey;
  onRetry(): unknown;
}

export function ErrorMessage({ error, fallbackKey, onRetry }: ErrorMessageProps) {
  const { t } = useTranslation();

  return (
    <TerminalMessage
      {...describeError(t, error, fallbackKey)}
      illustration={<Icon icon={TriangleAlert} color="danger" size={44} />}
    >
      <Button variant="primary" icon={RotateCcw} label={t('common.retry')} onPress={onRetry} />
    </TerminalMessage>
  );
}
