import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type Glyph, Icon } from './Icon';
import { Inline, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { space, themedStyles, useStyles } from './theme';

export interface RowProps {
  title: string;
  detail?: string;
  icon?: Glyph;
  leading?: ReactNode;
  /** A short note at the end of the title's line, such as a time. */
  aside?: string;
  /** A line of badges under the text. */
  footer?: ReactNode;
  trailing?: ReactNode;
  /** A control beside the row that takes its own taps. */
  control?: ReactNode;
  /** Makes the row a checkbox. */
  checked?: boolean;
  /** It is the one open beside the list. */
  current?: boolean;
  /** Shows all of a long title and detail. */
  unclipped?: boolean;
  onPress?(): void;
}

export function Row(props: RowProps) {
  const { title, detail, icon, leading, aside, footer, trailing, control, checked, current, onPress } = props;
  const styles = useStyles(sheets);
  const lines = props.unclipped ? undefined : 2;
  const content = (
    <>
      {icon ? <Icon glyph={icon} /> : leading && <View style={Boolean(footer) && styles.top}>{leading}</View>}
      <Stack gap="none" grow>
        <Inline top>
          <Text variant={leading ? 'strong' : 'body'} grow numberOfLines={lines}>
            {title}
          </Text>
          {Boolean(aside) && (
            <Text variant="small" ink="muted" figures>
              {aside}
            </Text>
          )}
        </Inline>
        {Boolean(detail) && (
          <Text variant="small" ink="muted" numberOfLines={lines}>
            {detail}
          </Text>
        )}
        {footer && (
          <Inline wrap style={styles.footer}>
            {footer}
          </Inline>
        )}
      </Stack>
      {trailing}
    </>
  );
  const style = [styles.row, control ? styles.beside : current && styles.current];
  const role = checked === undefined ? 'button' : 'checkbox';
  const row = onPress ? (
    <Touchable role={role} aria-checked={checked} onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
  if (!control) return row;
  return (
    <Inline gap="none" style={[styles.withControl, current && styles.current]}>
      {row}
      {control}
    </Inline>
  );
}

const sheets = themedStyles((theme) => ({
  row: {
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: space.m,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
  },
  top: { alignSelf: 'flex-start' },
  footer: { marginTop: 6 },
  beside: { flex: 1, minWidth: 0 },
  withControl: { paddingRight: space.xs },
  current: { backgroundColor: theme.accentTint },
}));
