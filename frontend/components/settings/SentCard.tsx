import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/kit/Card';
import { Tag } from '@/components/kit/Chip';
import { Paragraph, Text } from '@/components/kit/Text';
import type { SentMessage } from '@/hooks/settings/useOutboxList';
import { t } from '@/locales';

export function SentCard({ to, subject, text, attachments = [] }: SentMessage): ReactElement {
  return (
    <Card kind="row" className="gap-1 p-4">
      <Text variant="note" color="onSurfaceVariant">
        {t('settings.outbox.to', { address: `\u2066${to}\u2069` })}
      </Text>
      {subject ? <Paragraph variant="title">{subject}</Paragraph> : null}
      <Paragraph>{text.trim()}</Paragraph>
      {attachments.map(({ filename }) => (
        <View key={filename} className="flex-row">
          <Tag icon={Paperclip} label={filename} />
        </View>
      ))}
    </Card>
  );
}
