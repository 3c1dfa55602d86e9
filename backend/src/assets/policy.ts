import type { SQL } from 'drizzle-orm';
import { bool } from '../core/database/json';
import { isEmployee, isManager, type Subject } from '../core/viewer';

export const seesAssets = isEmployee;
export const mayKeepAssets = isManager;

export const assetVisible = (subject: Subject): SQL<boolean> => bool(seesAssets(subject));
