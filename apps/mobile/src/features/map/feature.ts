import type { Ref } from '@ca/core/records/fields';
import type { Feature } from '../../navigation/feature';
import { OverlayEditor, type OverlayEditorProps } from './drawing/OverlayEditor';
import { PackManager } from './lazy';
import { MapPane } from './MapPane';
import { MapSettings } from './MapSettings';
import { OverlayDetail } from './OverlayDetail';
import { RecordOnMap } from './RecordOnMap';
import { MapProvider } from './session';

declare module '../../navigation/feature' {
  interface Screens {
    overlay: { id: string };
    editOverlay: OverlayEditorProps;
    showOnMap: Ref;
    mapPacks: object;
  }
}

export const map: Feature = {
  Provider: MapProvider,
  Settings: MapSettings,
  panes: { map: MapPane },
  screens: {
    overlay: { path: 'overlays/:id', component: OverlayDetail, pane: 'map' },
    editOverlay: { path: 'edit/overlay/:id?', component: OverlayEditor, pane: 'map', fullWidth: true },
    showOnMap: { path: 'on-map/:kind/:id', component: RecordOnMap, pane: 'engagements' },
    mapPacks: { path: 'settings/map-packs', component: PackManager, pane: 'map' },
  },
};
