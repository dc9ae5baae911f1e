import { MAPPED_KINDS } from '@ca/core/map/legend';
import { type Stored, typeOf } from '@ca/core/records/catalog';
import { count } from '@ca/core/text';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useGo } from '../../navigation/go';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { Sheet } from '../../ui/Sheet';
import { RecordRow } from '../records';

const byKind = (a: Stored, b: Stored) => MAPPED_KINDS.indexOf(a.kind) - MAPPED_KINDS.indexOf(b.kind);

/** Opens the one record under a tap, or lets the user choose among several. Render `chooser`. */
export function useOpening() {
  const go = useGo();
  const [records, setRecords] = useState<Stored[]>();
  const close = () => setRecords(undefined);
  function choose(record: Stored) {
    close();
    go.record(record);
  }
  return {
    open: (found: Stored[]) => (found.length === 1 ? choose(found[0] as Stored) : setRecords([...found].sort(byKind))),
    chooser: records && (
      <Sheet fill title={`${count(records.length, 'record')} here`} onClose={close}>
        <List
          items={records}
          headingOf={({ kind }) => `${typeOf(kind).noun}s`}
          render={(record) => <RecordRow record={record} onPress={() => choose(record)} />}
          empty={
            <EmptyState
              icon={MapPin}
              title="Nothing in view"
              text="Records with a position appear here. Zoom out, or check Layers."
            />
          }
        />
      </Sheet>
    ),
  };
}
