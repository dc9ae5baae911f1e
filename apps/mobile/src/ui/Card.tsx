import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { Inline, Stack } from './Layout';
import { Text } from './Text';
import { radius, space, themedStyles, useStyles } from './theme';

/** A padded surface for free content. */
export function Card({ children }: PropsWithChildren) {
  const styles = useStyles(sheets);
  return (
    <Stack gap="m" style={[styles.card, styles.padded]}>
      {children}
    </Stack>
  );
}

/** A surface of rows with a line between them. For a list that can grow long, use `List`. */
export function Rows({ children }: PropsWithChildren) {
  const styles = useStyles(sheets);
  const rows = Children.toArray(children) as React.ReactElement[];
  if (rows.length === 0) return null;
  return (
    <View style={styles.card}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </View>
  );
}

export function SectionHeading({ title }: { title: string }) {
  return (
    <Text role="heading" aria-level={2} variant="label" ink="muted" style={useStyles(sheets).heading}>
      {title}
    </Text>
  );
}

/** A titled group, with an optional quiet button beside the title. */
export function Section({ title, action, children }: PropsWithChildren<{ title: string; action?: ReactNode }>) {
  return (
    <Stack gap={action ? 'none' : 's'}>
      <Inline style={useStyles(sheets).title}>
        <SectionHeading title={title} />
        {action}
      </Inline>
      <Stack gap="s">{children}</Stack>
    </Stack>
  );
}

/** The user's own text under a title. Nothing, when there is none. */
export function Prose({ title, text }: { title: string; text: string }) {
  if (!text) return null;
  return (
    <Section title={title}>
      <Card>
        <Text selectable>{text}</Text>
      </Card>
    </Section>
  );
}

const sheets = themedStyles((theme) => ({
  card: {
    backgroundColor: theme.surface,
    borderRadius: radius.l,
    borderWidth: 1,
    borderColor: theme.line,
    overflow: 'hidden',
  },
  padded: { padding: space.l },
  divided: { borderTopWidth: 1, borderColor: theme.line },
  title: { justifyContent: 'space-between' },
  heading: { paddingLeft: space.xs, flexShrink: 1 },
}));
