import type { Store } from '@ca/core/store/store';
import { type Deck, progressTable, standingOf } from '@ca/core/study/decks';
import { STARTER_DECKS } from '@ca/core/study/starters/all';
import { count } from '@ca/core/text';
import Layers from 'lucide-react-native/icons/layers';
import { type ReactElement, useCallback } from 'react';
import { useGo, useIsOpen } from '../../../navigation/go';
import { useList, useQuery } from '../../../state/store';
import { Badge } from '../../../ui/Badge';
import { List } from '../../../ui/List';
import { Row } from '../../../ui/Row';
import { groupOf } from '../material';
import { ImportCards } from './ImportCards';

export const useStanding = (deck: Deck) =>
  useQuery(
    [progressTable],
    useCallback((store: Store) => standingOf(store, deck), [deck]),
  );

export function DeckList({ header }: { header: ReactElement }) {
  const go = useGo();
  const importer = <ImportCards />;
  return (
    <List<Deck>
      items={[...useList('deck'), ...STARTER_DECKS]}
      header={header}
      headingOf={groupOf}
      render={(deck) => <DeckRow deck={deck} />}
      footer={importer}
      empty={importer}
      action={{ label: 'New deck', onPress: () => go.to('editDeck') }}
    />
  );
}

function DeckRow({ deck }: { deck: Deck }) {
  const go = useGo();
  const { due, unseen } = useStanding(deck);
  return (
    <Row
      icon={Layers}
      title={deck.title}
      detail={`${count(deck.cards.length, 'card')} · ${unseen.length.toLocaleString('en-US')} new`}
      trailing={due.length > 0 && <Badge tone="info" label={`${due.length} due`} />}
      current={useIsOpen(deck.id)}
      onPress={() => go.to('deck', { id: deck.id })}
    />
  );
}
