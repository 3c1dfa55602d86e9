import type { MeetingSummary } from '@diwan/contract/meetings';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { memo, type ReactElement } from 'react';
import { DottedLine } from '@/components/kit/DottedLine';
import { Row } from '@/components/kit/Row';
import { Text } from '@/components/kit/Text';
import { t } from '@/locales';
import { heldAt, StatusTag } from './labels';

interface MeetingRowProps {
  meeting: MeetingSummary;
  withProject: boolean;
}

export const MeetingRow = memo(function MeetingRow({
  meeting,
  withProject,
}: MeetingRowProps): ReactElement {
  const { id, title, held_at, project, status, pending_count } = meeting;
  return (
    <Row
      icon={CalendarClock}
      title={title}

      trailing={<StatusTag status={status} />}
      onPress={() => router.push(`/meetings/${id}`)}
    >
      <DottedLine parts={[heldAt(held_at), withProject && project?.name]} />
      {pending_count > 0 && (
        <Text variant="note" color="warning">
          {t('meetings.pendingItems', { count: pending_count })}
        </Text>
      )}
    </Row>
  );
});
