import type { SQL } from 'drizzle-orm';
import { all, either } from '../core/database/json';
import { isManager, type Subject } from '../core/viewer';
import { memberOf } from '../projects/policy';
import { paymentLinks } from './tables';

export const seesPaymentLinks = ({ role }: Subject): boolean => role !== 'staff';
export const mayCreatePaymentLinks = isManager;

export const paymentLinkVisible = (subject: Subject): SQL<boolean> =>
  all(
    seesPaymentLinks(subject),
    either(isManager(subject), memberOf(subject, paymentLinks.project_id)),
  );
