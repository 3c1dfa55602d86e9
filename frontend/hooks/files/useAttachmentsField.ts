import type { OwnerType } from '@diwan/contract/files';
import { limits } from '@diwan/contract/limits';
import { useEffect, useEffectEvent, useState } from 'react';
import { newId } from '@/device/ids';
import type { Upload } from '@/stores/uploads';
import { useUploads, type Uploads } from './useUploads';

// An unfinished upload stands in the form's value as something that is no id. The form thereby
// counts as changed, and its schema refuses to save it without the file.
const UNFINISHED = 'unfinished:';

const idOf = (entry: string): string => entry.replace(UNFINISHED, '');
const entryOf = ({ id, state }: Upload): string => (state === 'done' ? id : UNFINISHED + id);

/** Uploads whose ids are kept in a form's value, which decides what is attached. */
export function useAttachmentsField(
  owner_type: OwnerType,
  entries: string[],
  onChange: (entries: string[]) => void,
): Uploads {
  const [scope] = useState(newId);
  const uploads = useUploads(scope, { owner_type }, { passing: true });
  const items = uploads.items.filter(({ id }) => entries.map(idOf).includes(id));

  const current = entries.map((entry) => {
    const upload = items.find(({ id }) => id === idOf(entry));
    return upload ? entryOf(upload) : entry;
  });
  useEffect(() => {
    if (current.some((entry, place) => entry !== entries[place])) onChange(current);
  });

  const removeAll = useEffectEvent(() => uploads.remove(...uploads.items.map(({ id }) => id)));
  useEffect(() => () => removeAll(), []);

  return {
    ...uploads,
    items,
    room: limits.attachments - entries.length,
    add(files) {
      const ids = uploads.add(files);
      onChange([...entries, ...ids.map((id) => UNFINISHED + id)]);
      return ids;
    },
    remove(...ids) {
      onChange(entries.filter((entry) => !ids.includes(idOf(entry))));
      uploads.remove(...ids);
    },
  };
}
