import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { AddButton } from '@/components/kit/AddButton';
import { IconButton } from '@/components/kit/Button';
import { ChipBar, ChoiceChips } from '@/components/kit/Chip';
import { RecordList } from '@/components/kit/RecordList';
import { Screen } from '@/components/kit/Screen';
import { SearchBox } from '@/components/kit/SearchBox';
import { ProjectCard } from '@/components/projects/ProjectCard';
import { statusChoices } from '@/components/projects/status';
import { useProjectList } from '@/hooks/projects/useProjectList';
import { t } from '@/locales';

export default function ProjectsScreen(): ReactElement {
  const { list, status, onStatus, searching, setSearching, onSearch, create, empty } =
    useProjectList();
  const searchButton = !searching && (
    <IconButton
      icon={Search}
      color="onSurface"
      label={t('common.search')}
      onPress={() => setSearching(true)}
    />
  );
  return (
    <Screen tab title={t('common.tabs.projects')} actions={searchButton}>
      {searching && <SearchBox onSearch={onSearch} onClose={() => setSearching(false)} />}
      <ChipBar>
        <ChoiceChips
          choices={[{ value: undefined, label: t('common.all') }, ...statusChoices()]}
          value={status}
          onChange={onStatus}
        />
      </ChipBar>
      <RecordList
        list={list}
        renderItem={(project) => <ProjectCard project={project} />}
        empty={{ icon: FolderKanban, ...empty }}
      />
      {create && <AddButton {...create} />}
    </Screen>
  );
}
