import type { ReactElement } from 'react';
import { FilterChip } from '@/components/kit/FilterChip';
import type { Option } from '@/components/kit/OptionList';
import { ProjectPicker } from '@/components/pickers/ProjectPicker';
import { t } from '@/locales';

interface ProjectFilterProps {
  project: Option | undefined;
  onChange: (project: Option | undefined) => void;
}

export function ProjectFilter({ project, onChange }: ProjectFilterProps): ReactElement {
  return (
    <FilterChip
      tall
      label={t('files.allProjects')}
      title={t('common.project')}
      applied={Boolean(project)}
      name={project?.name}
      onChange={onChange}
    >
      {(selection) => <ProjectPicker {...selection} />}
    </FilterChip>
  );
}
