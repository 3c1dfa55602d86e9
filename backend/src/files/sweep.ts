import dayjs from 'dayjs';
import { lt } from 'drizzle-orm';
import type { Services } from '../core/context';
import { all } from '../core/database/json';
import type { Job } from '../core/jobs';
import type { FileStorage } from '../gateways/storage';
import { unclaimed } from './policy';
import { files } from './tables';

const UNCLAIMED_DAYS = 7;

export const sweepJob: Job<object> = { name: 'sweep-files', cron: '20 * * * *' };

/** Removes attachments that no record has claimed, row first, and uploads that a crash cut short. */
export async function sweep({ db }: Services, storage: FileStorage): Promise<void> {
  const cutoff = dayjs().subtract(UNCLAIMED_DAYS, 'day').toISOString();
  const swept = await db.orm
    .delete(files)
    .where(all(unclaimed, lt(files.created_at, cutoff)))
    .returning({ key: files.storage_key });
  for (const { key } of swept) await storage.remove(key);
  await storage.removeStrays(dayjs().subtract(1, 'day').toDate());
}
