import { setIsAudioActiveAsync } from 'expo-audio';
import { randomUUID } from 'expo-crypto';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, getLocales } from 'expo-localization';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Linking, Platform } from 'react-native';
import type { Cue, PhoneSystem, Weekday } from '../types';
import { ignore } from '../utils';
import { isOnline } from './network';

const VIBRATIONS: Record<Cue, () => Promise<void>> = {
  start: () => impactAsync(ImpactFeedbackStyle.Heavy),
  pause: () => notificationAsync(NotificationFeedbackType.Warning),
  stop: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const system: PhoneSystem = {
  languageTags: () => getLocales().map(({ languageTag }) => languageTag),
  // The library counts from 1 for Sunday.
  firstWeekday: () => ((getCalendars()[0].firstWeekday ?? 2) - 1) as Weekday,
  isOnline,
  newId: randomUUID,
  openSettings: () => Linking.openSettings(),
  vibrate: (cue) => void VIBRATIONS[cue]().catch(ignore),
  keepAwake: (isOn) => void (isOn ? activateKeepAwakeAsync() : deactivateKeepAwake()).catch(ignore),
  deactivateAudioSession() {
    // Android abandons audio focus automatically, and there this call would disable playback.
    if (Platform.OS === 'ios') void setIsAudioActiveAsync(false).catch(ignore);
  },
  shieldScreen(isOn) {
    // iOS gets an opaque cover from the app instead.
    if (Platform.OS === 'android')
      void (isOn ? preventScreenCaptureAsync() : allowScreenCaptureAsync()).catch(ignore);
  },
};
