import type { Destination } from '@diwan/contract/files';
import { limits } from '@diwan/contract/limits';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { removeUploads, resumeUploads, retryUpload, startUploads } from '@/data/uploads';
import type { PickedFile } from '@/device/picked-file';
import { t } from '@/locales';
import { useUploadList, type Upload } from '@/stores/uploads';

export interface Uploads {
  items: Upload[];
  /** The finished ones, for a record to claim. */
  fileIds: string[];
  /** Why the record cannot be sent yet. */
  unfinished: string | undefined;
  /** How many more may be added. */
  room: number;
  add: (files: PickedFile[]) => string[];
  retry: (id: string) => void;
  remove: (...ids: string[]) => void;
}

function obstacle(items: Upload[]): string | undefined {
  if (items.some(({ problem }) => problem)) return t('files.uploadFailed');
  return items.every(({ state }) => state === 'done') ? undefined : t('files.stillUploading');
}

/**
 * The uploads of one scope, such as a task's reply. They stay with it while other screens show and,
 * unless they are `passing` like the form that holds them, across restarts.
 */
export function useUploads(
  scope: string,
  destination: Destination,
  { passing = false } = {},
): Uploads {
  const client = useQueryClient();
  useEffect(() => {
    if (!passing) void resumeUploads(client, scope);
  }, [client, scope, passing]);
  const items = useUploadList(
    useShallow(({ uploads }) => uploads.filter((upload) => upload.scope === scope)),
  );
  return {
    items,
    fileIds: items.filter(({ state }) => state === 'done').map(({ id }) => id),
    unfinished: obstacle(items),
    room: limits.attachments - items.length,
    add: (files) => startUploads(client, { scope, destination }, files),
    retry: retryUpload,
    remove: (...ids) => removeUploads(ids),
  };
}
