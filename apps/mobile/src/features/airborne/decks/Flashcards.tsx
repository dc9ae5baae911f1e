import { cardsToStudy, type Deck, progressOf, recordAnswer } from '@ca/core/study/decks';
import type { Card } from '@ca/core/study/records';
import type { Choice } from '@ca/core/study/scheduler';
import { count } from '@ca/core/text';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useGo } from '../../../navigation/go';
import { Screen } from '../../../navigation/Screen';
import { useAction } from '../../../state/action';
import { useLoaded } from '../../../state/loaded';
import { useStore } from '../../../state/store';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Inline, Stack } from '../../../ui/Layout';
import { ProgressBar } from '../../../ui/Progress';
import { Text } from '../../../ui/Text';
import { AnswerButton } from '../AnswerButton';
import { useDeck } from '../material';
import { CardFace } from './CardFace';
import { DeckDetail } from './DeckDetail';

const TONES = { Again: 'danger', Hard: 'warning', Good: 'accent', Easy: 'info' } as const;

const loadScheduler = () => import('@ca/core/study/scheduler');

export function Flashcards({ id, only }: { id: string; only?: 'missed' }) {
  const deck = useDeck(id);
  return deck ? <Session deck={deck} onlyMissed={only === 'missed'} /> : <DeckDetail id={id} />;
}

function Session({ deck, onlyMissed }: { deck: Deck; onlyMissed: boolean }) {
  const go = useGo();
  const store = useStore();
  const scheduler = useLoaded(loadScheduler);
  const { run, error } = useAction();
  const [queue, setQueue] = useState(() => cardsToStudy(store, deck, onlyMissed));
  const [done, setDone] = useState(0);
  const [revealed, setRevealed] = useState(false);
  const [card] = queue;

  if (!card) {
    const more = cardsToStudy(store, deck, false);
    return (
      <Screen title={deck.title} footer={<Button kind="primary" label="Done" onPress={go.back} />}>
        <EmptyState
          icon={CircleCheck}
          title={done > 0 ? `${count(done, 'card')} studied` : 'Nothing is due'}
          text="Each card comes back shortly before you would forget it."
        >
          <Button
            label={more.length > 0 ? 'Keep going' : 'Study every card anyway'}
            onPress={() => setQueue(more.length > 0 ? more : deck.cards)}
          />
        </EmptyState>
      </Screen>
    );
  }

  async function answer(answered: Card, { label, schedule }: Choice) {
    const right = label !== 'Again';
    await store.transact((tx) => recordAnswer(tx, deck.id, answered.id, right, schedule));
    setQueue(right ? queue.slice(1) : [...queue.slice(1), answered]);
    setDone(done + Number(right));
    setRevealed(false);
  }

  const now = store.clock.now();
  const choices = revealed && scheduler?.choicesFor(progressOf(store, deck, card)?.schedule, now);
  const footer = choices ? (
    <Inline gap="xs">
      {choices.map((choice) => (
        <AnswerButton
          key={choice.label}
          label={choice.label}
          detail={formatDistanceStrict(choice.schedule.due, now)}
          tone={TONES[choice.label]}
          onPress={() => run(() => answer(card, choice))}
        />
      ))}
    </Inline>
  ) : (
    <Button kind="primary" label="Show answer" busy={revealed} onPress={() => setRevealed(true)} />
  );
  return (
    <Screen title={deck.title} footer={footer} error={error}>
      <Stack gap="xs">
        <ProgressBar label="Cards studied" fraction={done / (done + queue.length)} />
        <Text variant="small" ink="muted">
          {count(queue.length, 'card')} to go
        </Text>
      </Stack>
      <CardFace tall deck={deck} card={card} revealed={revealed} />
    </Screen>
  );
}
