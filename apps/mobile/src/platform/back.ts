import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Gives Android's Back to a step that is not a screen of the navigator, where it would leave the app. */
export function useBack(goBack: () => void): void {
  const handle = useEffectEvent(() => {
    goBack();
    return true;
  });
  useEffect(() => {
    if (Platform.OS === 'android') return BackHandler.addEventListener('hardwareBackPress', () => handle()).remove;
  }, []);
}
