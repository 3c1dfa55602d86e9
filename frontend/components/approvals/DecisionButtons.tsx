import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/kit/Button';
import { useTapPause } from '@/hooks/approvals/useTapPause';
import { t } from '@/locales';

/** Holds buttons that decide, and keeps the second half of a double tap off them. */
export function DecisionButtonRow({ children }: PropsWithChildren): ReactElement {
  return (
    <View pointerEvents={useTapPause() ? 'none' : 'auto'} className="flex-row gap-2">
      {children}
    </View>
  );
}

interface DecisionButtonsProps {
  onApprove: () => void;
  onReject: () => void;
}

export function DecisionButtons({ onApprove, onReject }: DecisionButtonsProps): ReactElement {
  return (
    <DecisionButtonRow>
      <View className="flex-1">
        <Button kind="danger" icon={X} label={t('approvals.reject')} onPress={onReject} />
      </View>
      <View className="flex-1">
        <Button icon={Check} label={t('approvals.approve')} onPress={onApprove} />
      </View>
    </DecisionButtonRow>
  );
}
