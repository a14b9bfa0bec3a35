import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import type { Authenticator } from '../types';

export const authenticator: Authenticator = {
  // `isEnrolledAsync` would leave out a phone that has only a passcode.
  hasPasscode: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  // The security level stays at its default: "strong" with a passcode fallback crashes Android 9 and 10.
  prompt: async (promptMessage) =>
    (await authenticateAsync({ promptMessage, disableDeviceFallback: false })).success,
};
