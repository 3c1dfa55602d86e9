import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Notice } from '@/components/kit/Notice';
import { Row } from '@/components/kit/Row';
import { Sheet } from '@/components/kit/Sheet';
import { Text } from '@/components/kit/Text';
import { fileSources } from '@/device/picked-file';
import type { FilePicking } from '@/hooks/files/useFilePicking';
import { t } from '@/locales';

const icons = { camera: Camera, gallery: Images, documents: FileText };

interface SourceSheetProps {
  picking: FilePicking;
  title?: string;
  /** Who will see the files. */
  audience?: string;
}

/** Camera, photos or documents. It stays open after a denied permission, with the others at hand. */
export function SourceSheet({
  picking,
  title = t('files.attach'),
  audience,
}: SourceSheetProps): ReactElement | null {
  if (!picking.choosing) return null;
  return (
    <Sheet title={title} onClose={picking.close}>
      <View className="gap-2 px-4 pb-2">
        <Text variant="note" color="onSurfaceVariant">
          {t('files.allowed')}
        </Text>
        <Notice message={audience} />
        {picking.problem && <Notice tone="warning" {...picking.problem} />}
      </View>
      {fileSources.map((source) => (
        <Row
          key={source}
          icon={icons[source]}
          title={t(`files.sources.${source}`)}
          onPress={() => picking.pick(source)}
        />
      ))}
    </Sheet>
  );
}
