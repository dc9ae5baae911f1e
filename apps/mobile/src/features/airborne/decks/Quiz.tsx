import type { Deck } from '@ca/core/study/decks';
import { type Answer, finishQuiz, makeQuiz } from '@ca/core/study/quiz';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useGo } from '../../../navigation/go';
import { Screen } from '../../../navigation/Screen';
import { useAction } from '../../../state/action';
import { useStore } from '../../../state/store';
import { Badge } from '../../../ui/Badge';
import { Button } from '../../../ui/Button';
import { Rows } from '../../../ui/Card';
import { Inline, Stack } from '../../../ui/Layout';
import { ProgressBar } from '../../../ui/Progress';
import { Row } from '../../../ui/Row';
import { AnswerButton } from '../AnswerButton';
import { useDeck } from '../material';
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
  const [questions] = useState(() => makeQuiz(deck.cards, Math.random));
  const [answers, setAnswers] = useState<Answer[]>([]);
  const [chosen, setChosen] = useState<string>();
  const question = questions[answers.length];
  if (!question) return null;
  const { card, options } = question;
  const last = answers.length === questions.length - 1;
  const answered = chosen !== undefined;

  const advance = (right: boolean) =>
    run(async () => {
      const all = [...answers, { card, right }];
      if (last) return go.replace('quizResult', { id: await store.transact((tx) => finishQuiz(tx, deck, all)) });
      setAnswers(all);
      setChosen(undefined);
    });

  function footer() {
    if (options.length > 0) {
      const label = last ? 'See score' : 'Next';
      return <Button kind="primary" label={label} disabled={!answered} onPress={() => advance(chosen === card.a)} />;
    }
    if (!answered) return <Button kind="primary" label="Show answer" onPress={() => setChosen('')} />;
    return (
      <Inline>
        <AnswerButton tone="danger" label="I missed it" onPress={() => advance(false)} />
        <AnswerButton tone="accent" label="I knew it" onPress={() => advance(true)} />
      </Inline>
    );
  }

  function verdictOn(option: string) {
    if (answered && option === card.a) return <Badge tone="accent" icon={Check} label="Correct" />;
    return option === chosen && <Badge tone="danger" icon={X} label="Wrong" />;
  }

  return (
    <Screen title={`Question ${answers.length + 1} of ${questions.length}`} footer={footer()} error={error}>
      <ProgressBar label="Questions answered" fraction={answers.length / questions.length} />
      <CardFace deck={deck} card={card} revealed={answered && options.length === 0} />
      <Stack role="group" aria-label="Answers" aria-live="polite">
        <Rows>
          {options.map((option) => (
            <Row
              key={option}
              unclipped
              title={option}
              current={answered && option === card.a}
              trailing={verdictOn(option)}
              onPress={answered ? undefined : () => setChosen(option)}
            />
          ))}
        </Rows>
      </Stack>
    </Screen>
  );
}
