import { bilingual } from './bilingual';

export const tasks = bilingual({}, {});
