import { eq, type SQL } from 'drizzle-orm';
import { all, either } from '../core/database/json';
import { isManager, type Subject } from '../core/viewer';
import { memberOf } from '../projects/policy';
import { paymentLinks } from './tables';

export const seesPaymentLinks = ({ role }: Subject): boolean => role !== 'staff';
export const mayCreatePaymentLinks = isManager;
export const maySharePaymentLinks = isManager;
export const seesCustomerMobile = isManager;
export const mayPay = ({ role }: Subject): boolean => role === 'client';

export const paymentLinkVisible = (subject: Subject): SQL<boolean> =>
  all(
    seesPaymentLinks(subject),
    either(isManager(subject), memberOf(subject, paymentLinks.project_id)),
  );

export const mayCancelPaymentLink = (subject: Subject): SQL<boolean> =>
  all(isManager(subject), eq(paymentLinks.created_by, subject.id));
