import { plainDate } from '../dates';
import { UserError } from '../errors';
import type { Input, Stored } from '../records/catalog';
import { TITLE_LIMIT } from '../records/task';
import { type Edited, type Opened, saveRecord } from '../store/actions';
import type { Store } from '../store/store';
import type { Transaction } from '../store/transaction';
import { firstLine } from '../text';
import { descendants } from './tree';

export function saveTask(tx: Transaction, values: Edited<'task'>, opened?: Opened): string {
  const { parentId } = values;
  if (opened && parentId && parentId !== tx.get('task', opened.id)?.parentId) {
    if (parentId === opened.id || descendants(tx.store, opened.id).some((task) => task.id === parentId)) {
      throw new UserError('A task cannot be part of itself or of one of its own subtasks.');
    }
  }
  const task = { ...values, doneOn: doneOn(tx, values), ...(!values.shared && { assigneeId: null }) };
  return saveRecord(tx, 'task', task, opened);
}

const doneOn = (tx: Transaction, task: Pick<Input<'task'>, 'status' | 'doneOn'>) =>
  task.status === 'done' ? (task.doneOn ?? plainDate(tx.store.clock.now())) : null;

export function setTaskStatus(tx: Transaction, id: string, status: Stored<'task'>['status']): void {
  tx.update('task', id, { status, doneOn: doneOn(tx, { status, doneOn: tx.get('task', id)?.doneOn }) });
}

/** A shared task that nobody is assigned leaves Mine, where its writer would look for it. */
export const ownFollowUp = (store: Store, shared: boolean) => ({ assigneeId: shared ? store.identity.userId : null });

/** Text too long for a title is cut there and kept whole in the description. */
export function taskFromText(text: string): { title: string; description: string } {
  const title = firstLine(text);
  if (title.length <= TITLE_LIMIT) return { title, description: title === text ? '' : text };
  return { title: `${title.slice(0, TITLE_LIMIT - 1).replace(/\s+\S*$/, '')}…`, description: text };
}
