import { getNetworkStateAsync, isAirplaneModeEnabledAsync } from 'expo-network';
import { Platform } from 'react-native';
import { isOnline } from '../../src/device/network';

jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(),
  isAirplaneModeEnabledAsync: jest.fn(),
}));

test.each([
  [34, false, false],
  [35, false, Platform.OS === 'android'],
  [35, true, false],
])(
  'told "no network" on version %i, with airplane mode %s: online is %s',
  async (version, isInAirplaneMode, expected) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    getNetworkStateAsync.mockResolvedValue({ isConnected: false });
    isAirplaneModeEnabledAsync.mockResolvedValue(isInAirplaneMode);
    expect(await isOnline()).toBe(expected);
  },
);
