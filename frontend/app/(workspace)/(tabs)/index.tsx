import type { ReactElement } from 'react';
import { Screen } from '@/components/kit/Screen';
import { t } from '@/locales';

export default function DashboardScreen(): ReactElement {
  return <Screen tab title={t('common.tabs.dashboard')} />;
}
