import { formatDegrees } from '@ca/core/geo/degrees';
import type { Item } from '@ca/core/interchange/item';
import { SHAPES } from '@ca/core/records/overlay';
import { count, joinPresent } from '@ca/core/text';
import Ban from 'lucide-react-native/icons/ban';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';

export const LEFT_OUT = 'You left it out.';

export function describe({ geometry, details }: Item): string {
  const [first] = geometry?.coords ?? [];
  const shape =
    geometry && geometry.shape !== 'point' && `${SHAPES[geometry.shape]} of ${count(geometry.coords.length, 'point')}`;
  const phones = details.phone?.replaceAll('\n', ', ');
  return joinPresent([details.type, details.role, details.organisation, phones, shape, first && formatDegrees(first)]);
}

interface Props {
  item: Item;
  /** Why it is skipped. */
  reason?: string;
  /** Absent when the user cannot bring it back. */
  onToggle?(): void;
}

export function PlannedRow({ item, reason, onToggle }: Props) {
  const name = item.name || item.details.organisation || item.details.email || item.details.place;
  const title = name || item.where;
  const detail = joinPresent([name && item.where, reason ?? describe(item)]);
  if (!onToggle) return <Row title={title} detail={detail} leading={<Icon glyph={Ban} ink="warning" />} unclipped />;
  const box = <Icon glyph={reason ? Square : SquareCheck} ink={reason ? 'muted' : 'accent'} />;
  return <Row title={title} detail={detail} leading={box} checked={!reason} onPress={onToggle} />;
}
