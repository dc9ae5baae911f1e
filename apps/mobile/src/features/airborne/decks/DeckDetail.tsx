import { copyDeck, type Deck } from '@ca/core/study/decks';
import { sourceLine } from '@ca/core/study/provenance';
import { fold } from '@ca/core/text';
import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { useGo } from '../../../navigation/go';
import { Screen } from '../../../navigation/Screen';
import { useAction } from '../../../state/action';
import { useStore } from '../../../state/store';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Rows, Section } from '../../../ui/Card';
import { Inline } from '../../../ui/Layout';
import { Row } from '../../../ui/Row';
import { Stats } from '../../../ui/Stats';
import { SearchField } from '../../../ui/TextField';
import { Detail, LinkedSection } from '../../records';
import { isBuiltIn, SourceNote, useDeck, useOpenQuiz } from '../material';
import { useStanding } from './DeckList';
import { ImportCards } from './ImportCards';

const AT_A_TIME = 25;

export function DeckDetail({ id }: { id: string }) {
  const go = useGo();
  const store = useStore();
  const deck = useDeck(id);
  const openQuiz = useOpenQuiz(deck);
  const { run, error } = useAction();
  const addCard = { icon: Plus, label: 'Add a card', onPress: () => go.to('editCard', { deckId: id }) };
  const footer =
    deck?.cards.length === 0 ? (
      <Button kind="primary" {...addCard} />
    ) : (
      <Inline>
        <Button grow label={openQuiz ? 'Resume quiz' : 'Quiz'} onPress={() => go.to('quiz', { id })} />
        <Button grow kind="primary" label="Study" onPress={() => go.to('flashcards', { id })} />
      </Inline>
    );
  if (deck && isBuiltIn(deck)) {
    const copy = async () => go.replace('deck', { id: await store.transact((tx) => copyDeck(tx, deck)) });
    return (
      <Screen title={deck.title} footer={footer} error={error}>
        <Overview deck={deck} />
        <Cards deck={deck} />
        <Button icon={Copy} label="Make a copy to edit" onPress={() => run(copy)} />
      </Screen>
    );
  }
  return (
    <Detail kind="deck" id={id} title={deck?.title} footer={footer} onEdit={() => go.to('editDeck', { id })}>
      {(own, mayEdit) => (
        <>
          <Overview deck={own} />
          {mayEdit && (
            <Inline wrap>
              {own.cards.length > 0 && <Button {...addCard} />}
              <ImportCards deckId={id} />
            </Inline>
          )}
          <Cards deck={own} onOpen={mayEdit ? (cardId) => go.to('editCard', { deckId: id, cardId }) : undefined} />
        </>
      )}
    </Detail>
  );
}

function Overview({ deck }: { deck: Deck }) {
  const go = useGo();
  const { due, unseen, missed } = useStanding(deck);
  return (
    <>
      {deck.cards.length > 0 && (
        <Stats
          figures={[
            [deck.cards.length, 'cards'],
            [due.length, 'due'],
            [unseen.length, 'new'],
            [missed.length, 'missed'],
          ]}
        />
      )}
      <Banner text={sourceLine(deck)} />
      {missed.length > 0 && (
        <Button label="Review missed cards" onPress={() => go.to('flashcards', { id: deck.id, only: 'missed' })} />
      )}
      <LinkedSection title="Quiz history" kind="quizResult" to={deck.id} />
    </>
  );
}

function Cards({ deck, onOpen }: { deck: Deck; onOpen?(cardId: string): void }) {
  const [query, setQuery] = useState('');
  const [shown, setShown] = useState(AT_A_TIME);
  const searching = query.trim() !== '';
  const folded = useMemo(() => (searching ? deck.cards.map(({ q, a }) => fold(`${q} ${a}`)) : []), [deck, searching]);
  const wanted = fold(query.trim());
  const cards = searching ? deck.cards.filter((_, place) => folded[place]?.includes(wanted)) : deck.cards;
  return (
    <Section title="Cards">
      {deck.cards.length > AT_A_TIME && <SearchField label="Search cards" value={query} onChange={setQuery} />}
      {cards.length === 0 && (
        <SourceNote text={searching ? 'No card matches that search.' : 'None yet. Add a card, or import some.'} />
      )}
      <Rows>
        {cards.slice(0, shown).map(({ id, q, a, source }) => (
          <Row
            key={id}
            unclipped
            title={q}
            detail={source ? `${a}\nSource: ${source}` : a}
            onPress={onOpen && (() => onOpen(id))}
          />
        ))}
      </Rows>
      {cards.length > shown && (
        <Button
          kind="quiet"
          label={`Show more (${cards.length - shown})`}
          onPress={() => setShown(shown + AT_A_TIME * 4)}
        />
      )}
    </Section>
  );
}
