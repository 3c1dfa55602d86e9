import { userRoutes } from '@diwan/contract/users';
import type { Feature } from '../core/http/api';
import { invitationJob, sendInvitation } from './invitation';
import { inviteUser, listUsers, readUser, updateUser } from './service';

export const usersFeature: Feature = ({ route, services }) => {
  route(userRoutes.list, (context, { query }) => listUsers(context, query));
  route(userRoutes.read, (context, { id }) => readUser(context, id));
  route(userRoutes.invite, (context, { body }) => inviteUser(context, body));
  route(userRoutes.update, (context, { id, body }) => updateUser(context, id, body));
  services.jobs.work(invitationJob, (invitation) => sendInvitation(services, invitation));
};
