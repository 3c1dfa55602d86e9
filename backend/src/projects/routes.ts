import { projectRoutes } from '@diwan/contract/projects';
import type { Feature } from '../core/http/api';
import { openTasksByMember } from './members';
import {
  addProjectMember,
  createProject,
  editableProject,
  listProjects,
  readProject,
  updateProject,
} from './service';

export const projectsFeature: Feature = ({ route }) => {
  route(projectRoutes.list, (context, { query }) => listProjects(context, query));
  route(projectRoutes.read, (context, { id, query }) => readProject(context, id, query.today));
  route(projectRoutes.create, (context, { body, query }) =>
    createProject(context, body, query.today),
  );
  route(projectRoutes.update, (context, { id, body, query }) =>
    updateProject(context, id, body, query.today),
  );
  route(projectRoutes.addMember, (context, { id, body, query }) =>
    addProjectMember(context, id, body.user_id, query.today),
  );
  route(projectRoutes.workload, async (context, { id }) => {
    await editableProject(context, id);
    return { members: await openTasksByMember(context, id) };
  });
};
