import type { Store } from '@ca/core/store/store';
import { DarkTheme, DefaultTheme, type InitialState, NavigationContainer } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { useSlot } from '../navigation/features';
import { StoreContext } from '../state/store';
import { PromptsProvider } from '../ui/Prompts';
import { useTheme } from '../ui/theme';
import { CancelOnLeaving } from './CancelOnLeaving';
import { linking } from './linking';
import { Navigator } from './Navigator';

interface Props {
  store: Store;
  initialState?: InitialState;
  onStateChange(state: InitialState | undefined): void;
}

// The browser's history keeps page titles, so they never name a record.
const documentTitle = { formatter: () => 'CA Planner' };

export function Unlocked({ store, initialState, onStateChange }: Props) {
  const { night, background } = useTheme();
  const theme = useMemo(() => {
    const base = night ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background } };
  }, [night, background]);
  const app = useSlot('Provider').reduceRight<ReactNode>(
    (children, [name, Provider]) => <Provider key={name}>{children}</Provider>,
    <Navigator />,
  );
  return (
    <StoreContext value={store}>
      <NavigationContainer {...{ theme, linking, documentTitle, initialState, onStateChange }}>
        <PromptsProvider>
          {app}
          <CancelOnLeaving />
        </PromptsProvider>
      </NavigationContainer>
    </StoreContext>
  );
}
