import type { TargetKind } from '@ca/core/interchange/targets';
import type { Feature } from '../../navigation/feature';
import { ExchangeSettings } from './ExchangeSettings';
import { ExportLayers } from './ExportLayers';
import { ImportFile } from './ImportFile';

declare module '../../navigation/feature' {
  interface Screens {
    importFile: { target?: TargetKind };
    exportLayers: object;
  }
}

export const exchange: Feature = {
  screens: {
    importFile: { path: 'import', component: ImportFile, pane: 'map' },
    exportLayers: { path: 'export', component: ExportLayers, pane: 'map' },
  },
  Settings: ExchangeSettings,
};
