import * as icons from './icons';

export * from './colors';
export * from './measures';
export * from './themeContext';
export * from './typography';

export const ICONS = icons;
export type IconName = keyof typeof ICONS;
