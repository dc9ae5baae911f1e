import { plainDate } from '@ca/core/dates';
import { exportItems, LAYERS, layerName, onMap } from '@ca/core/interchange/layers';
import { FORMATS, type Format } from '@ca/core/interchange/outputs';
import type { Kind } from '@ca/core/records/catalog';
import { runInSlices } from '@ca/core/steps';
import type { Store } from '@ca/core/store/store';
import { count, fileName } from '@ca/core/text';
import FileOutput from 'lucide-react-native/icons/file-output';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState } from 'react';
import { useGo } from '../../navigation/go';
import { Screen } from '../../navigation/Screen';
import { saveFile } from '../../platform/files';
import { useQuery, useStore } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Rows, Section } from '../../ui/Card';
import { ChoiceField } from '../../ui/ChoiceField';
import { EmptyState } from '../../ui/EmptyState';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { SwitchField } from '../../ui/SwitchField';
import { loadEngine, useJob } from './job';

const FORMAT_LABELS = Object.fromEntries(
  Object.entries(FORMATS).map(([format, { label }]) => [format, label]),
) as Record<Format, string>;

const filledLayers = (store: Store) =>
  LAYERS.map((kind) => ({ kind, size: onMap(store, kind).length })).filter(({ size }) => size > 0);

export function ExportLayers() {
  const go = useGo();
  const store = useStore();
  const layers = useQuery(LAYERS, filledLayers);
  // Even unnamed, a contact's or a meeting's pin shows where someone can be found.
  const [kinds, setKinds] = useState<Kind[]>(['overlay', 'site']);
  const [format, setFormat] = useState<Format>('kml');
  const [personal, setPersonal] = useState(false);
  const { run, progress, error } = useJob();
  const total = layers.reduce((sum, { kind, size }) => sum + (kinds.includes(kind) ? size : 0), 0);

  const save = () =>
    run('Exporting', async (watch) => {
      const { WRITERS } = await loadEngine();
      const now = store.clock.now();
      const title = `Map layers ${plainDate(now)}`;
      const items = await runInSlices(exportItems(store, kinds, personal), { signal: watch.signal });
      const content = await runInSlices(WRITERS[format](items, title, now), watch);
      await saveFile({ name: fileName(title, FORMATS[format].extension), mime: FORMATS[format].mime, content });
    });

  if (layers.length === 0) {
    return (
      <Screen title="Export map layers">
        <EmptyState
          icon={FileOutput}
          title="Nothing on the map yet"
          text="Shapes you draw, and records that have a position, can be exported here."
          action={{ label: 'Open the map', onPress: () => go.pane('map') }}
        />
      </Screen>
    );
  }
  const action = (
    <Button kind="primary" label={`Export ${count(total, 'item')}`} disabled={total === 0} onPress={save} />
  );
  return (
    <Screen title="Export map layers" error={error} footer={progress ?? action}>
      <Section title="Layers">
        <Rows>
          {layers.map(({ kind, size }) => {
            const chosen = kinds.includes(kind);
            return (
              <Row
                key={kind}
                title={layerName(kind)}
                aside={size.toLocaleString('en-US')}
                leading={<Icon glyph={chosen ? SquareCheck : Square} ink={chosen ? 'accent' : 'muted'} />}
                checked={chosen}
                onPress={() => setKinds(chosen ? kinds.filter((each) => each !== kind) : [...kinds, kind])}
              />
            );
          })}
        </Rows>
      </Section>
      <ChoiceField
        label="Format"
        options={FORMAT_LABELS}
        value={format}
        onChange={setFormat}
        hint={FORMATS[format].use}
      />
      <SwitchField
        label="Include names and notes"
        hint="Without them, pins read “Contact 1”. Overlays and sites keep their labels, unless one holds any part of a contact’s name."
        value={personal}
        onChange={setPersonal}
      />
      {personal && (
        <Banner tone="warning" text="The file is not encrypted. Whoever gets it can read these people’s details." />
      )}
    </Screen>
  );
}
