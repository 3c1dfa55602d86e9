import { limits } from '@diwan/contract/limits';
import type { Meeting } from '@diwan/contract/meetings';
import type { ReactElement } from 'react';
import { AttachmentsField } from '@/components/files/AttachmentsField';
import { DateTimeField } from '@/components/kit/fields/DateTimeField';
import { TextField } from '@/components/kit/fields/TextField';
import { FormScreen } from '@/components/kit/FormScreen';
import { PeopleField } from '@/components/pickers/PeoplePicker';
import { ProjectField } from '@/components/pickers/ProjectPicker';
import { useMeetingEditor, useNewMeeting, type MeetingForm } from '@/hooks/meetings/useMeetingForm';
import { t } from '@/locales';

function Form({ form, actions, meeting }: MeetingForm & { meeting?: Meeting }): ReactElement {
  const { control } = form;
  return (
    <FormScreen title={t(meeting ? 'meetings.edit' : 'meetings.new')} actions={actions}>
      <TextField
        control={control}
        name="title"
        label={t('meetings.subject')}
        limit={limits.title}
        autoFocus={!meeting}
      />
      <DateTimeField
        control={control}
        name="held_at"
        label={t('meetings.date')}
        timeLabel={t('meetings.time')}
      />
      <ProjectField control={control} name="project_id" label={t('common.project')} />
      <PeopleField
        control={control}
        name="participant_ids"
        label={t('meetings.participants')}
        hint={t('meetings.participantsHint')}
        known={meeting?.participants}
      />
      <TextField
        control={control}
        name="guest_emails"
        label={t('meetings.guestAddresses')}
        hint={t('meetings.guestsHint')}
        kind="emails"
      />
      <AttachmentsField
        control={control}
        name="file_ids"
        label={t('files.attachments')}
        ownerType="meeting"
        known={meeting?.files}
      />
    </FormScreen>
  );
}

export function NewMeetingForm(): ReactElement {
  return <Form {...useNewMeeting()} />;
}

export function MeetingEditor({ meeting }: { meeting: Meeting }): ReactElement {
  return <Form {...useMeetingEditor(meeting)} meeting={meeting} />;
}
