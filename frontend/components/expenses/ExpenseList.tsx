import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AddButton } from '@/components/kit/AddButton';
import { ChipBar, ChoiceChips } from '@/components/kit/Chip';
import { RecordList } from '@/components/kit/RecordList';
import { useExpenseList } from '@/hooks/expenses/useExpenseList';
import { ExpenseRow } from './ExpenseRow';

export function ExpenseList({ projectId }: { projectId?: string }): ReactElement {
  const { list, filter, add, emptyMessage } = useExpenseList(projectId);
  return (
    <View className="flex-1">
      <ChipBar>
        <ChoiceChips {...filter} />
      </ChipBar>
      <RecordList
        list={list}
        renderItem={(expense) => (
          <ExpenseRow expense={expense} inProject={projectId !== undefined} />
        )}
        empty={{ icon: ReceiptText, message: emptyMessage, action: !filter.value && add }}
      />
      {add && <AddButton {...add} />}
    </View>
  );
}
