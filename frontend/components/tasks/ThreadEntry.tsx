import type { TaskEvent, TaskResponse } from '@diwan/contract/responses';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Attachments } from '@/components/files/Attachments';
import { Avatar, displayName } from '@/components/kit/Avatars';
import { memoByValue } from '@/components/kit/memo-by-value';
import { Prose } from '@/components/kit/Prose';
import { Text } from '@/components/kit/Text';
import { t } from '@/locales';
import { dotted, firstName, listed, moment, shortDate } from '@/locales/format';

function wordingOf(event: TaskEvent, name: string): string {
  switch (event.type) {
    case 'reassigned':
      if (event.assignees.length === 0) return t('tasks.history.unassigned', { name });
      return t('tasks.history.reassigned', {
        name,
        people: listed(event.assignees.map((person) => firstName(person.name))),
      });
    case 'rescheduled':
      return event.due_date
        ? t('tasks.history.rescheduled', { name, date: shortDate(event.due_date) })
        : t('tasks.history.undated', { name });
    default:
      return t(`tasks.history.${event.type}`, { name });
  }
}

export const ThreadEntry = memoByValue(function ThreadEntry({
  entry: { author, body, event, files, created_at },
}: {
  entry: TaskResponse;
  /** Redraws "yesterday" at midnight. */
  today: string;
}): ReactElement {
  if (event) {
    return (
      <Text variant="note" color="onSurfaceVariant" align="center" className="px-6 py-2">
        {dotted(wordingOf(event, firstName(author.name)), moment(created_at))}
      </Text>
    );
  }
  return (
    <View role="article" className="flex-row items-start gap-2.5 px-4 py-1">
      <Avatar name={author.name} size={32} />
      <View className="flex-1 gap-1 rounded-row bg-bubble px-3 py-2">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="noteStrong" numberOfLines={1} className="shrink">
            {displayName(author)}
          </Text>
          <Text variant="note" color="onSurfaceVariant">
            {moment(created_at)}
          </Text>
        </View>
        {body ? <Prose>{body}</Prose> : null}
        <Attachments files={files} />
      </View>
    </View>
  );
});
