import { loadAsync } from 'expo-font';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary, OverlayHost, SwitcherCover, Themed } from './src/components';
import { AppContext, useStarted, type RunningApp } from './src/hooks';
import { RootStack } from './src/navigation';
import { startServices } from './src/services';
import { createAppStores } from './src/stores';
import { FONT_FILES, ThemeContext, themeFor } from './src/theme';
import type { Device } from './src/types';
import { ignore } from './src/utils';

void preventAutoHideAsync();

// Android remounts the root when it recreates the activity. A second set of services would
// recover a dictation that the first set is still saving.
const appsByDevice = new WeakMap<Device, RunningApp>();

async function getOrStartApp(device: Device): Promise<RunningApp> {
  const runningApp = appsByDevice.get(device);
  if (runningApp) return runningApp;
  // If font loading fails, text falls back to the system fonts.
  const [services] = await Promise.all([
    startServices(device),
    loadAsync(FONT_FILES).catch(ignore),
  ]);
  const app = { ...services, ...createAppStores(services) };
  appsByDevice.set(device, app);
  return app;
}

function Launch({ device }: { device: Device }): ReactElement | null {
  const app = useStarted(() => getOrStartApp(device));
  useEffect(() => void (app && hideSplash()), [app]);
  if (!app) return null;
  return (
    <AppContext value={app}>
      <Themed>
        <OverlayHost>
          <RootStack />
        </OverlayHost>
        <SwitcherCover />
      </Themed>
    </AppContext>
  );
}

export function App({ device }: { device: Device }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeContext value={themeFor(useColorScheme())}>
          <ErrorBoundary onFailure={hideSplash}>
            <Launch device={device} />
          </ErrorBoundary>
        </ThemeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
