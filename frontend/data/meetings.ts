import { itemRoutes, type MeetingItem, type NewItem } from '@diwan/contract/meeting-items';
import {
  meetingRoutes,
  type Meeting,
  type MeetingChanges,
  type MeetingQuery,
  type MeetingSummary,
  type NewMeeting,
} from '@diwan/contract/meetings';
import type { QueryClient } from '@tanstack/react-query';
import type { Loadable, PagedList } from '@/components/kit/loadable';
import { call } from './http';
import { usePages, useRead } from './queries';
import { useWrite, type Writer } from './writes';

type MeetingFilters = Pick<MeetingQuery, 'project_id'>;

export const meetingKeys = {
  list: (filters: MeetingFilters) => ['meeting', 'list', filters] as const,
  detail: (id: string) => ['meeting', 'detail', id] as const,
} as const;

function keep(client: QueryClient, meeting: Meeting): void {
  client.setQueryData(meetingKeys.detail(meeting.id), meeting);
}

export const useMeetings = (filters: MeetingFilters): PagedList<MeetingSummary> =>
  usePages(meetingKeys.list(filters), (cursor, signal) =>
    call(meetingRoutes.list, { query: { ...filters, cursor } }, { signal }),
  );

export const useMeeting = (id: string): Loadable<Meeting> =>
  useRead(meetingKeys.detail(id), (signal) => call(meetingRoutes.read, { id }, { signal }));

export const useCreateMeeting = (): Writer<NewMeeting, Meeting> =>
  useWrite({
    kind: 'meeting',
    quiet: true,
    send: (body: NewMeeting) => call(meetingRoutes.create, { body }),
    keep,
  });

export const useUpdateMeeting = (): Writer<MeetingChanges & { id: string }, Meeting> =>
  useWrite({
    kind: 'meeting',
    quiet: true,
    send: ({ id, ...body }: MeetingChanges & { id: string }) =>
      call(meetingRoutes.update, { id, body }),
    keep,
  });

export const useFinalize = (): Writer<string, Meeting> =>
  useWrite({ kind: 'meeting', send: (id: string) => call(meetingRoutes.finalize, { id }), keep });

export const useAddItem = (id: string): Writer<NewItem, MeetingItem> =>
  useWrite({
    kind: 'meeting',
    quiet: true,
    send: (body: NewItem) => call(itemRoutes.create, { id, body }),
    keep: (client, item) =>
      client.setQueryData<Meeting>(
        meetingKeys.detail(id),
        (meeting) =>
          meeting && {
            ...meeting,
            items: [...meeting.items.filter((each) => each.id !== item.id), item],
          },
      ),
  });
