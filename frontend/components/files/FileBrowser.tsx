import { clsx } from 'clsx';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AddButton } from '@/components/kit/AddButton';
import { IconButton } from '@/components/kit/Button';
import { RecordList } from '@/components/kit/RecordList';
import { useFileBrowser } from '@/hooks/files/useFileBrowser';
import { t } from '@/locales';
import { FileCard, FileRow } from './FileItems';
import { SourceSheet } from './SourceSheet';
import { UploadTray } from './UploadTray';

interface FileBrowserProps {
  projectId?: string;
  /** Shown beside the choice of grid or list. */
  filter?: ReactNode;
}

export function FileBrowser({ projectId, filter }: FileBrowserProps): ReactElement {
  const { list, layout, switchLayout, uploads, picking, upload, audience } =
    useFileBrowser(projectId);
  const grid = layout === 'grid';
  return (
    <View className="flex-1">
      <View className="flex-row items-center pe-1 ps-3">
        <View className="flex-1 flex-row">{filter}</View>
        <IconButton icon={grid ? List : LayoutGrid} directional {...switchLayout} />
      </View>
      <View className="px-3">
        <UploadTray uploads={uploads} />
      </View>
      <View className={clsx('flex-1', grid && 'px-2')}>
        <RecordList
          // A list cannot change its columns once it is drawn.
          key={layout}
          testID={`file-${layout}`}
          list={list}
          numColumns={grid ? 2 : 1}
          renderItem={(file) => (grid ? <FileCard file={file} /> : <FileRow file={file} />)}
          empty={{ icon: FolderOpen, message: t('files.empty'), action: upload }}
        />
      </View>
      {upload && <AddButton {...upload} />}
      <SourceSheet picking={picking} title={t('files.upload')} audience={audience} />
    </View>
  );
}
