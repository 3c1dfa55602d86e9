import type { DecisionStatus } from '@diwan/contract/decisions';
import type { MeetingItem } from '@diwan/contract/meeting-items';
import type { Meeting } from '@diwan/contract/meetings';
import { directionOf, type Locale } from '@diwan/contract/wording';
import { heldAt, kuwaitMoment, labels } from './wording';

interface Paragraph {
  text: string;
  dir: 'ltr' | 'rtl';
}

type Fact = [label: string, value: string];

interface PrintedItem {
  paragraphs: Paragraph[];
  status: DecisionStatus;
  verdict: string;
  /** Who decided, and when. */
  decided: string;
  facts: Fact[];
}

/** What `assets/minutes.typ` prints. It names people but no address, since minutes get forwarded. */
export interface MinutesContent {
  locale: Locale;
  kind: string;
  name: string;
  title: Paragraph;
  facts: Fact[];
  itemsHeading: string;
  noItems: string;
  items: PrintedItem[];
}

const graphemes = new Intl.Segmenter();

/** Typst lets a word that is wider than the page run off it, so a long one may break anywhere. */
const breakable = (text: string): string =>
  text.replace(/[^\s/]{40,}/gu, (word) =>
    Array.from(graphemes.segment(word), ({ segment }) => segment).join('\u200b'),
  );

/** Arabic text would otherwise reverse the groups of a phone number or a date. */
const groupedDigits = /\+\d+(?:[ -]\d+)*|\b\d{4} \d{4}\b|\b\d{4}-\d\d-\d\d\b/g;

/** No font draws control characters, and an unpaired direction mark would reorder what follows. */
function printable(text: string): string {
  const plain = text.replace(/[\u202a-\u202e\u2066-\u2069]/g, '').replace(/\p{Cc}/gu, ' ');
  return breakable(
    directionOf(plain) === 'rtl' ? plain.replace(groupedDigits, '\u2066$&\u2069') : plain,
  );
}

/** A person's words inside a line of ours. */
const quoted = (text: string): string => `\u2068${printable(text)}\u2069`;

const paragraph = (text: string, locale: Locale): Paragraph => ({
  text: printable(text),
  dir: directionOf(text) ?? (locale === 'ar' ? 'rtl' : 'ltr'),
});

const fact = (label: string, value: string | null | undefined): Fact[] =>
  value ? [[label, quoted(value)]] : [];

function printedItem(item: MeetingItem, locale: Locale): PrintedItem {
  const { text, status, owner, decider, decided_at, reason } = item;
  const words = labels[locale];
  return {
    paragraphs: text
      .split(/[\n\r]/)
      .filter((line) => line.trim())
      .map((line) => paragraph(line, locale)),
    status,
    verdict: words[status],
    decided:
      decider && decided_at ? `${quoted(decider.name)} · ${kuwaitMoment(decided_at, locale)}` : '',
    facts: [...fact(words.owner, owner?.name), ...fact(words.reason, reason)],
  };
}

export function minutesContent(meeting: Meeting, locale: Locale): MinutesContent {
  const words = labels[locale];
  const present = meeting.participants.map(({ name }) => quoted(name));
  return {
    locale,
    kind: meeting.status === 'sent' ? words.minutes : words.draft,
    name: meeting.title,
    title: paragraph(meeting.title, locale),
    facts: [
      [words.date, heldAt(meeting, locale)],
      ...fact(words.project, meeting.project?.name),
      ...fact(words.organizer, meeting.organizer.name),
      [words.participants, present.join(words.comma)],
    ],
    itemsHeading: words.items,
    noItems: words.noItems,
    items: meeting.items.map((item) => printedItem(item, locale)),
  };
}
