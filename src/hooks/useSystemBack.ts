import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes Android's Back for as long as the component is mounted. */
export function useSystemBack(onBack: (() => void) | undefined): void {
  const handle = useEffectEvent(() => {
    onBack?.();
    return true;
  });
  useEffect(() => {
    if (Platform.OS === 'android')
      return BackHandler.addEventListener('hardwareBackPress', () => handle()).remove;
  }, []);
}
