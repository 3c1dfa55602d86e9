import { bilingual } from './bilingual';

export const files = bilingual({}, {});
