import {
  changeMapSettings,
  DEFAULT_MAP_SETTINGS,
  MAP_SETTINGS_KEY,
  type MapSettings,
  mapSettingsTable,
} from '@ca/core/map/settings';
import type { Camera, View } from '@ca/core/map/viewport';
import type { Position } from '@ca/core/records/fields';
import { createContext, type PropsWithChildren, useContext, useMemo, useState } from 'react';
import { useAction, useCommit } from '../../state/action';
import { useLongWork } from '../../state/long-work';
import { useRow } from '../../state/store';

/** What the map's screens hand to each other. Positions stay out of screen parameters, which reach the history. */
interface MapSession {
  /** Where the user last left the Map tab, and the last long press on it. */
  recent: { camera?: Camera; pressed?: Position };
  /** Where another screen has asked the Map tab to look. */
  wanted?: View;
  show(view: View): void;
  packsRevision: number;
  packsChanged(): void;
}

const SessionContext = createContext<MapSession | null>(null);

export const useMapSession = () => useContext(SessionContext) as MapSession;

export function MapProvider({ children }: PropsWithChildren) {
  const [recent] = useState({});
  const [wanted, show] = useState<View>();
  const [packsRevision, setPacksRevision] = useState(0);
  const session = useMemo(
    () => ({ recent, wanted, show, packsRevision, packsChanged: () => setPacksRevision((revision) => revision + 1) }),
    [recent, wanted, packsRevision],
  );
  return (
    <SessionContext value={session}>
      <PackTransfer>{children}</PackTransfer>
    </SessionContext>
  );
}

type Transfer = ReturnType<typeof useAction> & ReturnType<typeof useLongWork>;

const TransferContext = createContext<Transfer | null>(null);

export const usePackTransfer = () => useContext(TransferContext) as Transfer;

/** A pack can take an hour on a slow link, so its transfer outlives the screen that began it. */
function PackTransfer({ children }: PropsWithChildren) {
  return <TransferContext value={{ ...useAction(), ...useLongWork() }}>{children}</TransferContext>;
}

export function useMapSettings() {
  const commit = useCommit();
  const settings = useRow(mapSettingsTable, MAP_SETTINGS_KEY) ?? DEFAULT_MAP_SETTINGS;
  return { ...settings, change: (changes: Partial<MapSettings>) => commit((tx) => changeMapSettings(tx, changes)) };
}
