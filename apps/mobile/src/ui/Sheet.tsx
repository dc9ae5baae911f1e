import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Dialog } from '../platform/Dialog';
import { AboveKeyboard } from '../platform/keyboard';
import { IconButton } from './Button';
import { Inline, Stack } from './Layout';
import { Text } from './Text';
import { ToastPlace } from './Toast';
import { space, themedStyles, useStyles, useWide } from './theme';

interface Props extends PropsWithChildren {
  title: string;
  onClose(): void;
  footer?: ReactNode;
  /** Takes most of the screen and leaves scrolling to the children, as a `List` needs. */
  fill?: boolean;
}

/** A dialog: it rises from the bottom on a phone and is centred on a laptop. Render it only while it is open. */
export function Sheet({ title, onClose, footer, fill, children }: Props) {
  const styles = useStyles(sheets);
  const wide = useWide();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Dialog label={title} onClose={onClose}>
      <AboveKeyboard style={[styles.scrim, wide && styles.centred, { paddingTop: top + space.xl }]}>
        <View
          aria-hidden
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View style={[styles.sheet, wide ? styles.floating : { paddingBottom: bottom }, fill && styles.tall]}>
          <Inline style={styles.header}>
            <Text role="heading" aria-level={2} variant="heading" grow>
              {title}
            </Text>
            <IconButton label="Close" icon={X} onPress={onClose} />
          </Inline>
          {fill ? (
            children
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
          {footer && (
            <Stack gap="s" style={styles.footer}>
              {footer}
            </Stack>
          )}
        </View>
        <ToastPlace style={{ top: top + space.s }} />
      </AboveKeyboard>
    </Dialog>
  );
}

const sheets = themedStyles((theme) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: theme.scrim },
  centred: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    backgroundColor: theme.background,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
  },
  floating: { borderRadius: 20, marginBottom: space.xl, borderWidth: 1, borderColor: theme.line },
  tall: { height: 720 },
  header: { paddingLeft: space.l, paddingRight: space.xs, paddingVertical: space.s },
  content: { gap: space.l, paddingHorizontal: space.l, paddingBottom: space.l },
  footer: { padding: space.l, paddingTop: space.s },
}));
