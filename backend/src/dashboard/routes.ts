import { approvalRoutes } from '@diwan/contract/approvals';
import { dashboardRoutes } from '@diwan/contract/dashboard';
import { agencyToday } from '@diwan/contract/dates';
import { readPage } from '../core/database/paging';
import type { Feature } from '../core/http/api';
import { approvalListing } from './approvals';
import { readDashboard } from './summary';

export const dashboardFeature: Feature = ({ route }) => {
  route(dashboardRoutes.read, (context, { query }) =>
    readDashboard(context, query.today ?? agencyToday()),
  );
  route(approvalRoutes.list, ({ db, viewer }, { query }) =>
    readPage(db, approvalListing(viewer, query), query),
  );
};
