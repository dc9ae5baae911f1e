import { KINDS } from '@ca/core/records/catalog';
import { entryTable } from '@ca/core/store/entry';
import type { Store } from '@ca/core/store/store';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useCommit } from '../../state/action';
import { useQuery } from '../../state/store';
import { Button } from '../../ui/Button';
import { Rows, Section } from '../../ui/Card';
import { usePrompts } from '../../ui/Prompts';
import { Row } from '../../ui/Row';

const hasSample = (store: Store) =>
  KINDS.some((kind) => [...store.rows(entryTable(kind)).values()].some((entry) => entry.sample));

function useSample() {
  const commit = useCommit();
  const { toast } = usePrompts();
  async function run(action: 'loadSample' | 'removeSample', text: string) {
    const sample = await import('@ca/core/sample/load');
    if (await commit(sample[action])) toast({ text });
  }
  return {
    loaded: useQuery(KINDS, hasSample),
    load: () => run('loadSample', 'Fictional sample loaded. Remove it in Settings.'),
    remove: () => run('removeSample', 'Sample removed'),
  };
}

export function LoadSampleButton() {
  const { loaded, load } = useSample();
  return loaded ? null : <Button kind="quiet" icon={FlaskConical} label="Load sample data" onPress={load} />;
}

export function SampleSettings() {
  const { loaded, load, remove } = useSample();
  return (
    <Section title="Sample data">
      <Rows>
        <Row
          icon={FlaskConical}
          title={loaded ? 'Remove sample data' : 'Load the sample deployment'}
          detail={
            loaded ? 'Your own records are kept' : 'Fictional disaster relief on an invented island. It never syncs'
          }
          onPress={loaded ? remove : load}
        />
      </Rows>
    </Section>
  );
}
