import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/services/Services';

import type { LibrarySnapshot, ProgressListener } from '../LibraryRepository';
import { openLibrary } from '../openLibrary';
import { useLibraryWrite } from './queryClient';
import { useRepository } from './repositoryContext';

/** Opens and migrates the database. Its data is the repository. */
export function useOpenLibraryQuery() {
  const { sqlConnection } = useServices();
  return useQuery({ queryKey: ['repository'], queryFn: () => openLibrary(sqlConnection) });
}

export function useLibraryMutations() {
  const repository = useRepository();
  const finishWrite = useLibraryWrite();

  return {
    restoreSnapshot: (snapshot: LibrarySnapshot, onProgress: ProgressListener) =>
      finishWrite(repository.restoreSnapshot(snapshot, onProgress)),
    deleteAllData: () => finishWrite(repository.deleteAllData()),
  };
}
