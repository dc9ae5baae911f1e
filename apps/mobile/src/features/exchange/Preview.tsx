import { runImport } from '@ca/core/interchange/imports';
import type { Planned } from '@ca/core/interchange/plan';
import type { Source } from '@ca/core/interchange/read';
import { TARGETS, type TargetKind } from '@ca/core/interchange/targets';
import { runInSlices } from '@ca/core/steps';
import { count } from '@ca/core/text';
import { useEffect, useMemo, useState } from 'react';
import { Screen } from '../../navigation/Screen';
import { useStore } from '../../state/store';
import { Button } from '../../ui/Button';
import { ChoiceField } from '../../ui/ChoiceField';
import { Stack } from '../../ui/Layout';
import { List } from '../../ui/List';
import { Segments } from '../../ui/Segments';
import { SwitchField } from '../../ui/SwitchField';
import { Text } from '../../ui/Text';
import { ShareSwitch } from '../records';
import { loadEngine, useJob } from './job';
import type { OutcomeProps } from './Outcome';
import { countOf } from './PastImports';
import { LEFT_OUT, PlannedRow } from './PlannedRow';
import { TableFields } from './TableFields';

export interface Opened {
  file: string;
  source: Source;
  kind: TargetKind;
}

interface Props {
  opened: Opened;
  onImported(outcome: Omit<OutcomeProps, 'onClose'>): void;
  onClose(): void;
}

const TARGET_LABELS = Object.fromEntries(Object.entries(TARGETS).map(([kind, { label }]) => [kind, label])) as Record<
  TargetKind,
  string
>;

export function Preview({ opened, onImported, onClose }: Props) {
  const store = useStore();
  const [choices, setChoices] = useState({ source: opened.source, kind: opened.kind, swap: false });
  const [planned, setPlanned] = useState<{ choices: object; plan: Planned[] }>();
  const [leftOut, setLeftOut] = useState<ReadonlySet<number>>(new Set());
  const [shared, setShared] = useState(false);
  const [view, setView] = useState<'all' | 'skipped'>('all');
  const [saving, setSaving] = useState(false);
  const { run, progress, error } = useJob();
  const { source, kind, swap } = choices;

  useEffect(() => {
    run('Checking', async (watch) => {
      const { planImport } = await loadEngine();
      setPlanned({
        choices,
        plan: await runInSlices(planImport(store, choices.source, choices.kind, choices.swap), watch),
      });
    });
  }, [choices, run, store]);

  const plan = planned?.plan;
  const { records, skipped } = useMemo(() => {
    const wanted = (each: Planned) => !each.reason && !leftOut.has(each.index);
    return {
      records: (plan ?? []).filter(wanted).flatMap((each) => each.record ?? []),
      skipped: (plan ?? []).filter((each) => !wanted(each)),
    };
  }, [plan, leftOut]);

  function change(changes: Partial<typeof choices>) {
    if (saving) return;
    // Rows are left out by their place, which another sheet or header would give to other rows.
    if (changes.source && changes.source.table?.rows !== source.table?.rows) setLeftOut(new Set());
    setChoices({ ...choices, ...changes });
  }

  function toggle(index: number) {
    const next = new Set(leftOut);
    if (!next.delete(index)) next.add(index);
    if (!saving) setLeftOut(next);
  }

  async function save() {
    setSaving(true);
    await run(`Importing ${countOf(records.length, kind)}`, async (watch) => {
      const importId = await runImport(store, { file: opened.file, kind, records, shared }, watch);
      onImported({ importId, kind, imported: records.length, skipped });
    });
    setSaving(false);
  }

  const header = (
    <Stack gap="m">
      <ChoiceField label="Import as" options={TARGET_LABELS} value={kind} onChange={(next) => change({ kind: next })} />
      {source.table && <TableFields {...source} onChange={(table) => change({ source: { ...source, table } })} />}
      <SwitchField label="Swap latitude and longitude" value={swap} onChange={(next) => change({ swap: next })} />
      <ShareSwitch value={shared} onChange={setShared} disabled={saving} />
      <Segments
        labels={{
          all: `All ${count(plan?.length ?? 0, 'item')}`,
          skipped: count(skipped.length, 'skipped', 'skipped'),
        }}
        value={view}
        onChange={(next: typeof view) => setView(next)}
      />
    </Stack>
  );
  const action =
    planned?.choices === choices ? (
      <Button
        kind="primary"
        label={`Import ${countOf(records.length, kind)}`}
        disabled={records.length === 0}
        onPress={save}
      />
    ) : (
      <Button label="Check again" onPress={() => change({})} />
    );
  return (
    <Screen title={opened.file} onBack={onClose} fill error={error} footer={progress ?? action}>
      <List
        header={header}
        items={view === 'all' ? (plan ?? []) : skipped}
        keyOf={({ index }) => String(index)}
        render={({ index, item, reason }) => (
          <PlannedRow
            item={item}
            reason={reason ?? (leftOut.has(index) ? LEFT_OUT : undefined)}
            onToggle={reason ? undefined : () => toggle(index)}
          />
        )}
        empty={
          <Text ink="muted">
            {plan && (view === 'all' ? 'This file holds nothing to import.' : 'Nothing is skipped.')}
          </Text>
        }
      />
    </Screen>
  );
}
