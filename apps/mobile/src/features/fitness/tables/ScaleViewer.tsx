import { EVENTS, formatRaw, SEXES } from '@ca/core/fitness/events';
import { PASS_MARK } from '@ca/core/fitness/scoring';
import type { Scale, ScoringTable } from '@ca/core/fitness/table';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../ui/Card';
import { Chips } from '../../../ui/Chip';
import { Inline, Stack } from '../../../ui/Layout';
import { PickerChip } from '../../../ui/PickerChip';
import { Text } from '../../../ui/Text';

type Column = Pick<Scale, 'event' | 'ageBand' | 'sex'>;

/** One column of the table at a time. */
export function ScaleViewer({ table: { scales } }: { table: ScoringTable }) {
  const [chosen, setChosen] = useState<Partial<Column>>({});
  const column = { ...(scales[0] as Column), ...chosen };
  const scale = scales.find((s) => s.event === column.event && s.ageBand === column.ageBand && s.sex === column.sex);
  const picker = <Key extends keyof Column>(label: string, key: Key, name: (value: Column[Key]) => string) => (
    <PickerChip<string>
      label={label}
      options={Object.fromEntries(scales.map((each) => [each[key], name(each[key])]))}
      value={column[key]}
      onChange={(value) => setChosen({ ...chosen, [key]: value })}
    />
  );
  return (
    <Stack gap="s">
      <Chips>
        {picker('Event', 'event', (event) => EVENTS[event].label)}
        {picker('Age', 'ageBand', (band) => band)}
        {picker('Sex category', 'sex', (sex) => SEXES[sex])}
      </Chips>
      <Card>
        {!scale && <Text ink="muted">This table has no figures for that choice.</Text>}
        <Inline wrap gap="none">
          {scale &&
            [...scale.points.entries()].map(([row, points]) => (
              <Inline key={row} accessible style={styles.cell}>
                <Text variant="strong" ink={points < PASS_MARK ? 'muted' : 'accent'} figures style={styles.points}>
                  {points}
                </Text>
                <Text figures>{formatRaw(scale.event, scale.raws[row] as number)}</Text>
              </Inline>
            ))}
        </Inline>
        <Text variant="small" ink="muted">
          Points, and the result that earns them. {PASS_MARK} passes.
        </Text>
      </Card>
    </Stack>
  );
}

const styles = StyleSheet.create({
  cell: { minWidth: 140, flexBasis: '25%', minHeight: 32 },
  points: { minWidth: 34, textAlign: 'right' },
});
