import { bilingual } from './bilingual';

export const approvals = bilingual({}, {});
