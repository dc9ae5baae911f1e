import type { Deck } from '@ca/core/study/decks';
import { markQuestion, newQuiz, openQuizTable, questionsOf } from '@ca/core/study/open-quiz';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useMemo, useState } from 'react';
import { useGo } from '../../../navigation/go';
import { Screen } from '../../../navigation/Screen';
import { useAction } from '../../../state/action';
import { useStore } from '../../../state/store';
import { Button, IconButton } from '../../../ui/Button';
import { Rows } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { Inline, Stack } from '../../../ui/Layout';
import { ProgressBar } from '../../../ui/Progress';
import { Row } from '../../../ui/Row';
import { Text } from '../../../ui/Text';
import { AnswerButton } from '../AnswerButton';
import { useDeck, useOpenQuiz } from '../material';
import { CardFace } from './CardFace';
import { DeckDetail } from './DeckDetail';

export function Quiz({ id }: { id: string }) {
  const deck = useDeck(id);
  return deck?.cards.length ? <Questions deck={deck} /> : <DeckDetail id={id} />;
}

function Questions({ deck }: { deck: Deck }) {
  const go = useGo();
  const store = useStore();
  const { run, error } = useAction();
  const kept = useOpenQuiz(deck);
  const [fresh, setFresh] = useState(() => newQuiz(deck, Math.random));
  const quiz = kept ?? fresh;
  const questions = useMemo(() => questionsOf(deck, quiz) ?? [], [deck, quiz]);
  const done = quiz.marks.length;
  const question = questions[done];
  if (!question) return null;
  const { card, options } = question;
  const last = done === questions.length - 1;
  const answered = quiz.picked !== undefined;

  const pick = (picked: number) =>
    run(() => store.transact((tx) => tx.put(openQuizTable, deck.id, { ...quiz, picked })));
  const advance = (right: boolean) =>
    run(async () => {
      const id = await store.transact((tx) => markQuestion(tx, deck, quiz, right));
      if (id) go.replace('quizResult', { id });
    });
  const restart = () =>
    run(async () => {
      await store.transact((tx) => tx.remove(openQuizTable, deck.id));
      setFresh(newQuiz(deck, Math.random));
    });

  function footer() {
    if (options.length > 0) {
      const right = options[quiz.picked ?? -1] === card.a;
      return (
        <Inline gap="m">
          <Text role="status" variant="strong" ink={!answered ? 'muted' : right ? 'accent' : 'danger'} grow>
            {!answered ? 'Choose an answer' : right ? 'Correct' : 'Wrong'}
          </Text>
          <Button
            grow
            kind="primary"
            label={last ? 'See score' : 'Next'}
            disabled={!answered}
            onPress={() => advance(right)}
          />
        </Inline>
      );
    }
    if (!answered) return <Button kind="primary" label="Show answer" onPress={() => pick(0)} />;
    return (
      <Inline>
        <AnswerButton tone="danger" label="I missed it" onPress={() => advance(false)} />
        <AnswerButton tone="accent" label="I knew it" onPress={() => advance(true)} />
      </Inline>
    );
  }

  // Always an icon of one size, so that the answers do not move under the finger.
  function markOn(option: string, place: number) {
    if (answered && option === card.a) return <Icon glyph={CircleCheck} ink="accent" />;
    return place === quiz.picked ? <Icon glyph={CircleX} ink="danger" /> : <Icon glyph={Circle} ink="muted" />;
  }

  return (
    <Screen
      // Each question starts scrolled to its top.
      key={done}
      title={`Question ${done + 1} of ${questions.length}`}
      actions={kept && <IconButton label="Start a new quiz" icon={RotateCcw} onPress={restart} />}
      footer={footer()}
      error={error}
    >
      <ProgressBar label="Questions answered" fraction={done / questions.length} />
      <CardFace deck={deck} card={card} revealed={answered && options.length === 0} />
      <Stack role="group" aria-label="Answers" aria-live="polite">
        <Rows>
          {options.map((option, place) => (
            <Row
              key={option}
              unclipped
              title={option}
              detail={
                answered && option === card.a && option !== options[quiz.picked ?? -1] ? 'The right answer' : undefined
              }
              current={answered && option === card.a}
              trailing={markOn(option, place)}
              onPress={answered ? undefined : () => pick(place)}
            />
          ))}
        </Rows>
      </Stack>
    </Screen>
  );
}
