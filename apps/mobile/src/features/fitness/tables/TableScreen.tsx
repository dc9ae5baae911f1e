import { installTable, removeTable, restoreTable } from '@ca/core/fitness/actions';
import { TESTS, type TestName } from '@ca/core/fitness/events';
import type { ScoringTable } from '@ca/core/fitness/table';
import { count, fileName, joinPresent } from '@ca/core/text';
import Download from 'lucide-react-native/icons/download';
import Table from 'lucide-react-native/icons/table';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Upload from 'lucide-react-native/icons/upload';
import { Screen } from '../../../navigation/Screen';
import { saveFile } from '../../../platform/files';
import { useAction } from '../../../state/action';
import { pickAndRead } from '../../../state/picked-file';
import { useRecord, useStore } from '../../../state/store';
import { Button, IconButton } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { EmptyState } from '../../../ui/EmptyState';
import { Inline } from '../../../ui/Layout';
import { Spinner } from '../../../ui/Progress';
import { usePrompts } from '../../../ui/Prompts';
import { Text } from '../../../ui/Text';
import { ScaleViewer } from './ScaleViewer';
import { loadOfficial, useTable } from './tables';

const loadFormats = () => import('@ca/core/fitness/table-file');
const KEPT = 'Tests that are already scored keep their points.';

export function TableScreen({ id }: { id: string }) {
  const test: TestName = id === 'aft' ? 'aft' : 'acft';
  const store = useStore();
  const table = useTable(test);
  const own = useRecord('scoringTable', test);
  const { ask, toast } = usePrompts();
  const { run, busy, error } = useAction();

  const announce = (done: string, scored: number) =>
    toast({ text: joinPresent([done, scored > 0 && `${count(scored, 'waiting test')} scored.`], ' ') });
  const mayDropOwn = async (answer: string) =>
    !own?.scales.length ||
    ask({
      title: `Replace “${own.version}”?`,
      text: `Export it first if you have no copy. ${KEPT}`,
      answers: { answer },
      destructive: true,
    });

  async function importTable() {
    const file = await pickAndRead();
    if (!file) return;
    const read = await (await loadFormats()).readScoringTable(file.bytes, test, file.name);
    if (await mayDropOwn('Replace')) announce('Table imported.', await store.transact((tx) => installTable(tx, read)));
  }
  async function restore() {
    const builtIn = (await loadOfficial())[test];
    if (await mayDropOwn('Restore'))
      announce('Table restored.', await store.transact((tx) => restoreTable(tx, builtIn)));
  }
  async function remove() {
    const text = `New ${TESTS[test]} results will be saved without points until you load one. ${KEPT}`;
    const confirmed = await ask({
      title: 'Remove this table?',
      text,
      answers: { remove: 'Remove' },
      destructive: true,
    });
    if (confirmed) await store.transact((tx) => removeTable(tx, test));
  }
  async function exportAs(format: 'csv' | 'json', shown: ScoringTable) {
    const { tableAsCsv, tableAsJson } = await loadFormats();
    const [mime, write] = format === 'csv' ? ['text/csv', tableAsCsv] : ['application/json', tableAsJson];
    await saveFile({ name: fileName(shown.version, format), mime, content: write(shown) });
  }

  const restoreButton = own && <Button label="Restore the built-in table" onPress={() => run(restore)} />;
  return (
    <Screen
      title={`${TESTS[test]} scoring table`}
      error={error}
      actions={table && <IconButton label="Remove table" icon={Trash2} onPress={() => run(remove)} />}
      footer={
        <Button kind="primary" icon={Upload} label="Import a table" busy={busy} onPress={() => run(importTable)} />
      }
    >
      {table === undefined && <Spinner />}
      {table === null && (
        <EmptyState
          icon={Table}
          title="Load a scoring table"
          text="Import CSV, XLSX or JSON with the columns event, ageBand, sexCategory, raw and points."
        >
          {restoreButton}
        </EmptyState>
      )}
      {table && (
        <>
          <Card>
            <Text variant="heading">{table.version}</Text>
            <Text variant="small" ink="muted">
              {table.source}
            </Text>
            <Inline wrap>
              <Button icon={Download} label="Export CSV" onPress={() => run(() => exportAs('csv', table))} />
              <Button icon={Download} label="Export JSON" onPress={() => run(() => exportAs('json', table))} />
              {restoreButton}
            </Inline>
          </Card>
          <ScaleViewer table={table} />
        </>
      )}
    </Screen>
  );
}
