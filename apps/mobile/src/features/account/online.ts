import { declareTable } from '@ca/core/store/table';
import { useEffect, useState } from 'react';
import * as v from 'valibot';
import { watchConnected } from '../../platform/network';
import { useRow } from '../../state/store';

export const networkTable = declareTable('network', v.boolean(), 'device');
export const LOCAL_SERVER = 'localServer';

export const useLocalServer = () => useRow(networkTable, LOCAL_SERVER) ?? false;

/** Whether the server is worth trying. It may still turn out to be unreachable. */
export function useOnline(): boolean {
  const [connected, setConnected] = useState(true);
  useEffect(() => watchConnected(setConnected), []);
  return useLocalServer() || connected;
}
