import { createContext } from 'react';

import { useRequiredContext } from '@/lib/useRequiredContext';

interface SheetHandle {
  isClosing: boolean;
  closeSheet(): void;
}

export const SheetContext = createContext<SheetHandle | null>(null);

/** The sheet that contains the calling component. */
export function useCurrentSheet(): SheetHandle {
  return useRequiredContext(SheetContext, 'SheetContext');
}
