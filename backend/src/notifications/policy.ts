import { alertType, type AlertType } from '@diwan/contract/notifications';
import { isManager, type Subject } from '../core/viewer';
import { mayRecordExpenses } from '../expenses/policy';
import { mayCreatePaymentLinks } from '../payments/policy';

const onlyFor: Partial<Record<AlertType, (subject: Subject) => boolean>> = {
  expense_new: isManager,
  expense_decided: mayRecordExpenses,
  payment_paid: mayCreatePaymentLinks,
};

export const alertTypesOf = (subject: Subject): AlertType[] =>
  alertType.options.filter((type) => onlyFor[type]?.(subject) ?? true);
