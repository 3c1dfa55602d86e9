import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/kit/Button';
import { LoadedScreen } from '@/components/kit/LoadedScreen';
import { Screen } from '@/components/kit/Screen';
import { ProjectTabs } from '@/components/projects/ProjectTabs';
import { useRouteProject } from '@/hooks/projects/useProjectDetail';
import { t } from '@/locales';

export default function ProjectScreen(): ReactElement {
  return (
    <LoadedScreen title={t('common.project')} from={useRouteProject()}>
      {(project) => (
        <Screen
          title={project.name}
          actions={
            project.can.edit && (
              <IconButton
                icon={Pencil}
                label={t('projects.edit')}
                onPress={() => router.push(`/projects/${project.id}/edit`)}
              />
            )
          }
        >
          <ProjectTabs project={project} />
        </Screen>
      )}
    </LoadedScreen>
  );
}
