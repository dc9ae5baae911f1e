import type { Deck } from '@ca/core/study/decks';
import { sourceLine } from '@ca/core/study/provenance';
import type { Card as StudyCard } from '@ca/core/study/records';
import { StyleSheet } from 'react-native';
import { Card } from '../../../ui/Card';
import { Stack } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { space } from '../../../ui/theme';
import { SourceNote } from '../material';

interface Props {
  deck: Deck;
  card: StudyCard;
  revealed: boolean;
  tall?: boolean;
}

export function CardFace({ deck, card, revealed, tall }: Props) {
  const long = card.a.length > 80;
  return (
    <Card>
      <Stack aria-live="polite" style={[styles.face, tall && styles.tall]}>
        <Text role="heading" aria-level={2} variant="heading" centred>
          {card.q}
        </Text>
        {revealed && (
          <Text variant={long ? 'body' : 'heading'} ink={long ? 'text' : 'accent'} centred={!long} selectable>
            {card.a}
          </Text>
        )}
      </Stack>
      <SourceNote text={sourceLine(deck, card.source)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  face: { justifyContent: 'center', paddingVertical: space.s },
  tall: { minHeight: 260 },
});
