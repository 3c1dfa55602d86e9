import type { Asset } from '@diwan/contract/assets';
import { router } from 'expo-router';
import Package from 'lucide-react-native/icons/package';
import { memo, type ReactElement } from 'react';
import { DottedLine } from '@/components/kit/DottedLine';
import { Row } from '@/components/kit/Row';
import { ConditionTag } from './ConditionTag';

export const AssetRow = memo(function AssetRow({ asset }: { asset: Asset }): ReactElement {
  const { id, name, tag, holder, location, condition } = asset;
  return (
    <Row
      icon={Package}
      title={name}

      trailing={<ConditionTag condition={condition} />}
      onPress={() => router.push(`/assets/${id}`)}
    >
      <DottedLine parts={[tag, holder?.name ?? location]} />
    </Row>
  );
});
