import type { Feature } from '../../navigation/feature';
import { TestDetail, TestSheet } from './acft/TestDetail';
import { TestEditor } from './acft/TestEditor';
import { TestHistory } from './acft/TestHistory';
import { TableScreen } from './tables/TableScreen';
import { TableSettings } from './tables/TableSettings';
import { ScoreWaitingTests } from './tables/tables';
import { PersonalBests } from './workouts/PersonalBests';
import { WorkoutDetail } from './workouts/WorkoutDetail';
import { WorkoutEditor } from './workouts/WorkoutEditor';
import { WorkoutList } from './workouts/WorkoutList';

declare module '../../navigation/feature' {
  interface Screens {
    workout: { id: string };
    editWorkout: { id?: string; repeatId?: string };
    personalBests: Record<never, never>;
    fitnessTest: { id: string };
    editFitnessTest: { id?: string };
    scoreSheet: { id: string };
    /** The id is the test's name. */
    scoringTable: { id: string };
  }
}

export const fitness: Feature = {
  panes: { workouts: WorkoutList, acft: TestHistory },
  Provider: ScoreWaitingTests,
  Settings: TableSettings,
  screens: {
    workout: { path: 'workouts/:id', component: WorkoutDetail, pane: 'workouts' },
    editWorkout: { path: 'edit/workout/:id?', component: WorkoutEditor, pane: 'workouts' },
    personalBests: { path: 'personal-bests', component: PersonalBests, pane: 'workouts' },
    fitnessTest: { path: 'fitness-tests/:id', component: TestDetail, pane: 'acft' },
    editFitnessTest: { path: 'edit/fitness-test/:id?', component: TestEditor, pane: 'acft' },
    scoreSheet: { path: 'fitness-tests/:id/sheet', component: TestSheet, pane: 'acft' },
    scoringTable: { path: 'scoring-tables/:id', component: TableScreen, pane: 'acft' },
  },
};
