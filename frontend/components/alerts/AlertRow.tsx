import type { AlertType, Notification } from '@diwan/contract/notifications';
import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Banknote from 'lucide-react-native/icons/banknote';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileText from 'lucide-react-native/icons/file-text';
import ListPlus from 'lucide-react-native/icons/list-plus';
import MessageSquare from 'lucide-react-native/icons/message-square';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Users from 'lucide-react-native/icons/users';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Disc } from '@/components/kit/Icon';
import { Tap } from '@/components/kit/Tap';
import { Text } from '@/components/kit/Text';
import { useRoom } from '@/components/kit/useRoom';
import { t } from '@/locales';
import { dotted, listed, moment } from '@/locales/format';

const icons: Record<AlertType, LucideIcon> = {
  task_new: ListPlus,
  task_reply: MessageSquare,
  task_status: CircleCheck,
  item_new: Users,
  minutes: FileText,
  expense_new: ReceiptText,
  expense_decided: BadgeCheck,
  payment_paid: Banknote,
};

interface AlertRowProps {
  alert: Notification;
  onOpen: (alert: Notification) => void;
}

export const AlertRow = memo(function AlertRow({ alert, onOpen }: AlertRowProps): ReactElement {
  const { type, title, read, created_at } = alert;
  const when = moment(created_at);
  const { tight } = useRoom();
  return (
    <Tap
      aria-label={listed([!read && t('alerts.unread'), title, when])}
      onPress={() => onOpen(alert)}
      className="flex-row items-center gap-3 border-b border-outline-variant/50 px-4 py-3"
    >
      {!tight && <Disc icon={icons[type]} color={read ? 'onSurfaceVariant' : 'primary'} />}
      <View className="flex-1">
        <Text variant={read ? 'body' : 'title'} numberOfLines={tight ? 6 : 3}>
          {title}
        </Text>
        <Text variant="note" color="onSurfaceVariant">
          {dotted(t(`alerts.types.${type}.name`), when)}
        </Text>
      </View>
      <View className={clsx('size-2.5 rounded-full', !read && 'bg-primary')} />
    </Tap>
  );
});
