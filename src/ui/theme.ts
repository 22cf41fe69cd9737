import { createContext, useContext } from 'react';
import palettes from './palettes.json';

export const PALETTES = palettes;
export type Colours = typeof PALETTES.light;
export type Tone = keyof Colours;

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 40 };
export const RADIUS = { s: 6, m: 10, l: 18 };
export const TOUCH_TARGET = 44;
export const READABLE_WIDTH = 680;

export const TYPE_SIZES = { display: 32, title: 22, lead: 18, body: 16, small: 13 };
export const MAX_TEXT_SCALE = 2;

export const ColoursContext = createContext(PALETTES.light);
export const useColours = (): Colours => useContext(ColoursContext);
