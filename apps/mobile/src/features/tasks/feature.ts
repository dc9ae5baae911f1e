import type { Feature } from '../../navigation/feature';
import { TaskDetail } from './TaskDetail';
import { TaskEditor } from './TaskEditor';
import { Tasks } from './Tasks';

declare module '../../navigation/feature' {
  interface Screens {
    task: { id: string };
    editTask: { id?: string; engagementId?: string; parentId?: string; scope?: string };
  }
}

export const tasks: Feature = {
  panes: { tasks: Tasks },
  screens: {
    task: { path: 'tasks/:id', component: TaskDetail, pane: 'tasks' },
    editTask: { path: 'edit/task/:id?', component: TaskEditor, pane: 'tasks' },
  },
};
