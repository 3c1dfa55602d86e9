import type { Meeting } from '@diwan/contract/meetings';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Attachments } from '@/components/files/Attachments';
import { displayName } from '@/components/kit/Avatars';
import { Button } from '@/components/kit/Button';
import { Card } from '@/components/kit/Card';
import { Tag } from '@/components/kit/Chip';
import { Facts } from '@/components/kit/Facts';
import { Notice } from '@/components/kit/Notice';
import { RecordTitle } from '@/components/kit/RecordTitle';
import { unsentNotes } from '@/hooks/meetings/useMinutes';
import { t } from '@/locales';
import { weekdayDate } from '@/locales/format';
import { heldAt, StatusTag } from './labels';

/** All of a meeting but its items. */
export function MeetingHeading({ meeting }: { meeting: Meeting }): ReactElement {
  const { id, project, title, held_at, status, organizer, participants, files } = meeting;
  return (
    <View className="pb-2">
      <Card kind="hero" className="gap-3 p-4">
        <RecordTitle title={title} within={project?.name} />
        <View className="flex-row flex-wrap gap-2">
          <StatusTag status={status} />
          <Tag icon={CalendarClock} label={heldAt(held_at, weekdayDate)} />
        </View>
        <Attachments files={files} />
        {unsentNotes(meeting).map((note) => (
          <Notice key={note.message} {...note} />
        ))}
        {status === 'sent' && (
          <Button
            icon={FileText}
            label={t('meetings.viewMinutes')}
            onPress={() => router.push(`/meetings/${id}/minutes`)}
          />
        )}
      </Card>
      <Facts
        facts={[
          [t('meetings.organizer'), displayName(organizer)],
          [t('meetings.participants'), participants.map(displayName)],
          [t('meetings.guests'), meeting.guest_emails],
        ]}
      />
    </View>
  );
}
