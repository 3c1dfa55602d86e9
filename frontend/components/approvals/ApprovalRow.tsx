import type { Approval } from '@diwan/contract/approvals';
import Check from 'lucide-react-native/icons/check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import X from 'lucide-react-native/icons/x';
import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/kit/Button';
import { DottedLine } from '@/components/kit/DottedLine';
import { Icon } from '@/components/kit/Icon';
import { Row } from '@/components/kit/Row';
import { Text } from '@/components/kit/Text';
import { useLeaving } from '@/components/kit/useLeaving';
import { useRoom } from '@/components/kit/useRoom';
import { useDecision } from '@/hooks/approvals/useDecision';
import { useRivalDecision } from '@/hooks/approvals/useRivalDecision';
import { useTimeWaited } from '@/hooks/approvals/useTimeWaited';
import { budgetEffect, titleOf } from '@/hooks/approvals/wording';
import { t } from '@/locales';
import { firstName } from '@/locales/format';
import { ApprovalSheet } from './ApprovalSheet';
import { DecisionButtonRow } from './DecisionButtons';
import { RejectSheet } from './RejectSheet';

/** The third line: what approving does to the budget, and how long the record has waited. */
function Standing({ approval }: { approval: Approval }): ReactElement {
  const effect = approval.kind === 'expense' && budgetEffect(approval, 'short');
  const time = useTimeWaited(approval.created_at, effect ? 'short' : 'long');
  if (!effect) {
    return (
      <DottedLine
        parts={[
          t('approvals.waiting', { time }),
          approval.kind === 'meeting_item' && approval.meeting_title,
        ]}
      />
    );
  }
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <Text
        variant={effect.over ? 'noteStrong' : 'note'}
        color={effect.over ? 'error' : 'onSurfaceVariant'}
        className="shrink"
      >
        {effect.label}
      </Text>
      <View className="flex-row items-center gap-1">
        <Icon icon={Clock} size={12} label={t('approvals.waitingFor')} />
        <Text variant="note" color="onSurfaceVariant">
          {time}
        </Text>
      </View>
    </View>
  );
}

const icons = { expense: ReceiptText, meeting_item: ClipboardList };

interface ApprovalRowProps {
  approval: Approval;
}

export const ApprovalRow = memo(function ApprovalRow({ approval }: ApprovalRowProps): ReactElement {
  const [sheet, setSheet] = useState<'details' | 'reject'>();
  const { approve } = useDecision(approval);
  useRivalDecision(approval);
  const [leaving, leave] = useLeaving();
  const { narrow } = useRoom();
  const what = titleOf(approval);
  const close = (): void => setSheet(undefined);
  const reject = (): void => setSheet('reject');
  return (
    <>
      <Row
        icon={narrow ? undefined : icons[approval.kind]}
        title={what}
        leaving={leaving}
        onPress={() => setSheet('details')}
        after={
          <DecisionButtonRow>
            <IconButton
              kind="danger"
              icon={X}
              label={t('approvals.rejectWhat', { what })}
              onPress={reject}
            />
            <IconButton
              kind="filled"
              icon={Check}
              label={t('approvals.approveWhat', { what })}
              // Without Undo, a question comes first.
              onPress={approval.can.undo ? () => leave(approve) : approve}
            />
          </DecisionButtonRow>
        }
      >
        <DottedLine parts={[firstName(approval.creator.name), approval.project?.name]} />
        <Standing approval={approval} />
      </Row>
      {sheet === 'details' && (
        <ApprovalSheet approval={approval} onApprove={approve} onReject={reject} onClose={close} />
      )}
      {sheet === 'reject' && <RejectSheet record={approval} onClose={close} />}
    </>
  );
});
