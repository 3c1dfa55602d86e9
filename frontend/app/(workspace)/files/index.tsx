import { useState, type ReactElement } from 'react';
import { FileBrowser } from '@/components/files/FileBrowser';
import { ProjectFilter } from '@/components/files/ProjectFilter';
import type { Option } from '@/components/kit/OptionList';
import { Screen } from '@/components/kit/Screen';
import { t } from '@/locales';

export default function FilesScreen(): ReactElement {
  const [project, setProject] = useState<Option>();
  return (
    <Screen title={t('files.title')}>
      <FileBrowser
        projectId={project?.id}
        filter={<ProjectFilter project={project} onChange={setProject} />}
      />
    </Screen>
  );
}
