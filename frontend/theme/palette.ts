const light = {
  primary: '#006878',
  onPrimary: '#FFFFFF',
  primaryContainer: '#A7EEFF',
  onPrimaryContainer: '#004E5B',
  secondaryContainer: '#CDE7EE',
  onSecondaryContainer: '#334A50',
  tertiary: '#555D7E',
  tertiaryContainer: '#DCE1FF',
  onTertiaryContainer: '#3E4565',
  error: '#BA1A1A',
  onError: '#FFFFFF',
  errorContainer: '#FFDAD6',
  onErrorContainer: '#93000A',
  warning: '#7A5900',
  warningContainer: '#FFDEA1',
  onWarningContainer: '#5C4300',
  bubble: '#FFFFFF',
  surfaceContainerLow: '#EFF4F6',
  surfaceContainer: '#E9EFF1',
  surfaceContainerHigh: '#E4E9EB',
  surfaceContainerHighest: '#DEE3E5',
  onSurface: '#171D1E',
  onSurfaceVariant: '#3F484B',
  outline: '#6F797B',
  outlineVariant: '#BFC8CB',
  inverseSurface: '#2B3133',
  inverseOnSurface: '#ECF2F3',
  inversePrimary: '#83D2E5',
};

export type ColorRole = keyof typeof light;
export type Palette = Record<ColorRole, string>;

const dark: Palette = {
  primary: '#83D2E5',
  onPrimary: '#00363F',
  primaryContainer: '#004E5B',
  onPrimaryContainer: '#A7EEFF',
  secondaryContainer: '#334A50',
  onSecondaryContainer: '#CDE7EE',
  tertiary: '#BDC5EB',
  tertiaryContainer: '#3E4565',
  onTertiaryContainer: '#DCE1FF',
  error: '#FFB4AB',
  onError: '#690005',
  errorContainer: '#93000A',
  onErrorContainer: '#FFDAD6',
  warning: '#F2C14E',
  warningContainer: '#5C4300',
  onWarningContainer: '#FFDEA1',
  bubble: '#252B2D',
  surfaceContainerLow: '#171D1E',
  surfaceContainer: '#1B2122',
  surfaceContainerHigh: '#252B2D',
  surfaceContainerHighest: '#303637',
  onSurface: '#DEE3E5',
  onSurfaceVariant: '#BFC8CB',
  outline: '#899295',
  outlineVariant: '#3F484B',
  inverseSurface: '#DEE3E5',
  inverseOnSurface: '#2B3133',
  inversePrimary: '#006878',
};

/** Material 3 roles from one teal. They feed Paper, NativeWind and the router alike. */
export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;

/** `onSurface` as `on-surface`: its name in class names and CSS variables. */
export const cssName = (role: string): string =>
  role.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`);
