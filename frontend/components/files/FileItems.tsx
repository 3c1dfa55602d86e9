import type { StoredFile } from '@diwan/contract/files';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { DottedLine } from '@/components/kit/DottedLine';
import { Row } from '@/components/kit/Row';
import { Tap } from '@/components/kit/Tap';
import { Text } from '@/components/kit/Text';
import { useOpenFile } from '@/hooks/files/useFileAccess';
import { t } from '@/locales';
import { shortDate } from '@/locales/format';
import { sizeLabel } from './looks';
import { Thumbnail } from './Thumbnail';

const sizeAndDate = (file: StoredFile): string[] => [
  sizeLabel(file.size_bytes),
  shortDate(file.created_at),
];

export const FileRow = memo(function FileRow({ file }: { file: StoredFile }): ReactElement {
  const open = useOpenFile();
  return (
    <Row
      leading={<Thumbnail file={file} className="size-10 rounded-control" />}
      title={file.name}
      onPress={() => open(file)}
    >
      <DottedLine parts={[t(`files.owners.${file.owner_type}`), ...sizeAndDate(file)]} />
    </Row>
  );
});

/** Half a row of the grid. */
export const FileCard = memo(function FileCard({ file }: { file: StoredFile }): ReactElement {
  const open = useOpenFile();
  return (
    <View className="w-1/2 p-1">
      <Tap
        onPress={() => open(file)}
        className="grow overflow-hidden rounded-row bg-surface-container"
      >
        <Thumbnail file={file} iconSize={36} className="aspect-[4/3] w-full" />
        <View className="px-3 py-2">
          <Text variant="noteStrong" numberOfLines={2}>
            {file.name}
          </Text>
          <DottedLine parts={sizeAndDate(file)} />
        </View>
      </Tap>
    </View>
  );
});
