import { directionOf } from '@diwan/contract/wording';
import { tokenize } from 'linkifyjs';
import type { ReactElement, ReactNode } from 'react';
import { Linking, Text as NativeText, View } from 'react-native';
import { t } from '@/locales';
import { toast } from '@/stores/toasts';
import { usePalette } from '@/theme/usePalette';
import { alignmentOf, Text } from './Text';

const safeAddress = /^(?:https?:\/\/|mailto:)/i;
// These extensions are also top-level domains.
const fileName = /^[^/@]+\.(?:ai|zip|mov|ps|md)$/i;

/** Consecutive lines of one direction; a line without letters goes with the one before it. */
function passages(text: string): string[] {
  const runs: string[][] = [];
  let current: string | undefined;
  for (const line of text.split(/\r?\n/)) {
    const script = directionOf(line) ?? current;
    if (runs.length === 0 || script !== current) runs.push([]);
    runs.at(-1)?.push(line);
    current = script;
  }
  // A browser drops an empty last line.
  return runs.map((lines) => lines.join('\n').replace(/\n$/, '\n\u200b'));
}

function open(address: string): void {
  Linking.openURL(address).catch(() => toast(t('common.linkFailed')));
}

function linked(passage: string, color: string): ReactNode[] {
  return tokenize(passage).map((token, index) => {
    const text = token.toString();
    const address = token.toHref('https');
    if (!token.isLink || !safeAddress.test(address) || fileName.test(text)) return text;
    return (
      <NativeText
        key={index}
        role="link"
        onPress={() => open(address)}
        style={{ color, textDecorationLine: 'underline' }}
      >
        {text}
      </NativeText>
    );
  });
}

/** What a person wrote: each paragraph follows its own script, and web and mail links open. */
export function Prose({ children }: { children: string }): ReactElement {
  const { primary } = usePalette();
  return (
    <View>
      {passages(children).map((passage, index) => (
        <Text key={index} selectable align={alignmentOf(passage)}>
          {linked(passage, primary)}
        </Text>
      ))}
    </View>
  );
}
