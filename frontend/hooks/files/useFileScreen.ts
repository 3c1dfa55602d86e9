import type { Loadable } from '@/components/kit/loadable';
import { pathOf, useFile } from '@/data/files';

/** Anything on the server that can be previewed or saved. */
export interface Previewed {
  path: string;
  name: string;
  mime: string;
  /** Set for an image that can be shown. */
  picturePath?: string;
}

export function useFileScreen(id: string): Loadable<Previewed> {
  const { data: file, ...state } = useFile(id);
  return {
    ...state,
    data: file && {
      path: pathOf(file.id, 'content'),
      name: file.name,
      mime: file.mime,
      picturePath: file.has_thumbnail ? pathOf(file.id, 'picture') : undefined,
    },
  };
}
