import { useIsFocused } from '@react-navigation/native';

import { CameraPanel } from '@/features/capture/camera/CameraPanel';
import { useBookPicker } from '@/features/library/useBookPicker';
import type { StackScreenProps } from '@/navigation/types';

export function BookCameraScreen({ navigation, route }: StackScreenProps<'BookCamera'>) {
  return (
    <CameraPanel
      mode="start"
      isFocused={useIsFocused()}
      openBookPicker={useBookPicker()}
      onCaptured={() => navigation.navigate('OcrResult', { returnBookId: route.params.bookId })}
      onBack={navigation.goBack}
    />
  );
}
