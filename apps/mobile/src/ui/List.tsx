import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { Button } from './Button';
import { SectionHeading } from './Card';
import type { Glyph } from './Icon';
import { READING_WIDTH, radius, space, themedStyles, useStyles } from './theme';

export interface MainAction {
  label: string;
  name?: string;
  icon?: Glyph;
  onPress(): void;
}

export interface ListProps<Item> {
  items: readonly Item[];
  render(item: Item): ReactElement;
  keyOf?(item: Item): string;
  /** Neighbours with the same heading share a card under it. */
  headingOf?(item: Item): string;
  header?: ReactElement;
  footer?: ReactElement;
  empty: ReactElement;
  /** Floats within thumb reach. Hidden while the list is empty, where the empty state offers the first step. */
  action?: MainAction;
}

const idOf = (item: unknown) => (item as { id: string }).id;

/** Rows in cards, drawn only while near the screen, so its length does not matter. */
export function List<Item>({ items, render, keyOf = idOf, headingOf, header, footer, empty, action }: ListProps<Item>) {
  const styles = useStyles(sheets);
  const groupAt = (index: number) => (index in items ? (headingOf?.(items[index] as Item) ?? '') : undefined);
  return (
    <View style={styles.fill}>
      <FlatList
        data={items}
        keyExtractor={keyOf}
        {...useListLayout(action)}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        ListEmptyComponent={empty}
        renderItem={({ item, index }) => {
          const group = groupAt(index);
          const first = group !== groupAt(index - 1);
          return (
            <View>
              {first && Boolean(group) && (
                <View style={[styles.heading, index > 0 && styles.laterHeading]}>
                  <SectionHeading title={group ?? ''} />
                </View>
              )}
              <ListCell first={first} last={group !== groupAt(index + 1)}>
                {render(item)}
              </ListCell>
            </View>
          );
        }}
      />
      {action && items.length > 0 && <FloatingAction {...action} />}
    </View>
  );
}

/** The margins and windowing that every long list has. */
export function useListLayout(action?: MainAction) {
  const styles = useStyles(sheets);
  return {
    initialNumToRender: 10,
    windowSize: 5,
    keyboardShouldPersistTaps: 'handled' as const,
    contentContainerStyle: [styles.content, action && styles.clearOfAction],
    ListHeaderComponentStyle: styles.header,
    ListFooterComponentStyle: styles.footer,
  };
}

/** One row's slice of a card. */
export function ListCell({ first, last, children }: React.PropsWithChildren<{ first: boolean; last: boolean }>) {
  const styles = useStyles(sheets);
  return <View style={[styles.cell, first && styles.first, last && styles.last]}>{children}</View>;
}

export function FloatingAction({ icon = Plus, ...action }: MainAction) {
  const styles = useStyles(sheets);
  return (
    <View style={styles.actionLane}>
      <View style={styles.action}>
        <Button kind="primary" icon={icon} {...action} />
      </View>
    </View>
  );
}

export const column = { width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center' } as const;
export const FLOATING_ACTION_CLEARANCE = 92;

const sheets = themedStyles((theme) => ({
  fill: { flex: 1 },
  content: { ...column, paddingHorizontal: space.l, paddingTop: space.xs, paddingBottom: space.l, flexGrow: 1 },
  clearOfAction: { paddingBottom: FLOATING_ACTION_CLEARANCE },
  header: { marginBottom: space.s },
  footer: { marginTop: space.l },
  heading: { marginTop: space.xs, marginBottom: space.s },
  laterHeading: { marginTop: space.l },
  cell: {
    backgroundColor: theme.surface,
    borderColor: theme.line,
    borderWidth: 1,
    borderBottomWidth: 0,
    overflow: 'hidden',
  },
  first: { borderTopLeftRadius: radius.l, borderTopRightRadius: radius.l },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: radius.l, borderBottomRightRadius: radius.l },
  actionLane: { ...column, position: 'absolute', bottom: 0, alignItems: 'flex-end', pointerEvents: 'box-none' },
  action: { margin: space.l, borderRadius: 14, boxShadow: '0 4px 12px #00000033' },
}));
