import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_600SemiBold } from '@expo-google-fonts/dm-sans/600SemiBold';
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import { Newsreader_400Regular } from '@expo-google-fonts/newsreader/400Regular';
import { Newsreader_400Regular_Italic } from '@expo-google-fonts/newsreader/400Regular_Italic';
import { Newsreader_500Medium } from '@expo-google-fonts/newsreader/500Medium';
import { Newsreader_700Bold } from '@expo-google-fonts/newsreader/700Bold';
import { Newsreader_700Bold_Italic } from '@expo-google-fonts/newsreader/700Bold_Italic';
import type { TextStyle } from 'react-native';

export const FONT_FILES = {
  DMSans_400Regular,
  DMSans_600SemiBold,
  JetBrainsMono_500Medium,
  Newsreader_400Regular,
  Newsreader_400Regular_Italic,
  Newsreader_500Medium,
  Newsreader_700Bold,
  Newsreader_700Bold_Italic,
};

type FontName = keyof typeof FONT_FILES;

export const EMPHASIS_FONTS = {
  bold: 'Newsreader_700Bold',
  italic: 'Newsreader_400Regular_Italic',
  both: 'Newsreader_700Bold_Italic',
} satisfies Record<string, FontName>;

const setIn = (fontFamily: FontName, fontSize: number, lineHeight: number) => ({
  fontFamily,
  fontSize,
  lineHeight,
});

/** Newsreader for titles and the user's words, DM Sans for controls, JetBrains Mono for figures. */
export const TEXT_STYLES = {
  display: setIn('Newsreader_500Medium', 30, 38),
  headline: setIn('Newsreader_500Medium', 23, 30),
  noteTitle: setIn('Newsreader_500Medium', 19, 26),
  spoken: setIn('Newsreader_400Regular', 22, 34),
  written: setIn('Newsreader_400Regular', 18, 29),
  heading: setIn('DMSans_600SemiBold', 17, 23),
  control: setIn('DMSans_600SemiBold', 15, 21),
  body: setIn('DMSans_400Regular', 15, 22),
  label: setIn('DMSans_600SemiBold', 13, 18),
  caption: setIn('DMSans_400Regular', 13, 18),
  fine: setIn('DMSans_400Regular', 12, 16),
  smallCaps: {
    ...setIn('DMSans_600SemiBold', 11, 16),
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  figure: setIn('JetBrainsMono_500Medium', 12, 16),
  axis: setIn('JetBrainsMono_500Medium', 10, 14),
  clock: setIn('JetBrainsMono_500Medium', 54, 68),
} satisfies Record<string, TextStyle>;

export type TextKind = keyof typeof TEXT_STYLES;
