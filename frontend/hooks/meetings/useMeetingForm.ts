import {
  newMeeting,
  type Meeting,
  type MeetingInput,
  type NewMeeting,
} from '@diwan/contract/meetings';
import dayjs from 'dayjs';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useCreateMeeting, useUpdateMeeting } from '@/data/meetings';
import { changedFields } from '@/forms/changed-fields';
import { useCreation } from '@/forms/useCreation';
import { useRecordForm, type RecordForm } from '@/forms/useRecordForm';

export type MeetingForm = RecordForm<MeetingInput, NewMeeting>;

function valuesOf(meeting: Meeting): NewMeeting {
  const { title, held_at, project_id, organizer_id, participants, guest_emails, files } = meeting;
  return {
    title,
    held_at: new Date(held_at).toISOString(),
    project_id,
    participant_ids: participants.map(({ id }) => id).filter((id) => id !== organizer_id),
    guest_emails: guest_emails ?? [],
    file_ids: files.map(({ id }) => id),
  };
}

export function useNewMeeting(): MeetingForm {
  const create = useCreateMeeting();
  const update = useUpdateMeeting();
  const { save } = useCreation<NewMeeting, Meeting>({
    create: create.mutateAsync,
    valuesOf,
    amend: ({ id }, changes) => update.mutateAsync({ ...changes, id }),
  });
  const { project_id = null } = useLocalSearchParams<{ project_id?: string }>();
  const [held_at] = useState(() => dayjs().startOf('hour').toISOString());
  return useRecordForm({
    schema: newMeeting,
    defaults: {
      title: '',
      held_at,
      project_id,
      participant_ids: [],
      guest_emails: '',
      file_ids: [],
    },
    save,
    onSaved: ({ id }) => router.replace(`/meetings/${id}`),
  });
}

export function useMeetingEditor(meeting: Meeting): MeetingForm {
  const update = useUpdateMeeting();
  const [opened] = useState(valuesOf(meeting));
  return useRecordForm({
    schema: newMeeting,
    defaults: { ...opened, guest_emails: opened.guest_emails?.join('\n') },
    save: (valid) => update.mutateAsync({ ...changedFields(opened, valid), id: meeting.id }),
  });
}
