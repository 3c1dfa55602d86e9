import { bilingual } from './bilingual';

export const projects = bilingual({}, {});
