import type { Expense } from '@diwan/contract/expenses';
import { router } from 'expo-router';
import Paperclip from 'lucide-react-native/icons/paperclip';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { memo, type ReactElement } from 'react';
import { DottedLine } from '@/components/kit/DottedLine';
import { Icon } from '@/components/kit/Icon';
import { Row } from '@/components/kit/Row';
import { Text } from '@/components/kit/Text';
import { t } from '@/locales';
import { dinars, firstName, shortDate } from '@/locales/format';

const statusColors = { pending: 'warning', approved: 'primary', rejected: 'error' } as const;

interface ExpenseRowProps {
  expense: Expense;
  /** The list is one project's, so the row need not name it. */
  inProject: boolean;
}

export const ExpenseRow = memo(function ExpenseRow({
  expense,
  inProject,
}: ExpenseRowProps): ReactElement {
  const { id, amount, category, spent_on, creator, project, files, status } = expense;
  return (
    <Row
      icon={ReceiptText}
      title={category}
      marks={files.length > 0 && <Icon icon={Paperclip} size={14} label={t('expenses.receipts')} />}

      trailing={
        <>
          <Text variant="label" align="end">
            {dinars(amount)}
          </Text>
          <Text variant="note" color={statusColors[status]} align="end">
            {t(`approvals.statuses.${status}`)}
          </Text>
        </>
      }
      onPress={() => router.push(`/expenses/${id}`)}
    >
      <DottedLine
        parts={[shortDate(spent_on), firstName(creator.name), !inProject && project?.name]}
      />
    </Row>
  );
});
