import type { LibraryRepository } from '@/data/LibraryRepository';
import type { FileDependencies } from '@/services/writeCacheFile';

export interface ExportDependencies extends FileDependencies {
  repository: LibraryRepository;
}

export interface ExportOptions {
  includeNotes: boolean;
  includePages: boolean;
  exportedAt: Date;
}
