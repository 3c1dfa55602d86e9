import type { ReactElement } from 'react';
import { Screen } from '@/components/kit/Screen';
import { t } from '@/locales';

export default function MoreScreen(): ReactElement {
  return <Screen tab title={t('common.tabs.more')} />;
}
