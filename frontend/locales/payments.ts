import { bilingual } from './bilingual';

export const payments = bilingual({}, {});
