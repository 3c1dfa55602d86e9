import { bilingual } from './bilingual';

export const meetings = bilingual({}, {});
