import { alerts } from './alerts';
import { approvals } from './approvals';
import { assets } from './assets';
import { common } from './common';
import { dashboard } from './dashboard';
import { entry } from './entry';
import { expenses } from './expenses';
import { files } from './files';
import { forms } from './forms';
import { meetings } from './meetings';
import { payments } from './payments';
import { projects } from './projects';
import { settings } from './settings';
import { tasks } from './tasks';
import { users } from './users';

export const texts = {
  alerts,
  approvals,
  assets,
  common,
  dashboard,
  entry,
  expenses,
  files,
  forms,
  meetings,
  payments,
  projects,
  settings,
  tasks,
  users,
};
