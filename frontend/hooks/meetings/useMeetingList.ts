import type { MeetingSummary } from '@diwan/contract/meetings';
import { router } from 'expo-router';
import type { Action } from '@/components/kit/Button';
import type { PagedList } from '@/components/kit/loadable';
import { useMeetings } from '@/data/meetings';
import { useAccount } from '@/hooks/shell/useAccount';
import { t } from '@/locales';

interface MeetingList {
  list: PagedList<MeetingSummary>;
  add: Action | false;
}

export function useMeetingList(project_id?: string): MeetingList {
  return {
    list: useMeetings({ project_id }),
    add: useAccount().can.create_meeting && {
      label: t('meetings.new'),
      onPress: () =>
        router.push({ pathname: '/meetings/new', params: project_id ? { project_id } : {} }),
    },
  };
}
