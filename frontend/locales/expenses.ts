import { bilingual } from './bilingual';

export const expenses = bilingual({}, {});
