import Handshake from 'lucide-react-native/icons/handshake';
import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AboveKeyboard } from '../../platform/keyboard';
import { Avatar } from '../../ui/Avatar';
import type { Glyph } from '../../ui/Icon';
import { Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';

/** The layout of every screen outside the lock. */
export function Frame({
  icon = Handshake,
  title,
  text,
  children,
}: PropsWithChildren<{ icon?: Glyph; title: string; text?: string }>) {
  return (
    <SafeAreaView style={styles.fill}>
      <AboveKeyboard style={styles.fill}>
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Avatar of={icon} large />
          <Stack gap="s">
            <Text role="heading" aria-level={1} variant="title">
              {title}
            </Text>
            {text && <Text ink="muted">{text}</Text>}
          </Stack>
          {children}
        </ScrollView>
      </AboveKeyboard>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    padding: space.xl,
    gap: space.l,
  },
});
