import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useColorScheme, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FeaturesContext } from '../navigation/features';
import { openPreferences } from '../platform/preferences';
import type { ThemeChoice } from '../state/device';
import { fontFiles } from '../ui/fonts';
import { ThemeContext, themes } from '../ui/theme';
import { features } from './features';
import { LockGate } from './LockGate';

export function App() {
  const [preferences] = useState(openPreferences);
  const [themeChoice, setThemeChoice] = useState(() => (preferences.get('theme') ?? 'system') as ThemeChoice);
  const systemIsDark = useColorScheme() === 'dark';
  const theme = themeChoice === 'night' || (themeChoice === 'system' && systemIsDark) ? themes.night : themes.day;
  const [fontsLoaded, fontError] = useFonts(fontFiles);

  function chooseTheme(choice: ThemeChoice) {
    setThemeChoice(choice);
    preferences.set('theme', choice);
  }

  return (
    <View style={{ flex: 1, backgroundColor: theme.background }}>
      <SafeAreaProvider>
        <ThemeContext value={theme}>
          <FeaturesContext value={features}>
            <StatusBar style={theme.night ? 'light' : 'dark'} />
            {(fontsLoaded || fontError) && (
              <LockGate preferences={preferences} themeChoice={themeChoice} chooseTheme={chooseTheme} />
            )}
          </FeaturesContext>
        </ThemeContext>
      </SafeAreaProvider>
    </View>
  );
}
