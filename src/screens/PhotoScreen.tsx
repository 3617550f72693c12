import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { TopBar } from '@/components/TopBar';
import { PhotoPager } from '@/features/capture/photo/PhotoPager';
import { useCaptureImageUri } from '@/features/capture/photo/useCaptureImageUri';
import { ZoomablePhoto } from '@/features/capture/photo/ZoomablePhoto';
import type { StackScreenProps } from '@/navigation/types';

export function PhotoScreen({ navigation, route }: StackScreenProps<'Photo'>) {
  const { t } = useTranslation();
  const imageUri = useCaptureImageUri(route.params.captureId);

  return (
    <Screen>
      <TopBar title={t('photo.title')} onBack={navigation.goBack}>
        <PhotoPager
          captureId={route.params.captureId}
          onChange={(captureId) => navigation.setParams({ captureId })}
        />
      </TopBar>
      {imageUri && <ZoomablePhoto key={imageUri} imageUri={imageUri} />}
    </Screen>
  );
}
