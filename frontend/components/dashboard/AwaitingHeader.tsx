import Stamp from 'lucide-react-native/icons/stamp';
import type { ReactElement } from 'react';
import { SectionHeader } from '@/components/kit/SectionHeader';
import { useRoom } from '@/components/kit/useRoom';
import { t } from '@/locales';
import { showApprovals } from './links';

/** It sticks, so it shortens its words to stay on one line. */
export function AwaitingHeader({ count }: { count: number }): ReactElement {
  const { narrow, tight } = useRoom();
  return (
    <SectionHeader
      title={t(narrow ? 'dashboard.awaitingShort' : 'dashboard.awaiting')}
      icon={Stamp}
      count={count}
      action={{ label: t(tight ? 'common.all' : 'dashboard.seeAll'), onPress: showApprovals }}
    />
  );
}
