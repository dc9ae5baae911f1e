import type { Feature } from '../../navigation/feature';
import { ChangePin } from './ChangePin';
import { Settings } from './Settings';
import { Wipe } from './Wipe';

declare module '../../navigation/feature' {
  interface Screens {
    settings: object;
    changePin: object;
    wipe: object;
  }
}

export const settings: Feature = {
  screens: {
    settings: { path: 'settings', component: Settings, pane: 'engagements' },
    changePin: { path: 'settings/pin', component: ChangePin, pane: 'engagements' },
    wipe: { path: 'settings/wipe', component: Wipe, pane: 'engagements' },
  },
};
