import { accountFeature } from './account/routes';
import type { Feature } from './core/http/api';
import { health } from './core/http/health';
import { webApp } from './core/http/web-app';
import { dashboardFeature } from './dashboard/routes';
import { liveFeature } from './live/routes';
import { notificationsFeature } from './notifications/routes';
import { projectsFeature } from './projects/routes';
import { tasksFeature } from './tasks/routes';
import { expensesFeature } from './expenses/routes';
import { meetingsFeature } from './meetings/routes';
import { assetsFeature } from './assets/routes';
import { filesFeature } from './files/routes';
import { paymentsFeature } from './payments/routes';
import { usersFeature } from './users/routes';

export const features: Feature[] = [
  health,
  webApp,
  liveFeature,
  accountFeature,
  usersFeature,
  dashboardFeature,
  projectsFeature,
  tasksFeature,
  expensesFeature,
  meetingsFeature,
  assetsFeature,
  filesFeature,
  paymentsFeature,
  notificationsFeature,
];
