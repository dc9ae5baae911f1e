import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from './Avatar';
import { Button } from './Button';
import type { Glyph } from './Icon';
import { Stack } from './Layout';
import type { MainAction } from './List';
import { Text } from './Text';
import { space } from './theme';

interface Props extends PropsWithChildren {
  icon: Glyph;
  title: string;
  /** What belongs here. */
  text: string;
  action?: MainAction;
}

export function EmptyState({ icon, title, text, action, children }: Props) {
  return (
    <Stack gap="m" style={styles.frame}>
      <Avatar of={icon} large />
      <Text role="heading" aria-level={2} variant="heading" centred>
        {title}
      </Text>
      <Text ink="muted" centred style={styles.text}>
        {text}
      </Text>
      {action && <Button kind="primary" {...action} />}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.xxl,
    paddingHorizontal: space.l,
  },
  text: { maxWidth: 340, marginBottom: space.xs },
});
