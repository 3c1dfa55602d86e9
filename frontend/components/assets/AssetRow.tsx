import type { Asset } from '@diwan/contract/assets';
import { router } from 'expo-router';
import Package from 'lucide-react-native/icons/package';
import { memo, type ReactElement } from 'react';
import { Row } from '@/components/kit/Row';
import { dotted } from '@/locales/format';
import { ConditionTag } from './ConditionTag';

export const AssetRow = memo(function AssetRow({ asset }: { asset: Asset }): ReactElement {
  const { id, name, tag, holder, location, condition } = asset;
  return (
    <Row
      icon={Package}
      title={name}
      note={dotted(tag, holder?.name ?? location)}
      trailing={<ConditionTag condition={condition} />}
      onPress={() => router.push(`/assets/${id}`)}
    />
  );
});
