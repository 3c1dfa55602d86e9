import { bilingual } from './bilingual';

export const dashboard = bilingual({}, {});
