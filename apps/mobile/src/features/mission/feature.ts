import type { Feature } from '../../navigation/feature';
import { MissionEditor } from './MissionEditor';
import { MissionPicture } from './MissionPicture';
import { ObjectiveDetail } from './ObjectiveDetail';

declare module '../../navigation/feature' {
  interface Screens {
    mission: { id: string };
    editMission: { id?: string };
    objective: { id: string };
  }
}

export const mission: Feature = {
  screens: {
    mission: { path: 'missions/:id', component: MissionPicture, pane: 'frameworks' },
    editMission: { path: 'edit/mission/:id?', component: MissionEditor, pane: 'frameworks' },
    objective: { path: 'objectives/:id', component: ObjectiveDetail, pane: 'frameworks' },
  },
};
