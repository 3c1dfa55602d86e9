import { preprocess as original } from 'react-native-web/dist/exports/StyleSheet/preprocess';

// Phones swap left and right in a right-to-left layout, and libraries count on it. Metro puts this
// in front of react-native-web's style step, so that the web build does the same.

const logical: Partial<Record<string, string>> = { left: 'start', right: 'end' };
const sided = /^(?:margin|padding|border|borderTop|borderBottom)(Left|Right)/;

const mirroredName = (name: string): string =>
  logical[name] ??
  (sided.test(name) ? name.replace('Left', 'Start').replace('Right', 'End') : name);

export const preprocess: typeof original = (style, options) => {
  const mirrored: typeof style = {};
  for (const [name, value] of Object.entries(style ?? {})) {
    mirrored[mirroredName(name)] = name === 'textAlign' ? (logical[String(value)] ?? value) : value;
  }
  return original(mirrored, options);
};
