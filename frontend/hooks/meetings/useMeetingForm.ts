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
import { useRecordForm, type RecordForm } from '@/forms/useRecordForm';

export type MeetingForm = RecordForm<MeetingInput, NewMeeting>;

export function useNewMeeting(): MeetingForm {
  const create = useCreateMeeting();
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
    save: (valid, id) => create.mutateAsync({ ...valid, id }),
    onSaved: ({ id }) => router.replace(`/meetings/${id}`),
  });
}

export function useMeetingEditor(meeting: Meeting): MeetingForm {
  const { id, title, held_at, project_id, organizer_id, participants, files } = meeting;
  const update = useUpdateMeeting(id);
  const editor: MeetingForm = useRecordForm({
    schema: newMeeting,
    defaults: {
      title,
      held_at,
      project_id,
      participant_ids: participants.map((each) => each.id).filter((each) => each !== organizer_id),
      guest_emails: meeting.guest_emails?.join('\n') ?? '',
      file_ids: files.map((file) => file.id),
    },
    save: (valid) => update.mutateAsync(changedFields(editor.form, valid)),
  });
  return editor;
}
