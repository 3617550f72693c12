import { createContext } from 'react';

import { useRequiredContext } from '@/lib/useRequiredContext';

interface CurrentSheet {
  isClosing: boolean;
  closeSheet(): void;
}

export const SheetContext = createContext<CurrentSheet | null>(null);

/** The sheet that contains the calling component. */
export function useCurrentSheet(): CurrentSheet {
  return useRequiredContext(SheetContext, 'SheetContext');
}
