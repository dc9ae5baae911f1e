import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { usePrompts } from '../ui/Prompts';

/** A browser's Back changes the screen under an open question, whose answer would then act on what is out of sight. */
export function CancelOnLeaving() {
  const container = useContext(NavigationContainerRefContext);
  const { cancel } = usePrompts();
  useEffect(() => {
    let shown = container?.getCurrentRoute()?.key;
    return container?.addListener('state', () => {
      const now = container.getCurrentRoute()?.key;
      if (shown && now !== shown) cancel();
      shown = now;
    });
  }, [container, cancel]);
  return null;
}
