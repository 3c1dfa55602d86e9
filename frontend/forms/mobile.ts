import { latinDigits } from '@diwan/contract/digits';
import { kuwaitPrefix, optionalMobile } from '@diwan/contract/mobile';
import { formatWithMask } from 'react-native-mask-input';

const fourDigits = Array.from({ length: 4 }, () => /\d/);
const kuwaitiMask = [...kuwaitPrefix, ' ', ...fourDigits, ' ', ...fourDigits];

export const blankMobile = `${kuwaitPrefix} `;

/** "+965 5001 2345". What the mask would drop stays as typed, so no digit is lost unseen. */
export function maskMobile(typed: string): string {
  const text = optionalMobile.safeParse(typed).data ?? latinDigits(typed);
  return /^\+965\d{0,8}$/.test(text) ? formatWithMask({ text, mask: kuwaitiMask }).masked : typed;
}
