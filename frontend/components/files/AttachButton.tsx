import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { Button, IconButton } from '@/components/kit/Button';
import { useFilePicking } from '@/hooks/files/useFilePicking';
import type { Uploads } from '@/hooks/files/useUploads';
import { t } from '@/locales';
import { SourceSheet } from './SourceSheet';

interface AttachButtonProps {
  uploads: Uploads;
  /** Shows its words beside the paperclip. */
  worded?: boolean;
}

export function AttachButton({ uploads, worded }: AttachButtonProps): ReactElement {
  const picking = useFilePicking(uploads);
  const button = { icon: Paperclip, label: t('files.attach'), onPress: picking.begin };
  return (
    <>
      {worded ? <Button kind="outlined" {...button} /> : <IconButton {...button} />}
      <SourceSheet picking={picking} />
    </>
  );
}
