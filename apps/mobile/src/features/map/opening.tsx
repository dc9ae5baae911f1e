import { type Stored, summaryOf, typeOf } from '@ca/core/records/catalog';
import { count, joinPresent } from '@ca/core/text';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useGo } from '../../navigation/go';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { Sheet } from '../../ui/Sheet';
import { RecordRow } from '../records';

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
    open: (found: Stored[]) => (found.length === 1 ? choose(found[0] as Stored) : setRecords(found)),
    chooser: records && (
      <Sheet fill title={`${count(records.length, 'record')} here`} onClose={close}>
        <List
          items={records}
          render={(record) => (
            <RecordRow
              record={record}
              detail={joinPresent([record.kind !== 'overlay' && typeOf(record.kind).noun, summaryOf(record)])}
              onPress={() => choose(record)}
            />
          )}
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
