import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/kit/Button';
import { ProgressBar } from '@/components/kit/ProgressBar';
import { Prompt } from '@/components/kit/Prompt';
import { Screen } from '@/components/kit/Screen';
import { useDownload } from '@/hooks/files/useDownload';
import type { Previewed } from '@/hooks/files/useFileScreen';
import { t } from '@/locales';
import { iconOf } from './looks';

export function FilePreview({ file }: { file: Previewed }): ReactElement {
  const { action, percent } = useDownload(file);
  return (
    <Screen title={file.name} actions={<IconButton icon={Download} {...action} />}>
      {percent !== undefined && (
        <ProgressBar label={t('files.downloading')} percent={percent} height={4} />
      )}
      <Prompt icon={iconOf(file.mime)} message={t('files.noPreview')} action={action} />
    </Screen>
  );
}
