import type { StoredFile } from '@diwan/contract/files';
import type { Action } from '@/components/kit/Button';
import type { PagedList } from '@/components/kit/loadable';
import { useFiles } from '@/data/files';
import { useAccount } from '@/hooks/shell/useAccount';
import { t } from '@/locales';
import { useFileLayout, type FileLayout } from '@/stores/file-layout';
import { useFilePicking, type FilePicking } from './useFilePicking';
import { useUploads, type Uploads } from './useUploads';

interface FileBrowser {
  list: PagedList<StoredFile>;
  layout: FileLayout;
  switchLayout: Action;
  uploads: Uploads;
  picking: FilePicking;
  upload: Action | false;
  /** Who will see an upload. */
  audience: string;
}

/** Uploads go to the project or, without one, to the company library. */
export function useFileBrowser(projectId: string | undefined): FileBrowser {
  const { layout } = useFileLayout();
  const uploads = useUploads(
    `files:${projectId ?? 'library'}`,
    projectId ? { owner_type: 'project', owner_id: projectId } : { owner_type: 'none' },
  );
  const picking = useFilePicking({ add: uploads.add, room: Infinity });
  return {
    list: useFiles(projectId),
    layout,
    switchLayout: {
      label: t(layout === 'grid' ? 'files.showList' : 'files.showGrid'),
      onPress: () => useFileLayout.setState({ layout: layout === 'grid' ? 'list' : 'grid' }),
    },
    uploads,
    picking,
    upload: useAccount().can.upload_file && { label: t('files.upload'), onPress: picking.begin },
    audience: t(projectId ? 'files.toProject' : 'files.toLibrary'),
  };
}
