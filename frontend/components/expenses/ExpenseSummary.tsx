import type { Expense } from '@diwan/contract/expenses';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Attachments } from '@/components/files/Attachments';
import { Card } from '@/components/kit/Card';
import { Facts } from '@/components/kit/Facts';
import { Notice } from '@/components/kit/Notice';
import { Prose } from '@/components/kit/Prose';
import { Text } from '@/components/kit/Text';
import { budgetEffect } from '@/hooks/approvals/wording';
import { t } from '@/locales';
import { dinars, weekdayDate } from '@/locales/format';

export function ExpenseHeading({ expense }: { expense: Expense }): ReactElement {
  const effect = budgetEffect(expense, 'long');
  return (
    <View className="gap-2">
      <View>
        <Text variant="display" selectable>
          {dinars(expense.amount)}
        </Text>
        <Text variant="title">{expense.category}</Text>
      </View>
      <Notice message={effect?.label} tone={effect?.over ? 'error' : 'secondary'} />
    </View>
  );
}

interface ExpenseFactsProps {
  expense: Expense;
  onOpenReceipt?: () => void;
}

export function ExpenseFacts({ expense, onOpenReceipt }: ExpenseFactsProps): ReactElement {
  const { project, vendor, spent_on, creator, notes, files } = expense;
  return (
    <>
      <Facts
        facts={[
          [t('common.project'), project?.name],
          [t('expenses.vendor'), vendor],
          [t('expenses.date'), weekdayDate(spent_on)],
          [t('expenses.recordedBy'), creator.name],
        ]}
      />
      {notes ? (
        <Card>
          <Text color="onSurfaceVariant">{t('expenses.notes')}</Text>
          <Prose>{notes}</Prose>
        </Card>
      ) : null}
      <Card>
        <Text color="onSurfaceVariant">
          {t(files.length > 0 ? 'expenses.receipts' : 'expenses.noReceipt')}
        </Text>
        <Attachments files={files} onOpen={onOpenReceipt} />
      </Card>
    </>
  );
}
