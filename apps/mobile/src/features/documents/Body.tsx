// biome-ignore-all lint/suspicious/noArrayIndexKey: parsed text has no identity and never moves
import { isPassage, type Passage, parseBody } from '@ca/core/documents/body';
import type { Table } from '@ca/core/documents/model';
import { count } from '@ca/core/text';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Inline, Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { space, themedStyles, useStyles } from '../../ui/theme';

/** A column's width is counted in characters. */
const POINTS_A_CHARACTER = 7.5;

const LINES_AT_FIRST = 15;

/** A section's text for reading, with its lists and tables set out as they will print. */
export function Body({ text }: { text: string }) {
  const [shown, setShown] = useState(LINES_AT_FIRST);
  const lines = text.split('\n');
  return (
    <Card>
      {parseBody(lines.slice(0, shown).join('\n')).map((part, index) =>
        isPassage(part) ? <PassageView key={index} {...part} /> : <TableView key={index} {...part} />,
      )}
      {lines.length > shown && (
        <Button
          kind="quiet"
          label={`Show more (${count(lines.length - shown, 'line')})`}
          onPress={() => setShown(shown * 3)}
        />
      )}
    </Card>
  );
}

function PassageView({ text, items }: Passage) {
  return (
    <Stack gap="s">
      {text !== '' && <Text selectable>{text}</Text>}
      {items.map((item, index) => (
        <Inline key={index} top>
          <Text aria-hidden ink="muted">
            •
          </Text>
          <Text grow selectable>
            {item}
          </Text>
        </Inline>
      ))}
    </Stack>
  );
}

function TableView({ columns, rows }: Table) {
  const styles = useStyles(sheets);
  const least = columns.reduce((sum, { width = 1 }) => sum + width * POINTS_A_CHARACTER, 0);
  return (
    // Focusable, so that a wide table can be scrolled by keyboard.
    <ScrollView horizontal tabIndex={0} contentContainerStyle={{ width: least, minWidth: '100%' }}>
      <Stack grow gap="none">
        {[columns.map(({ title }) => title), ...rows].map((cells, row) => (
          <Inline key={row} top style={[styles.row, row > 0 && styles.ruled]}>
            {columns.map(({ width = 1 }, column) => (
              <Text
                key={column}
                selectable
                variant={row === 0 ? 'label' : 'small'}
                ink={row === 0 ? 'muted' : 'text'}
                style={{ flex: width }}
              >
                {cells[column]}
              </Text>
            ))}
          </Inline>
        ))}
      </Stack>
    </ScrollView>
  );
}

const sheets = themedStyles((theme) => ({
  row: { paddingVertical: space.s },
  ruled: { borderTopWidth: 1, borderColor: theme.line },
}));
