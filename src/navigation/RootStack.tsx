import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { ErrorBoundary } from '../components';
import {
  DictationScreen,
  EditorScreen,
  FoldersScreen,
  LicencesScreen,
  PrivacyScreen,
  TemplateEditorScreen,
  TemplatesScreen,
  VocabularyScreen,
  VoiceMemoScreen,
} from '../screens';
import { useTheme, type Theme } from '../theme';
import type { StackRoutes } from '../types';
import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator<StackRoutes>();

function navigationThemeOf({ scheme, colors }: Theme): NavigationTheme {
  const { accent, paper, card, ink, rule, live } = colors;
  return {
    ...(scheme === 'dark' ? DarkTheme : DefaultTheme),
    colors: {
      primary: accent,
      background: paper,
      card,
      text: ink,
      border: rule,
      notification: live,
    },
  };
}

export function RootStack(): ReactElement {
  const theme = useTheme();
  const isStill = useReducedMotion();
  return (
    <NavigationContainer
      theme={useMemo(() => navigationThemeOf(theme), [theme])}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isStill ? 'none' : 'default' }}
        screenLayout={({ children, navigation }) => (
          <ErrorBoundary onLeave={navigation.goBack}>{children}</ErrorBoundary>
        )}
      >
        <Stack.Screen name="Tabs" component={MainTabs} />
        <Stack.Screen
          name="Editor"
          component={EditorScreen}
          getId={({ params }) => params.noteId}
          // The full-screen back gesture of iOS 26 would capture drags on the memo's seek bar.
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="Folders" component={FoldersScreen} />
        <Stack.Screen name="Templates" component={TemplatesScreen} />
        <Stack.Screen name="TemplateEditor" component={TemplateEditorScreen} />
        <Stack.Screen name="Vocabulary" component={VocabularyScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Licences" component={LicencesScreen} />
        <Stack.Group
          screenOptions={{
            gestureEnabled: false,
            animation: isStill ? 'none' : 'fade_from_bottom',
          }}
        >
          <Stack.Screen name="Dictation" component={DictationScreen} />
          <Stack.Screen name="VoiceMemo" component={VoiceMemoScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
