import { UserError } from '../errors';
import { TITLE_LIMIT } from '../records/task';
import { type Edited, type Opened, saveRecord } from '../store/actions';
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
  return saveRecord(tx, 'task', values.shared ? values : { ...values, assigneeId: null }, opened);
}

/** Text too long for a title is cut there and kept whole in the description. */
export function taskFromText(text: string): { title: string; description: string } {
  const title = firstLine(text);
  if (title.length <= TITLE_LIMIT) return { title, description: title === text ? '' : text };
  return { title: `${title.slice(0, TITLE_LIMIT - 1).replace(/\s+\S*$/, '')}…`, description: text };
}
