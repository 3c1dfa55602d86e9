import { clsx } from 'clsx';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import type { FigureProps } from '@/components/kit/Figures';
import { Icon } from '@/components/kit/Icon';
import { Tap } from '@/components/kit/Tap';
import { Text } from '@/components/kit/Text';

/** A label and its count on one line, which opens the list. */
export function CountLink(props: FigureProps & { className?: string }): ReactElement {
  const { label, value, color, onPress, className } = props;
  return (
    <Tap
      aria-label={`${label}: ${value}`}
      onPress={() => onPress()}
      className={clsx('flex-row items-center justify-center gap-2 px-3', className)}
    >
      <Text variant="note" color="onSurfaceVariant" className="shrink">
        {label}
      </Text>
      <Text variant="headline" color={value > 0 ? color : 'onSurfaceVariant'}>
        {value}
      </Text>
      <Icon icon={ChevronRight} size={16} directional />
    </Tap>
  );
}
