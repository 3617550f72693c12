import { runInThisContext } from 'node:vm';

import type { LibrarySnapshot } from '@/data/LibraryRepository';

import { FakeExporter } from '../fakes/FakeExporter';
import { FakeFileService } from '../fakes/FakeFileService';
import { InMemoryLibraryRepository } from '../fakes/InMemoryLibraryRepository';
import { WALDEN } from './records';

export const EXPORT_OPTIONS = {
  includeNotes: true,
  includePages: true,
  exportedAt: new Date(2027, 0, 10, 12),
};

/** 10 January at 18:30 in Los Angeles, which is already 11 January in UTC. */
export const LOS_ANGELES_EVENING = new Date('2027-01-10T18:30:00-08:00');

export const ANONYMOUS_WALDEN = { ...WALDEN, author: '' };

export async function createExportDependencies(snapshot: LibrarySnapshot) {
  const repository = new InMemoryLibraryRepository();
  await repository.restoreSnapshot(snapshot, () => {});
  const files = new FakeFileService();
  return { repository, files, exporter: new FakeExporter(files) };
}

export async function runInLosAngeles<Result>(action: () => Result): Promise<Awaited<Result>> {
  // Jest gives tests a copy of `process.env`. Only the original changes the time zone.
  const environment: NodeJS.ProcessEnv = runInThisContext('process.env');
  const previousZone = environment.TZ;
  environment.TZ = 'America/Los_Angeles';
  try {
    return await action();
  } finally {
    if (previousZone === undefined) delete environment.TZ;
    else environment.TZ = previousZone;
  }
}
