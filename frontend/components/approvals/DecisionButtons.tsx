import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/kit/Button';
import { useRoom } from '@/components/kit/useRoom';
import { useTapPause } from '@/hooks/approvals/useTapPause';
import { t } from '@/locales';

/** Holds buttons that decide, and keeps the second half of a double tap off them. */
export function DecisionButtonRow({ children }: PropsWithChildren): ReactElement {
  const { tight } = useRoom();
  return (
    <View
      pointerEvents={useTapPause() ? 'none' : 'auto'}
      className={clsx('gap-2', tight ? 'flex-col' : 'flex-row')}
    >
      {children}
    </View>
  );
}

interface DecisionButtonsProps {
  onApprove: () => void;
  onReject: () => void;
}

export function DecisionButtons({ onApprove, onReject }: DecisionButtonsProps): ReactElement {
  const half = useRoom().tight ? undefined : 'flex-1';
  return (
    <DecisionButtonRow>
      <View className={half}>
        <Button kind="danger" icon={X} label={t('approvals.reject')} onPress={onReject} />
      </View>
      <View className={half}>
        <Button icon={Check} label={t('approvals.approve')} onPress={onApprove} />
      </View>
    </DecisionButtonRow>
  );
}
