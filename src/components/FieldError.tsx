import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText } from './AppText';

export function FieldError({ message }: { message: string }) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <AppText preset="metadata" color="danger" role="alert">
      {message}
    </AppText>
  );
}
