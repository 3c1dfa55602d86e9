import type { MeetingItem } from '@diwan/contract/meeting-items';
import { memo, type ReactElement } from 'react';
import { DecisionControls } from '@/components/approvals/DecisionControls';
import { displayName } from '@/components/kit/Avatars';
import { Card } from '@/components/kit/Card';
import { Prose } from '@/components/kit/Prose';
import { Text } from '@/components/kit/Text';
import { t } from '@/locales';

export const ItemCard = memo(function ItemCard({ item }: { item: MeetingItem }): ReactElement {
  return (
    <Card kind="row">
      <Prose>{item.text}</Prose>
      {item.owner && (
        <Text variant="note" color="onSurfaceVariant">
          {t('meetings.ownedBy', { name: displayName(item.owner) })}
        </Text>
      )}
      <DecisionControls record={{ ...item, kind: 'meeting_item' }} />
    </Card>
  );
});
