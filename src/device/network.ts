import { getNetworkStateAsync, isAirplaneModeEnabledAsync } from 'expo-network';
import { Platform } from 'react-native';
import { orAfter } from '../utils';

const ANDROID_15 = 35;
const QUERY_TIMEOUT_MS = 1000;

async function query(): Promise<boolean> {
  if ((await getNetworkStateAsync()).isConnected) return true;
  // From Android 15, an app without the INTERNET permission is always told that it has no network.
  const isKeptInTheDark = Platform.OS === 'android' && Platform.Version >= ANDROID_15;
  return isKeptInTheDark && !(await isAirplaneModeEnabledAsync());
}

/** False only when the phone is known to be offline, so that doubt never blocks dictation. */
export function isOnline(): Promise<boolean> {
  return orAfter(QUERY_TIMEOUT_MS, true, query()).catch(() => true);
}
