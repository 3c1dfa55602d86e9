const invisible = /[\s\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
const easternDigit = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Drops spaces, and the direction marks that come along with pasted text. */
export const withoutInvisibles = (text: string): string => text.replace(invisible, '');

/** A number as typed on any Arabic or Persian keyboard, in Latin digits. */
export const latinDigits = (text: string): string =>
  withoutInvisibles(text).replace(easternDigit, (digit) => String(digit.charCodeAt(0) % 16));
