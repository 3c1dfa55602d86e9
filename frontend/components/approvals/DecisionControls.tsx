import type { Approval } from '@diwan/contract/approvals';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/kit/Button';
import { Prose } from '@/components/kit/Prose';
import { Text } from '@/components/kit/Text';
import { useDecision } from '@/hooks/approvals/useDecision';
import { t } from '@/locales';
import { dotted, moment } from '@/locales/format';
import { DecisionButtons } from './DecisionButtons';
import { DecisionTag } from './DecisionTag';
import { RejectSheet } from './RejectSheet';

/** A record's status, who decided and why, and whichever of Approve, Reject and Reset apply. */
export function DecisionControls({ record }: { record: Approval }): ReactElement {
  const { status, decider, decided_at, reason, can } = record;
  const { approve, reset } = useDecision(record);
  const [rejecting, setRejecting] = useState(false);
  if (rejecting && !can.reject) setRejecting(false);
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <DecisionTag status={status} />
        {can.reset && (
          <View className="-my-2">
            <Button kind="text" label={t('approvals.reset')} onPress={reset} />
          </View>
        )}
      </View>
      {decider && (
        <Text variant="note" color="onSurfaceVariant">
          {dotted(decider.name, decided_at && moment(decided_at))}
        </Text>
      )}
      {reason ? (
        <View className="rounded-control bg-surface-container-low px-3 py-2">
          <Text variant="caption" color="onSurfaceVariant">
            {t('approvals.reason')}
          </Text>
          <Prose>{reason}</Prose>
        </View>
      ) : null}
      {can.approve && <DecisionButtons onApprove={approve} onReject={() => setRejecting(true)} />}
      {rejecting && <RejectSheet record={record} onClose={() => setRejecting(false)} />}
    </View>
  );
}
