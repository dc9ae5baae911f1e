import { UserError } from '../errors';
import { type Edited, type Opened, saveRecord } from '../store/actions';
import type { Transaction } from '../store/transaction';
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
