import { reopen } from '@/device/file-picker';
import { localData } from '@/device/local-data';
import type { FileTrace } from '@/device/picked-file';
import { t } from '@/locales';
import { currentSession, personalKey } from '@/stores/session';
import { allUploads, setUploads, type Upload } from '@/stores/uploads';

type Kept = Pick<Upload, 'id' | 'scope' | 'destination' | 'state'> & { trace: FileTrace };

/** The storage key of each scope that has been restored in this session. */
const keys = new Map<string, string>();

export const stopKeepingUploads = (): void => keys.clear();

function revived({ trace, ...upload }: Kept): Upload {
  const reopened = reopen(trace);
  const base = { ...upload, picked: { ...reopened, size: trace.size }, percent: 0 };
  if (upload.state === 'done') return base;
  return reopened.size === trace.size
    ? { ...base, state: 'waiting' }
    : { ...base, state: 'refused', problem: t('files.lostAtRestart') };
}

/** Brings back what a scope held when the app last ran. From then on it is kept, like a draft. */
export async function restoreUploads(scope: string): Promise<void> {
  const userId = currentSession()?.user.id;
  if (!userId || keys.has(scope)) return;
  const key = personalKey(userId, `uploads.${scope}`);
  keys.set(scope, key);
  const stored = await localData.getItem(key);
  if (!stored || keys.get(scope) !== key) return;
  setUploads([...(JSON.parse(stored) as Kept[]).map(revived), ...allUploads()]);
}

export function keepUploads(scope: string): void {
  const key = keys.get(scope);
  if (!key) return;
  const kept = allUploads()
    .filter((upload) => upload.scope === scope && upload.state !== 'refused')
    .map(({ id, destination, state, picked: { name, mime, size, uri } }): Kept => ({
      id,
      scope,
      destination,
      state,
      trace: { name, mime, size, uri },
    }));
  void (kept.length > 0 ? localData.setItem(key, JSON.stringify(kept)) : localData.removeItem(key));
}
