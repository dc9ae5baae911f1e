import { boundsOf } from '@ca/core/geo/measure';
import { importedIds } from '@ca/core/interchange/imports';
import type { Planned } from '@ca/core/interchange/plan';
import type { TargetKind } from '@ca/core/interchange/targets';
import { count } from '@ca/core/text';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { PaneName } from '../../navigation/feature';
import { useGo } from '../../navigation/go';
import { Screen } from '../../navigation/Screen';
import { useAction } from '../../state/action';
import { useStore } from '../../state/store';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Inline } from '../../ui/Layout';
import { List } from '../../ui/List';
import { useMapSession } from '../map';
import { countOf, useUndo } from './PastImports';
import { LEFT_OUT, PlannedRow } from './PlannedRow';

export interface OutcomeProps {
  importId: string;
  kind: TargetKind;
  imported: number;
  skipped: Planned[];
  onClose(): void;
}

const PANES: Record<TargetKind, PaneName> = { overlay: 'map', contact: 'contacts', site: 'sites' };

export function Outcome({ importId, kind, imported, skipped, onClose }: OutcomeProps) {
  const go = useGo();
  const undo = useUndo();
  const { run, busy, error } = useAction();
  const store = useStore();
  const { show } = useMapSession();
  function showImported() {
    const points = importedIds(store, importId).flatMap((id) => store.get('overlay', id)?.coords ?? []);
    if (points.length > 0) show(boundsOf(points));
    go.pane(PANES[kind]);
  }
  const footer = (
    <Inline>
      <Button label="Undo import" busy={busy} onPress={() => run(() => undo(importId, kind).then(onClose))} />
      <Button kind="primary" grow label={`Show ${PANES[kind]}`} disabled={busy} onPress={showImported} />
    </Inline>
  );
  const tally = `${count(imported + skipped.length, 'item')} in the file, ${count(skipped.length, 'skipped', 'skipped')}.`;
  return (
    <Screen title="Import finished" onBack={onClose} fill error={error} footer={footer}>
      <List
        header={<EmptyState icon={CircleCheck} title={`Imported ${countOf(imported, kind)}`} text={tally} />}
        items={skipped}
        keyOf={({ index }) => String(index)}
        headingOf={() => 'Skipped'}
        render={({ item, reason = LEFT_OUT }) => <PlannedRow item={item} reason={reason} />}
        empty={<Inline />}
      />
    </Screen>
  );
}
