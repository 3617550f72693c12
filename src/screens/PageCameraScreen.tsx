import { useIsFocused } from '@react-navigation/native';

import { CameraPanel } from '@/features/capture/camera/CameraPanel';
import { useBookPicker } from '@/features/library/useBookPicker';
import type { StackScreenProps } from '@/navigation/types';

export function PageCameraScreen({ navigation, route }: StackScreenProps<'PageCamera'>) {
  return (
    <CameraPanel
      mode={route.params.mode}
      isFocused={useIsFocused()}
      openBookPicker={useBookPicker()}
      onCaptured={navigation.goBack}
      onBack={navigation.goBack}
    />
  );
}
