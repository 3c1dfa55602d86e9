import type { StoredFile } from '@diwan/contract/files';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/kit/Icon';
import { ServerImage } from '@/device/ServerImage';
import { useThumbnail } from '@/hooks/files/useFileAccess';
import { iconOf } from './looks';

interface ThumbnailProps {
  file: StoredFile;
  /** Its size and corners. */
  className: string;
  iconSize?: number;
}

/** The icon of the file's kind, covered by its picture once that has loaded. */
export function Thumbnail({ file, className, iconSize }: ThumbnailProps): ReactElement {
  const address = useThumbnail(file);
  return (
    <View
      className={clsx(
        'items-center justify-center overflow-hidden bg-surface-container-highest',
        className,
      )}
    >
      <Icon icon={iconOf(file.mime)} size={iconSize} color="primary" />
      {file.has_thumbnail && <ServerImage address={address} fit="cover" />}
    </View>
  );
}
