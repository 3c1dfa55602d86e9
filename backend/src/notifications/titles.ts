import { groupThousands } from '@diwan/contract/money';
import type { AlertType } from '@diwan/contract/notifications';
import { anchored, isolate, type Locale, type Wording } from '@diwan/contract/wording';
import type { Outcome } from './tables';

export interface Happening {
  type: AlertType;
  actor: string;
  subject: string;
  amount: string | null;
  outcome: Outcome | null;
}

// The Arabic names the deed and not the doer's verb, since the doer's gender is unknown.
function wording({ type, outcome }: Happening, who: string, what: string): Wording {
  switch (type) {
    case 'task_new':
      return { en: `${who} assigned you: ${what}`, ar: `مهمة جديدة من ${who}: ${what}` };
    case 'task_reply':
      return { en: `${who} replied to: ${what}`, ar: `رد جديد من ${who} على: ${what}` };
    case 'task_status':
      return outcome === 'closed'
        ? { en: `${who} closed: ${what}`, ar: `أُغلقت المهمة بواسطة ${who}: ${what}` }
        : { en: `${who} reopened: ${what}`, ar: `أُعيد فتح المهمة بواسطة ${who}: ${what}` };
    case 'item_new':
      return { en: `${who} added an item to: ${what}`, ar: `بند جديد من ${who} في: ${what}` };
    case 'minutes':
      return { en: `The minutes are ready: ${what}`, ar: `محضر الاجتماع جاهز: ${what}` };
    case 'expense_new':
      return { en: `${who} recorded an expense: ${what}`, ar: `مصروف جديد من ${who}: ${what}` };
    case 'expense_decided':
      return outcome === 'approved'
        ? { en: `${who} approved your expense: ${what}`, ar: `اعتُمد مصروفك بواسطة ${who}: ${what}` }
        : { en: `${who} rejected your expense: ${what}`, ar: `رُفض مصروفك بواسطة ${who}: ${what}` };
    case 'payment_paid':
      return { en: `Payment received from ${who}: ${what}`, ar: `وصلت دفعة من ${who}: ${what}` };
  }
}

export function titleOf(happening: Happening, locale: Locale): string {
  const { actor, subject, amount } = happening;
  const figure = amount && groupThousands(amount);
  const price = figure ? { en: ` · KWD ${figure}`, ar: ` · ${figure} د.ك` }[locale] : '';
  const title = wording(happening, isolate(actor, locale), isolate(subject, locale) + price);
  return anchored(title[locale], locale);
}
