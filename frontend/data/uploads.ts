import { fileTooLarge, type Destination } from '@diwan/contract/files';
import { limits } from '@diwan/contract/limits';
import type { QueryClient } from '@tanstack/react-query';
import { newId } from '@/device/ids';
import type { PickedFile } from '@/device/picked-file';
import { wipeSavedFiles } from '@/device/saved-files';
import { currentLocale, t } from '@/locales';
import { isOnline, useConnection } from '@/stores/connection';
import { allUploads, changeUpload, setUploads, type Upload } from '@/stores/uploads';
import { noteChange } from './changes';
import { CallError, failedWith } from './call-error';
import { keepUploads, restoreUploads, stopKeepingUploads } from './kept-uploads';
import { sendFile } from './transfers';

// More would starve the app's other calls of connections.
const AT_ONCE = 3;

const underWay = new Map<string, AbortController>();
let cache: QueryClient | undefined;

function failure(error: unknown): Partial<Upload> {
  const answered = error instanceof CallError && error.code !== 'offline';
  return {
    state: failedWith(error, 'too_large', 'file_type') ? 'refused' : 'failed',
    problem: answered ? error.message : t('files.interrupted'),
  };
}

async function send({ id, scope, picked, destination }: Upload): Promise<void> {
  const stop = new AbortController();
  underWay.set(id, stop);
  changeUpload(id, { state: 'sending' });
  try {
    const onProgress = (percent: number): void => changeUpload(id, { percent });
    const file = await sendFile(id, picked, destination, { signal: stop.signal, onProgress });
    changeUpload(id, { state: 'done' });
    const awaitsClaim = file.owner_id === null && file.owner_type !== 'none';
    if (awaitsClaim) return;
    removeUploads([id]);
    if (cache) noteChange(cache, 'file', true);
  } catch (error) {
    changeUpload(id, failure(error));
  } finally {
    underWay.delete(id);
    keepUploads(scope);
    sendWaiting();
  }
}

function sendWaiting(): void {
  if (!isOnline()) return;
  const waiting = allUploads().filter(({ state }) => state === 'waiting');
  waiting.slice(0, AT_ONCE - underWay.size).forEach((upload) => void send(upload));
}

useConnection.subscribe(sendWaiting);

/** Answers the new uploads' ids. */
export function startUploads(
  client: QueryClient,
  target: { scope: string; destination: Destination },
  files: PickedFile[],
): string[] {
  cache = client;
  const added = files.map((picked): Upload => {
    const upload = { ...target, id: newId(), picked, percent: 0 };
    return picked.size > limits.fileBytes
      ? { ...upload, state: 'refused', problem: fileTooLarge[currentLocale()] }
      : { ...upload, state: 'waiting' };
  });
  setUploads([...allUploads(), ...added]);
  keepUploads(target.scope);
  sendWaiting();
  return added.map(({ id }) => id);
}

export async function resumeUploads(client: QueryClient, scope: string): Promise<void> {
  cache = client;
  await restoreUploads(scope);
  sendWaiting();
}

export function retryUpload(id: string): void {
  changeUpload(id, { state: 'waiting', percent: 0, problem: undefined });
  sendWaiting();
}

/** Cancels those that are under way. */
export function removeUploads(ids: string[]): void {
  const removed = allUploads().filter(({ id }) => ids.includes(id));
  setUploads(allUploads().filter((upload) => !removed.includes(upload)));
  for (const { id, scope, picked } of removed) {
    underWay.get(id)?.abort();
    picked.discard();
    keepUploads(scope);
  }
}

/** At the end of a session: no upload goes on, and no file stays on the device. */
export function forgetFiles(): Promise<void> {
  cache = undefined;
  stopKeepingUploads();
  removeUploads(allUploads().map(({ id }) => id));
  return wipeSavedFiles();
}
