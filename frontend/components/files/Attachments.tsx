import type { StoredFile } from '@diwan/contract/files';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/kit/Icon';
import { Tap } from '@/components/kit/Tap';
import { Text } from '@/components/kit/Text';
import { useOpenFile } from '@/hooks/files/useFileAccess';
import { t } from '@/locales';
import { iconOf, sizeLabel } from './looks';
import { Thumbnail } from './Thumbnail';

interface AttachmentsProps {
  files: StoredFile[];
  /** Runs before a preview opens, as a sheet that must close needs. */
  onOpen?: () => void;
}

function Tile({ file }: { file: StoredFile }): ReactElement {
  return (
    <>
      <Icon icon={iconOf(file.mime)} size={22} color="primary" />
      <View className="flex-1">
        <Text variant="noteStrong" numberOfLines={2}>
          {file.name}
        </Text>
        <Text variant="note" color="onSurfaceVariant">
          {sizeLabel(file.size_bytes)}
        </Text>
      </View>
    </>
  );
}

const tileLook =
  'grow basis-36 flex-row items-center gap-2 rounded-control bg-surface-container-highest px-3 py-2';

/** A record's files, as thumbnails and tiles that open the preview. */
export function Attachments({ files, onOpen }: AttachmentsProps): ReactElement | null {
  const open = useOpenFile();
  if (files.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {files.map((file) => (
        <Tap
          key={file.id}
          aria-label={t('files.openFile', { name: file.name })}
          className={file.has_thumbnail ? undefined : tileLook}
          onPress={() => {
            onOpen?.();
            open(file);
          }}
        >
          {file.has_thumbnail ? (
            <Thumbnail file={file} className="h-[72px] w-24 rounded-control" />
          ) : (
            <Tile file={file} />
          )}
        </Tap>
      ))}
    </View>
  );
}
