export type * from './audio';
export type * from './device';
export type * from './history';
export type * from './notes';
export type * from './routes';
export type * from './settings';
export type * from './speech';
export type * from './text';
