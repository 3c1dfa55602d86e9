import { groupThousands } from '@diwan/contract/money';
import { anchored, isolate } from '@diwan/contract/wording';
import dayjs from 'dayjs';
import { currentLocale, t } from '.';

/** "1,250.500", with a minus sign kept on its left in Arabic too. */
export const figure = (amount: string): string =>
  amount.startsWith('-') && currentLocale() === 'ar'
    ? `\u2066${groupThousands(amount)}\u2069`
    : groupThousands(amount);

/** "KWD 1,250.500". */
export const dinars = (amount: string): string => t('common.dinars', { amount: figure(amount) });

const withYear = (date: string, pattern: string): string =>
  dayjs(date).format(dayjs(date).isSame(dayjs(), 'year') ? pattern : `${pattern} YYYY`);

/** "3 Jan", with the year unless it is this one. */
export const shortDate = (date: string): string => withYear(date, 'D MMM');

/** "Sat 9 Jan". */
export const weekdayDate = (date: string): string =>
  withYear(date, currentLocale() === 'ar' ? 'dddd D MMM' : 'ddd D MMM');

/** "09:05" today, "yesterday 16:20", and otherwise "3 Jan 16:20". */
export function moment(instant: string): string {
  const then = dayjs(instant);
  const time = then.format('HH:mm');
  if (then.isSame(dayjs(), 'day')) return time;
  const yesterday = then.isSame(dayjs().subtract(1, 'day'), 'day');
  return `${yesterday ? t('common.yesterdayLower') : shortDate(instant)} ${time}`;
}

type Part = string | null | undefined | false;

function joined(parts: Part[], separator: string): string {
  const locale = currentLocale();
  const given = parts.flatMap((part) => (part ? [isolate(part, locale)] : []));
  return anchored(given.join(separator), locale);
}

/** "Yousef · Ramadan campaign", in the interface's direction, without the missing parts. */
export const dotted = (...parts: Part[]): string => joined(parts, ' · ');

export const listed = (parts: Part[]): string => joined(parts, t('common.comma'));

export const firstName = (name: string): string =>
  /^(?:(?:عبد|أبو|ابو|أم) )?\S+/.exec(name)?.[0] ?? name;
