import nativewind from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import { cssName, palettes } from './theme/palette';

const colors = Object.keys(palettes.light)
  .map(cssName)
  .map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`] as const);

export default {
  content: ['./{app,components,device}/**/*.{ts,tsx}'],
  presets: [nativewind],
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', ...Object.fromEntries(colors) },
    extend: { borderRadius: { hero: '20px', card: '16px', row: '12px', control: '8px' } },
  },
} satisfies Config;
