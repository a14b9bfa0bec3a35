import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { useApp } from '../../hooks';
import { ThemeContext, themeFor } from '../../theme';
import { ignore } from '../../utils';

/** Applies the Appearance setting to its children, the status bar and the window. */
export function Themed({ children }: PropsWithChildren): ReactElement {
  const appearance = useStore(useApp().preferences, (settings) => settings.appearance);
  const systemScheme = useColorScheme();
  const theme = themeFor(appearance === 'system' ? systemScheme : appearance);

  useEffect(() => void setBackgroundColorAsync(theme.colors.paper).catch(ignore), [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
