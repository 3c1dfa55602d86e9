import { directionOf } from '@diwan/contract/wording';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { direction } from '@/device/direction';
import { t } from '@/locales';
import { usePalette } from '@/theme/usePalette';
import { inputScript } from '../Text';
import { FieldFrame, type FieldProps } from './field';

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

const ios = Platform.OS === 'ios';

// iOS brings a focused field into view only if the field does not scroll by itself.
const severalLines = ios
  ? { multiline: true, scrollEnabled: false }
  : { multiline: true, numberOfLines: 4 };

const kinds = {
  line: {},
  paragraphs: severalLines,
  email: { ...verbatim, inputMode: 'email', autoComplete: 'email' },
  code: { ...verbatim, inputMode: 'numeric', autoComplete: 'one-time-code' },
  emails: { ...verbatim, inputMode: 'email', ...severalLines },
  count: { ...verbatim, inputMode: 'numeric' },
  phone: { ...verbatim, inputMode: 'tel', autoComplete: 'off' },
  amount: { ...verbatim, inputMode: 'decimal', placeholder: '0.000' },
} satisfies Record<string, TextInputProps>;

interface TextFieldProps<Values extends FieldValues>
  extends FieldProps<Values>, Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing' | 'inputMode'> {
  kind?: keyof typeof kinds;
  /** Shows a counter. Longer text is refused on saving, never cut short. */
  limit?: number;
  /** Reshapes the text as it is typed. */
  mask?: (typed: string) => string;
}

export function TextField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactElement {
  const { control, name, label, hint, kind = 'line', limit, mask, ...input } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const typed = String(value ?? '');
  const prose = kind === 'line' || kind === 'paragraphs';
  const multiline = 'multiline' in kinds[kind];
  const script = prose ? (directionOf(typed) ?? direction) : 'ltr';
  return (
    <FieldFrame
      error={error?.message}
      hint={hint}
      counter={limit === undefined ? undefined : `${typed.length}/${limit}`}
    >
      <TextInput
        {...kinds[kind]}
        {...input}
        ref={ref}
        mode="outlined"
        label={kind === 'amount' ? `${label} (${t('common.currency')})` : label}
        aria-label={label}
        aria-invalid={error !== undefined}
        error={error !== undefined}
        value={typed}
        onChangeText={(text) => onChange(mask ? mask(text) : text)}
        onBlur={onBlur}
        // Arabic labels need the taller line, but on iOS it makes a one-line field wrap.
        style={{
          backgroundColor: usePalette().surfaceContainerHigh,
          lineHeight: ios && !multiline ? undefined : 26,
        }}
        contentStyle={[inputScript(script), multiline && { minHeight: 104 }]}
      />
    </FieldFrame>
  );
}
