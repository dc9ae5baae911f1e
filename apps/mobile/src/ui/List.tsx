import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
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
  keyOf?(item: Item, index: number): string;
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
  const groups: string[] = [];
  function groupAt(index: number) {
    if (index in items) groups[index] ??= headingOf?.(items[index] as Item) ?? '';
    return groups[index];
  }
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
          const group = groupAt(index) ?? '';
          const first = group !== groupAt(index - 1);
          const last = group !== groupAt(index + 1);
          return <Entry {...{ item, render, first, last }} heading={first ? group : ''} spaced={first && index > 0} />;
        }}
      />
      {action && items.length > 0 && <FloatingAction {...action} />}
    </View>
  );
}

interface EntryProps<Item> extends Pick<ListProps<Item>, 'render'> {
  item: Item;
  heading: string;
  spaced: boolean;
  first: boolean;
  last: boolean;
}

/** With a `render` that keeps its identity, a save draws only the row that changed. */
const Entry = memo(function Entry<Item>({ item, render, heading, spaced, first, last }: EntryProps<Item>) {
  const styles = useStyles(sheets);
  return (
    <>
      {heading !== '' && (
        <View style={[styles.heading, spaced && styles.laterHeading]}>
          <SectionHeading title={heading} />
        </View>
      )}
      <ListCell first={first} last={last}>
        {render(item)}
      </ListCell>
    </>
  );
}) as <Item>(props: EntryProps<Item>) => ReactElement;

/** The margins and windowing that every long list has. */
export function useListLayout(action?: MainAction) {
  const styles = useStyles(sheets);
  return {
    initialNumToRender: 8,
    maxToRenderPerBatch: 6,
    windowSize: 3,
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
  },
  first: { overflow: 'hidden', borderTopLeftRadius: radius.l, borderTopRightRadius: radius.l },
  last: {
    overflow: 'hidden',
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.l,
    borderBottomRightRadius: radius.l,
  },
  actionLane: { ...column, position: 'absolute', bottom: 0, alignItems: 'flex-end', pointerEvents: 'box-none' },
  action: { margin: space.l, borderRadius: 14, boxShadow: '0 4px 12px #00000033' },
}));
