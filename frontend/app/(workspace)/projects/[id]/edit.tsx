import type { ReactElement } from 'react';
import { LoadedScreen } from '@/components/kit/LoadedScreen';
import { ProjectEditor } from '@/components/projects/ProjectForms';
import { useOpenedProject } from '@/hooks/projects/useProjectDetail';
import { t } from '@/locales';

export default function EditProjectScreen(): ReactElement {
  return (
    <LoadedScreen title={t('projects.edit')} from={useOpenedProject()}>
      {(project) => <ProjectEditor project={project} />}
    </LoadedScreen>
  );
}
