import { createContext, useContext } from 'react';
import { PALETTES, type Palette, type Scheme } from './tokens';

export const SchemeContext = createContext<Scheme>('light');

/** The current colours, for what a class cannot reach: icons, SVG, Paper. */
export const usePalette = (): Palette => PALETTES[useContext(SchemeContext)];
