import type { Approval } from '@diwan/contract/approvals';
import type { MeetingItem } from '@diwan/contract/meeting-items';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ExpenseFacts, ExpenseHeading } from '@/components/expenses/ExpenseSummary';
import { Button } from '@/components/kit/Button';
import { Facts } from '@/components/kit/Facts';
import { Prose } from '@/components/kit/Prose';
import { Sheet } from '@/components/kit/Sheet';
import { t } from '@/locales';
import { moment } from '@/locales/format';
import { DecisionButtons } from './DecisionButtons';

function ItemFacts({ item }: { item: MeetingItem }): ReactElement {
  return (
    <Facts
      facts={[
        [t('approvals.meeting'), item.meeting_title],
        [t('common.project'), item.project?.name],
        [t('approvals.owner'), item.owner?.name],
        [t('approvals.addedBy'), item.creator.name],
        [t('approvals.added'), moment(item.created_at)],
      ]}
    />
  );
}

interface ApprovalSheetProps {
  approval: Approval;
  onApprove: () => void;
  onReject: () => void;
  onClose: () => void;
}

/** All that a row cuts short, with its receipts and a way to the record. */
export function ApprovalSheet(props: ApprovalSheetProps): ReactElement {
  const { approval, onApprove, onReject, onClose } = props;
  const isExpense = approval.kind === 'expense';

  function openRecord(): void {
    onClose();
    router.push(isExpense ? `/expenses/${approval.id}` : `/meetings/${approval.meeting_id}`);
  }

  return (
    <Sheet title={t(`approvals.kind.${approval.kind}`)} onClose={onClose}>
      <View className="px-4 pb-2">
        {isExpense ? <ExpenseHeading expense={approval} /> : <Prose>{approval.text}</Prose>}
      </View>
      {isExpense ? (
        <ExpenseFacts expense={approval} onOpenReceipt={onClose} />
      ) : (
        <ItemFacts item={approval} />
      )}
      <View className="gap-1 px-3 pt-2">
        <DecisionButtons
          onReject={onReject}
          onApprove={() => {
            onClose();
            onApprove();
          }}
        />
        <Button kind="text" label={t(`approvals.open.${approval.kind}`)} onPress={openRecord} />
      </View>
    </Sheet>
  );
}
