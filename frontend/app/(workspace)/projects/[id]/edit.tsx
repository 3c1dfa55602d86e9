import type { ReactElement } from 'react';
import { LoadedScreen } from '@/components/kit/LoadedScreen';
import { ProjectEditor } from '@/components/projects/ProjectForms';
import { Editing } from '@/components/shell/Editing';
import { useRouteProject } from '@/hooks/projects/useProjectDetail';
import { t } from '@/locales';

export default function EditProjectScreen(): ReactElement {
  return (
    <LoadedScreen title={t('projects.edit')} from={useRouteProject()}>
      {(project) => (
        <Editing allowed={project.can.edit}>
          <ProjectEditor project={project} />
        </Editing>
      )}
    </LoadedScreen>
  );
}
