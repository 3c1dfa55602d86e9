import type { Project } from '@diwan/contract/projects';
import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { TabView } from 'react-native-tab-view';
import { ExpenseList } from '@/components/expenses/ExpenseList';
import { FileBrowser } from '@/components/files/FileBrowser';
import { TabStrip } from '@/components/kit/TabStrip';
import { MeetingList } from '@/components/meetings/MeetingList';
import { direction } from '@/device/direction';
import { useAccount } from '@/hooks/shell/useAccount';
import { t } from '@/locales';
import { Overview, type TaskShelf } from './Overview';
import { ProjectTasks } from './ProjectTasks';

const allTabs = ['overview', 'tasks', 'expenses', 'meetings', 'files'] as const;
type Tab = (typeof allTabs)[number];

export function ProjectTabs({ project }: { project: Project }): ReactElement {
  const { can } = useAccount();
  const tabs = allTabs.filter((each) => each !== 'expenses' || can.see_expenses);
  const [chosen, choose] = useState<Tab>('overview');
  const [shelf, setShelf] = useState<TaskShelf>('open');
  const tab = tabs.includes(chosen) ? chosen : 'overview';

  function showTasks(which: TaskShelf): void {
    setShelf(which);
    choose('tasks');
  }

  const scenes: Record<Tab, ReactElement> = {
    overview: <Overview project={project} onTasks={showTasks} />,
    tasks: <ProjectTasks project={project} shelf={shelf} onShelf={setShelf} />,
    expenses: <ExpenseList projectId={project.id} />,
    meetings: <MeetingList projectId={project.id} />,
    files: <FileBrowser projectId={project.id} />,
  };

  return (
    <TabView
      lazy
      direction={direction}
      navigationState={{ index: tabs.indexOf(tab), routes: tabs.map((key) => ({ key })) }}
      onIndexChange={(index) => choose(tabs[index] ?? 'overview')}
      renderTabBar={() => (
        <TabStrip
          tabs={tabs.map((value) => ({ value, label: t(`projects.tabs.${value}`) }))}
          value={tab}
          onChange={choose}
        />
      )}
      renderScene={({ route }) => (
        // A browser's Tab key would otherwise reach the pages that are out of sight.
        <View className={clsx('flex-1', route.key !== tab && 'web:invisible')}>
          {scenes[route.key]}
        </View>
      )}
    />
  );
}
