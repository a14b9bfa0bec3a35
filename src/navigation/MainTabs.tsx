import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, ErrorBoundary, Icon } from '../components';
import { InsightsScreen, NotesScreen, SettingsScreen } from '../screens';
import type { ColorName, IconName } from '../theme';
import type { TabRoutes } from '../types';

const Tabs = createBottomTabNavigator<TabRoutes>();

const BAR_HEIGHT = 60;
const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Notes: 'notebook',
  Insights: 'chart',
  Settings: 'settings',
};

const inkFor = (isFocused: boolean): ColorName => (isFocused ? 'accent' : 'inkSoft');

export function MainTabs(): ReactElement {
  const height = BAR_HEIGHT + useSafeAreaInsets().bottom;
  return (
    <Tabs.Navigator
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        tabBarStyle: { height },
        tabBarLabelPosition: 'below-icon',
        tabBarAccessibilityLabel: name,
        tabBarIcon: ({ focused }) => <Icon name={TAB_ICONS[name]} color={inkFor(focused)} />,
        tabBarLabel: ({ focused }) => (
          <AppText
            kind={focused ? 'label' : 'caption'}
            color={inkFor(focused)}
            maxFontSizeMultiplier={1.2}
          >
            {name}
          </AppText>
        ),
      })}
    >
      <Tabs.Screen name="Notes" component={NotesScreen} />
      <Tabs.Screen name="Insights" component={InsightsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
