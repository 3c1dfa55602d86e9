import type { ReactElement } from 'react';
import { LoadedScreen } from '@/components/kit/LoadedScreen';
import { ProjectEditor } from '@/components/projects/ProjectForms';
import { useRouteProject } from '@/hooks/projects/useProjectDetail';
import { t } from '@/locales';

export default function EditProjectScreen(): ReactElement {
  return (
    <LoadedScreen title={t('projects.edit')} from={useRouteProject()}>
      {(project) => <ProjectEditor project={project} />}
    </LoadedScreen>
  );
}
