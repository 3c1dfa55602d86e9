import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FilePreview } from '@/components/files/FilePreview';
import { LoadedScreen } from '@/components/kit/LoadedScreen';
import { useFileScreen } from '@/hooks/files/useFileScreen';
import { t } from '@/locales';

export default function FileScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <LoadedScreen title={t('files.file')} from={useFileScreen(id)}>
      {(file) => <FilePreview file={file} />}
    </LoadedScreen>
  );
}
