import { useState, type ReactElement } from 'react';
import { EntryRow } from '@/components/dashboard/EntryRow';
import { Greeting } from '@/components/dashboard/Greeting';
import { idlePrompt } from '@/components/dashboard/prompts';
import { QuickTask } from '@/components/dashboard/QuickTask';
import { SummaryPager } from '@/components/dashboard/SummaryPager';
import { Later } from '@/components/kit/Later';
import { Prompt } from '@/components/kit/Prompt';
import { RecordList } from '@/components/kit/RecordList';
import { Screen } from '@/components/kit/Screen';
import { isHeader } from '@/hooks/dashboard/entries';
import { useToDo } from '@/hooks/dashboard/useToDo';
import { useAccount } from '@/hooks/shell/useAccount';
import { useTaskActions } from '@/hooks/tasks/useTaskActions';

export default function DashboardScreen(): ReactElement {
  const account = useAccount();
  const { today, summary, list } = useToDo();
  const actions = useTaskActions();
  const [adding, setAdding] = useState(false);

  const idle = idlePrompt(account, summary?.counts, () => setAdding(true));
  return (
    <Screen tab>
      <RecordList
        testID="dashboard"
        list={list}
        isHeader={isHeader}
        header={
          <>
            <Greeting today={today} reload={list.reload} />
            {summary && <SummaryPager {...summary} />}
          </>
        }
        renderItem={(entry) =>
          entry.type === 'noTasks' ? (
            <Prompt {...idle} />
          ) : (
            <EntryRow entry={entry} today={today} actions={actions} />
          )
        }
        empty={idle}
      />
      {account.can.create_task && (
        <Later>
          <QuickTask today={today} open={adding} onOpenChange={setAdding} />
        </Later>
      )}
    </Screen>
  );
}
