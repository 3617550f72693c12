import { createContext } from 'react';

import { useRequiredContext } from '@/lib/useRequiredContext';

import type { LibraryRepository } from '../LibraryRepository';

export const RepositoryContext = createContext<LibraryRepository | null>(null);

export function useRepository(): LibraryRepository {
  return useRequiredContext(RepositoryContext, 'RepositoryContext');
}
