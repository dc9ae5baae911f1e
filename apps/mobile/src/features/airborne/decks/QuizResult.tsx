import { formatDateTime } from '@ca/core/dates';
import { joinPresent } from '@ca/core/text';
import Layers from 'lucide-react-native/icons/layers';
import { useGo } from '../../../navigation/go';
import { useRecord } from '../../../state/store';
import { Button } from '../../../ui/Button';
import { Card, Rows, Section } from '../../../ui/Card';
import { Row } from '../../../ui/Row';
import { Text } from '../../../ui/Text';
import { Detail } from '../../records';
import { SourceNote, useDeck } from '../material';

export function QuizResult({ id }: { id: string }) {
  const go = useGo();
  const found = useRecord('quizResult', id);
  const deck = useDeck(found?.deckId ?? '');
  const footer =
    deck &&
    (found?.missed.length ? (
      <Button
        kind="primary"
        label="Review missed cards"
        onPress={() => go.replace('flashcards', { id: deck.id, only: 'missed' })}
      />
    ) : (
      <Button kind="primary" label="Take another quiz" onPress={() => go.replace('quiz', { id: deck.id })} />
    ));
  return (
    <Detail kind="quizResult" id={id} footer={footer}>
      {({ correct, total, at, missed }) => (
        <>
          <Card>
            <Text ink="muted">
              <Text variant="display">{correct}</Text> of {total} correct
            </Text>
            <SourceNote text={joinPresent([`${Math.round((100 * correct) / total)}%`, formatDateTime(at)])} />
          </Card>
          <Rows>{deck && <Row icon={Layers} title={deck.title} onPress={() => go.to('deck', { id: deck.id })} />}</Rows>
          {missed.length > 0 && (
            <Section title="Missed">
              {[...missed.entries()].map(([place, { q, a, source }]) => (
                <Card key={place}>
                  <Text variant="strong">{q}</Text>
                  <Text>{a}</Text>
                  <SourceNote text={source} />
                </Card>
              ))}
            </Section>
          )}
        </>
      )}
    </Detail>
  );
}
