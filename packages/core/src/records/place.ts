import type { Store } from '../store/store';
import { positionOf, type Stored, typeOf } from './catalog';
import type { Position } from './fields';

/** Where a record shows on the map. A borrowed position is looked up, never copied, so it follows and stays private. */
export function mapPositionOf(store: Store, record: Stored): Position | null {
  const hosts = typeOf(record.kind).placedBy?.(record);
  if (!hosts) return positionOf(record);
  const host = hosts.map((link) => store.find(link)).find((found) => found && !found.deleted && positionOf(found));
  return host ? positionOf(host) : null;
}
