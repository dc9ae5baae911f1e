import type { Stored } from '@ca/core/records/catalog';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import { Rows } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { StatusField } from './StatusField';

interface Props {
  tasks: readonly Stored<'task'>[];
  id: string;
  onMove?(from: number, to: number): unknown;
  onClose(): void;
}

/** A task's status, and a way to reorder it without dragging. */
export function TaskMenu({ tasks, id, onMove, onClose }: Props) {
  const from = tasks.findIndex((task) => task.id === id);
  const task = tasks[from];
  if (!task) return null;
  const moves = [
    { title: 'Move to top', icon: ArrowUpToLine, to: 0 },
    { title: 'Move up', icon: ArrowUp, to: from - 1 },
    { title: 'Move down', icon: ArrowDown, to: from + 1 },
    { title: 'Move to bottom', icon: ArrowDownToLine, to: tasks.length - 1 },
  ].filter(({ to }) => onMove && to !== from && to in tasks);
  function move(to: number) {
    onMove?.(from, to);
    onClose();
  }
  return (
    <Sheet title={task.title} onClose={onClose}>
      <StatusField task={task} onSaved={onClose} />
      <Rows>
        {moves.map(({ title, icon, to }) => (
          <Row key={title} title={title} icon={icon} onPress={() => move(to)} />
        ))}
      </Rows>
    </Sheet>
  );
}
