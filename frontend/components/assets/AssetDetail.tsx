import type { Asset } from '@diwan/contract/assets';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Attachments } from '@/components/files/Attachments';
import { displayName } from '@/components/kit/Avatars';
import { IconButton } from '@/components/kit/Button';
import { Card } from '@/components/kit/Card';
import { Facts } from '@/components/kit/Facts';
import { RecordTitle } from '@/components/kit/RecordTitle';
import { Screen } from '@/components/kit/Screen';
import { t } from '@/locales';
import { dinars, shortDate } from '@/locales/format';
import { ConditionTag } from './ConditionTag';

export function AssetDetail({ asset }: { asset: Asset }): ReactElement {
  const { id, name, category, tag, purchase_date, cost, holder, location, files, can } = asset;
  const edit = (): void => router.push(`/assets/${id}/edit`);
  return (
    <Screen
      title={t('assets.asset')}
      actions={can.edit && <IconButton icon={Pencil} label={t('common.edit')} onPress={edit} />}
    >
      <ScrollView contentContainerClassName="pb-4">
        <Card kind="hero" className="gap-3 p-4">
          <RecordTitle title={name} within={category} />
          <View className="flex-row">
            <ConditionTag condition={asset.condition} />
          </View>
          <Attachments files={files} />
        </Card>
        <Facts
          facts={[
            [t('assets.tag'), tag],
            [t('assets.purchaseDate'), shortDate(purchase_date)],
            [t('assets.cost'), dinars(cost)],
            [t('assets.holder'), holder && displayName(holder)],
            [t('assets.location'), location],
          ]}
        />
      </ScrollView>
    </Screen>
  );
}
