import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Image from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Screen } from '@/components/Screen';
import { TerminalMessage } from '@/components/TerminalMessage';
import { TopBar } from '@/components/TopBar';
import { useServices } from '@/services/Services';
import { useMessages } from '@/state/useMessages';

const MESSAGE_KEYS = {
  asking: ['camera.askingTitle', 'camera.permissionDetail'],
  denied: ['camera.deniedTitle', 'camera.permissionDetail'],
  restricted: ['camera.deniedTitle', 'camera.restrictedDetail'],
  'no-camera': ['camera.noCameraTitle', 'camera.noCameraDetail'],
  failed: ['camera.failedTitle', 'camera.failedDetail'],
} as const;

interface CameraBlockerProps {
  reason: keyof typeof MESSAGE_KEYS;
  onChoosePhoto(): unknown;
  onRetry(): void;
  onBack?: () => void;
}

/** Explains why there is no viewfinder, and offers what still works. */
export function CameraBlocker({ reason, onChoosePhoto, onRetry, onBack }: CameraBlockerProps) {
  const { t } = useTranslation();
  const { camera } = useServices();
  const { showError } = useMessages();
  const [titleKey, detailKey] = MESSAGE_KEYS[reason];
  const isPhotoOnlyOption = reason === 'restricted' || reason === 'no-camera';

  function openSettings() {
    camera.openSettings().catch((error) => showError(error, 'settingsFailed'));
  }

  return (
    <Screen>
      {onBack && <TopBar onBack={onBack} />}
      <TerminalMessage
        title={t(titleKey)}
        detail={t(detailKey)}
        illustration={
          <Icon icon={reason === 'asking' ? Camera : CameraOff} color="noteText" size={48} />
        }
      >
        {reason === 'denied' && (
          <Button
            variant="primary"
            label={t('camera.openSettings')}
            onPress={openSettings}
            testID="open-settings-button"
          />
        )}
        {reason === 'failed' && (
          <Button variant="primary" label={t('common.retry')} onPress={onRetry} />
        )}
        <Button
          variant={isPhotoOnlyOption ? 'primary' : 'secondary'}
          icon={Image}
          label={t('camera.choosePhoto')}
          onPress={onChoosePhoto}
          testID="choose-photo-button"
        />
      </TerminalMessage>
    </Screen>
  );
}
