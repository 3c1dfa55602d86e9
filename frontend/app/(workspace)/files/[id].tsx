import type { ReactElement } from 'react';
import { FilePreview } from '@/components/files/FilePreview';
import { LoadedScreen } from '@/components/kit/LoadedScreen';
import { useFileScreen } from '@/hooks/files/useFileScreen';
import { useRouteId } from '@/hooks/shell/useRouteId';
import { t } from '@/locales';

export default function FileScreen(): ReactElement {
  const id = useRouteId();
  return (
    <LoadedScreen title={t('files.file')} from={useFileScreen(id)}>
      {(file) => <FilePreview file={file} />}
    </LoadedScreen>
  );
}
