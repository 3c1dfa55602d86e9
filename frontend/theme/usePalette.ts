import { createContext, use } from 'react';
import { palettes, type Palette, type Scheme } from './palette';

export const SchemeContext = createContext<Scheme>('light');

export const usePalette = (): Palette => palettes[use(SchemeContext)];
