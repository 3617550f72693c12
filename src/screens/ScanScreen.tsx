import { useIsFocused } from '@react-navigation/native';

import { CameraPanel } from '@/features/capture/camera/CameraPanel';
import { useBookPicker } from '@/features/library/useBookPicker';
import type { TabScreenProps } from '@/navigation/types';

export function ScanScreen({ navigation }: TabScreenProps<'Scan'>) {
  return (
    <CameraPanel
      mode="start"
      isFocused={useIsFocused()}
      openBookPicker={useBookPicker()}
      onCaptured={() => navigation.navigate('OcrResult', {})}
    />
  );
}
