import { taskStatuses } from '@diwan/contract/tasks';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { AddButton } from '@/components/kit/AddButton';
import { IconButton } from '@/components/kit/Button';
import { Screen } from '@/components/kit/Screen';
import { SearchBox } from '@/components/kit/SearchBox';
import { TabStrip } from '@/components/kit/TabStrip';
import { TaskFilterBar } from '@/components/tasks/TaskFilterBar';
import { TaskList } from '@/components/tasks/TaskList';
import { useTasksTab } from '@/hooks/tasks/useTasksTab';
import { t } from '@/locales';

export default function TasksScreen(): ReactElement {
  const tab = useTasksTab();
  const { filters, change, searching, onSearch, emptyMessage, emptyAction, add } = tab;
  const search = !searching && (
    <IconButton
      icon={Search}
      color="onSurface"
      label={t('common.search')}
      onPress={() => change({ search: '1' })}
    />
  );
  return (
    <Screen tab title={t('common.tabs.tasks')} actions={search}>
      <TabStrip
        tabs={taskStatuses.map((value) => ({ value, label: t(`tasks.statuses.${value}`) }))}
        value={filters.status}
        onChange={(status) => change({ status })}
      />
      {searching && <SearchBox onSearch={onSearch} onClose={() => change({ search: undefined })} />}
      <TaskFilterBar tab={tab} />
      <TaskList
        filters={filters}
        empty={{ icon: ListChecks, message: emptyMessage, action: emptyAction }}
      />
      {add && <AddButton {...add} />}
    </Screen>
  );
}
