import { agencyTimeZone } from '@diwan/contract/dates';
import type { Meeting } from '@diwan/contract/meetings';
import { isolate, type Locale } from '@diwan/contract/wording';
import type { Mail } from '../../gateways/mail';

const en = {
  minutes: 'Meeting minutes',
  draft: 'Draft minutes',
  date: 'Date',
  kuwaitTime: 'Kuwait time',
  project: 'Project',
  organizer: 'Organizer',
  participants: 'Participants',
  items: 'Items',
  noItems: 'No items were recorded.',
  owner: 'Owner',
  reason: 'Reason',
  pending: 'Pending',
  approved: 'Approved',
  rejected: 'Rejected',
  comma: ', ',
};

export const labels: Record<Locale, typeof en> = {
  en,
  ar: {
    minutes: 'محضر اجتماع',
    draft: 'مسودة محضر اجتماع',
    date: 'التاريخ',
    kuwaitTime: 'بتوقيت الكويت',
    project: 'المشروع',
    organizer: 'المنظّم',
    participants: 'المشاركون',
    items: 'البنود',
    noItems: 'لم تُسجَّل أي بنود.',
    owner: 'المسؤول',
    reason: 'السبب',
    pending: 'قيد الاعتماد',
    approved: 'معتمد',
    rejected: 'مرفوض',
    comma: '، ',
  },
};

const clocks = (tag: string): Record<'day' | 'time', Intl.DateTimeFormat> => ({
  day: new Intl.DateTimeFormat(tag, { timeZone: agencyTimeZone, dateStyle: 'long' }),
  time: new Intl.DateTimeFormat(tag, {
    timeZone: agencyTimeZone,
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  }),
});
const formats = { en: clocks('en-GB'), ar: clocks('ar-KW-u-nu-latn') };

/** "6 January 2027, 09:30", in Kuwait. */
export function kuwaitMoment(instant: string, locale: Locale): string {
  const { day, time } = formats[locale];
  return day.format(new Date(instant)) + labels[locale].comma + time.format(new Date(instant));
}

export const heldAt = ({ held_at }: Meeting, locale: Locale): string =>
  `${kuwaitMoment(held_at, locale)} (${labels[locale].kuwaitTime})`;

export function coverNote(meeting: Meeting): Record<Locale, Pick<Mail, 'subject' | 'text'>> {
  const { title, organizer } = meeting;
  return {
    en: {
      subject: `Minutes: ${title}`,
      text: `The minutes of this meeting are attached.\n\n${title}\n${heldAt(meeting, 'en')}\nOrganizer: ${isolate(organizer.name, 'en')}`,
    },
    ar: {
      subject: `محضر اجتماع: ${title}`,
      text: `تجدون في المرفقات محضر هذا الاجتماع.\n\n${title}\n${heldAt(meeting, 'ar')}\nالمنظّم: ${isolate(organizer.name, 'ar')}`,
    },
  };
}
