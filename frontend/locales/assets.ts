import { bilingual } from './bilingual';

export const assets = bilingual({}, {});
