import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AboveKeyboard } from '../platform/keyboard';
import { Banner } from './Banner';
import { IconButton } from './Button';
import { FaultsContext, useFaultScroller } from './faults';
import { Inline, Stack } from './Layout';
import { column } from './List';
import { Text } from './Text';
import { space, themedStyles, useStyles } from './theme';

export interface PageProps extends PropsWithChildren {
  title: string;
  onBack?(): void;
  /** Icon buttons in the header. */
  actions?: ReactNode;
  /** The main action, kept above the keyboard. */
  footer?: ReactNode;
  /** Why the main action failed. Shown beside it. */
  error?: string;
  /** The children fill the page and scroll themselves, as a `List` or a map does. */
  fill?: boolean;
}

/** A full screen: header, scrolling content, and a footer within thumb reach. */
export function Page({ title, onBack, actions, footer, error, fill, children }: PageProps) {
  const styles = useStyles(sheets);
  return (
    <SafeAreaView style={styles.page}>
      <AboveKeyboard style={styles.fill}>
        <Inline gap="none" style={[styles.header, !fill && column, !onBack && styles.noBack]}>
          {onBack && <IconButton label="Back" icon={ArrowLeft} onPress={onBack} />}
          <Text role="heading" aria-level={1} variant="heading" grow numberOfLines={2}>
            {title}
          </Text>
          {actions}
        </Inline>
        {fill ? <View style={styles.fill}>{children}</View> : <Scroll>{children}</Scroll>}
        {Boolean(footer || error) && (
          <View style={styles.footer}>
            <Stack gap="s" style={styles.footerContent}>
              <Banner tone="danger" text={error} />
              {footer}
            </Stack>
          </View>
        )}
      </AboveKeyboard>
    </SafeAreaView>
  );
}

/** Scrolling content at a readable width, with the page's margins. */
export function Scroll({ gap = 'l', children }: PropsWithChildren<{ gap?: keyof typeof space }>) {
  const styles = useStyles(sheets);
  const { faults, scroller, content } = useFaultScroller();
  return (
    // Focusable, so that a page with nothing to tap can still be scrolled by keyboard.
    <ScrollView ref={scroller} tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.grow}>
      <View ref={content} collapsable={false} style={[styles.content, { gap: space[gap] }]}>
        <FaultsContext value={faults}>{children}</FaultsContext>
      </View>
    </ScrollView>
  );
}

const sheets = themedStyles((theme) => ({
  page: { flex: 1, backgroundColor: theme.background },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  header: { minHeight: 60, paddingHorizontal: space.xs },
  noBack: { paddingLeft: space.l },
  content: { ...column, flexGrow: 1, padding: space.l, paddingTop: space.xs, paddingBottom: space.xl },
  footer: { borderTopWidth: 1, borderColor: theme.line, backgroundColor: theme.surface },
  footerContent: { ...column, paddingHorizontal: space.l, paddingVertical: space.m },
}));
