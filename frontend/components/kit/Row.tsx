import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Disc, Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';
import { useRoom } from './useRoom';

interface RowProps {
  title: string;
  /** Small icons after the title. */
  marks?: ReactNode;
  /** The second line. */
  note?: string;
  /** More lines under those two. */
  children?: ReactNode;
  icon?: LucideIcon;
  leading?: ReactNode;
  trailing?: ReactNode;
  chevron?: boolean;
  /** Controls of their own, which stay outside the row's tap area. */
  before?: ReactNode;
  after?: ReactNode;
  /** It fades, as it is about to go. */
  leaving?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

const faded = { opacity: 0.4 };

/** A disc, two lines and a trailing value. At large text sizes the words get the whole width. */
export function Row(props: RowProps): ReactElement {
  const {
    title,
    marks,
    note,
    children,
    icon,
    leading,
    trailing,
    chevron,
    before,
    after,
    leaving,
    onPress,
    onLongPress,
  } = props;
  const { tight } = useRoom();
  const layout = 'flex-1 flex-row items-center gap-3 self-stretch py-2.5';
  const content = (
    <>
      {!tight && (icon ? <Disc icon={icon} /> : leading)}
      <View className="flex-1">
        <View className="flex-row items-center gap-1.5">
          <Text variant="title" numberOfLines={tight ? 4 : 2} className="shrink">
            {title}
          </Text>
          {marks}
        </View>
        {note ? (
          <Text variant="note" color="onSurfaceVariant" numberOfLines={tight ? 2 : 1}>
            {note}
          </Text>
        ) : null}
        {children}
        {tight && trailing ? (
          <View className="flex-row flex-wrap items-center gap-x-3 pt-1">{trailing}</View>
        ) : null}
      </View>
      {!tight && trailing ? <View className="max-w-[45%] items-end gap-1">{trailing}</View> : null}
      {chevron && <Icon icon={ChevronRight} directional />}
    </>
  );
  return (
    <View
      className="min-h-16 flex-row items-center gap-2 border-b border-outline-variant/50 px-4"
      style={leaving && faded}
    >
      {before}
      {onPress ? (
        <Tap className={layout} onPress={() => onPress()} onLongPress={onLongPress}>
          {content}
        </Tap>
      ) : (
        <View className={layout}>{content}</View>
      )}
      {after}
    </View>
  );
}
