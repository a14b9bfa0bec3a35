const daylight = {
  paper: '#faf7f1',
  card: '#fffefb',
  well: '#f1ece2',
  rule: '#e5dfd2',
  ink: '#1d1b16',
  inkSoft: '#5d584e',
  inkFaint: '#6f695e',
  accent: '#3d6647',
  accentWash: '#e2ebdc',
  onAccent: '#ffffff',
  live: '#a34a22',
  liveWash: '#f8e5d6',
  danger: '#ad372c',
  mark: '#fbe7ae',
  /** For icons only: as text its contrast is too low. */
  star: '#96680c',
  scrim: '#1d1b1659',
  shadow: '#1d1b1626',
};

export type ColorName = keyof typeof daylight;

const lamplight: Record<ColorName, string> = {
  paper: '#161510',
  card: '#201e19',
  well: '#2a2822',
  rule: '#353229',
  ink: '#f1ede4',
  inkSoft: '#b6b0a3',
  inkFaint: '#9a9487',
  accent: '#9cc49f',
  accentWash: '#243326',
  onAccent: '#12200f',
  live: '#e9a074',
  liveWash: '#3a2618',
  danger: '#ec8c80',
  mark: '#54441a',
  star: '#e0b552',
  scrim: '#00000099',
  shadow: '#00000066',
};

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Record<ColorName, string>;
  /** The heatmap's five levels. */
  heat: readonly [string, string, string, string, string];
}

export const THEMES: Record<Theme['scheme'], Theme> = {
  light: {
    scheme: 'light',
    colors: daylight,
    heat: [daylight.well, '#bccab5', '#97ad95', '#6b8c70', daylight.accent],
  },
  dark: {
    scheme: 'dark',
    colors: lamplight,
    heat: [lamplight.well, '#465141', '#5f735c', '#7c9b7d', lamplight.accent],
  },
};

/** The same in light and dark, because a folder stores its color. */
export const FOLDER_COLORS = [
  { name: 'Blue', value: '#4f7cac' },
  { name: 'Ochre', value: '#bb7f35' },
  { name: 'Violet', value: '#8a67ab' },
  { name: 'Green', value: '#54905f' },
  { name: 'Red', value: '#c2564a' },
  { name: 'Teal', value: '#3a9494' },
  { name: 'Pink', value: '#c4628f' },
  { name: 'Gray', value: '#858074' },
] as const;
