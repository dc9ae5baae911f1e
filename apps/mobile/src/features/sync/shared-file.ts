import type { Ref } from '@ca/core/records/fields';
import type { Bytes } from '@ca/core/vault/ports';
import { useEffect, useState } from 'react';
import { messageOf, useAction } from '../../state/action';
import { useStore } from '../../state/store';
import { useSync } from './SyncProvider';

/** One of a record's sealed files. While `missing`, offer `fetch`: a teammate's photo costs nothing until asked for. */
export function useSharedFile(file: string) {
  const store = useStore();
  const sync = useSync();
  const { run, busy, error, setError } = useAction();
  const [read, setRead] = useState<{ file: string; bytes?: Bytes }>();
  const [progress, setProgress] = useState(0);

  useEffect(() => {
    let wanted = true;
    store.readFile(file).then(
      (bytes) => wanted && setRead({ file, bytes }),
      (failure) => wanted && setError(messageOf(failure)),
    );
    return () => {
      wanted = false;
    };
  }, [store, file, setError]);

  const fetch = ({ kind, id }: Ref) =>
    run(async () => setRead({ file, bytes: await sync.fetchFile({ kind, id, file }, setProgress) }));
  const known = read?.file === file ? read : undefined;
  return { bytes: known?.bytes, missing: Boolean(known && !known.bytes), fetch, busy, progress, error };
}
