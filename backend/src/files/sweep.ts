import dayjs from 'dayjs';
import { eq, lt } from 'drizzle-orm';
import type { Services } from '../core/context';
import { all, exists } from '../core/database/json';
import type { Job } from '../core/jobs';
import type { FileStorage } from '../gateways/storage';
import { unclaimed } from './policy';
import { files } from './tables';

const UNCLAIMED_DAYS = 7;

export const sweepJob: Job<object> = { name: 'sweep-files', cron: '20 * * * *' };

/**
 * Booked before a folder can be left without a row. Only folders that this database has booked
 * are ever removed, so a wrong or restored database cannot wipe another's files.
 */
export const unusedFolderJob: Job<{ key: string }> = { name: 'unused-folder' };

export async function removeIfUnused(
  { db }: Services,
  storage: FileStorage,
  key: string,
): Promise<void> {
  if (!(await db.read(exists(files, eq(files.storage_key, key))))) await storage.remove(key);
}

/** Removes attachments that no record has claimed, and uploads that a crash cut short. */
export async function sweep({ db, jobs }: Services, storage: FileStorage): Promise<void> {
  const cutoff = dayjs().subtract(UNCLAIMED_DAYS, 'day').toISOString();
  await db.transaction(async () => {
    const swept = await db.orm
      .delete(files)
      .where(all(unclaimed, lt(files.created_at, cutoff)))
      .returning({ key: files.storage_key });
    for (const folder of swept) await jobs.add(unusedFolderJob, folder);
  });
  await storage.removeStrays(dayjs().subtract(1, 'day').toDate());
}
