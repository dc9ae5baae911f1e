import type { Run } from '@ca/core/library/excerpt';
import { citation, isEntry, ownHeading, type Passage } from '@ca/core/library/passage';
import { StyleSheet } from 'react-native';
import { useGo } from '../../navigation/go';
import { Badge } from '../../ui/Badge';
import { Inline } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { space } from '../../ui/theme';

interface Props {
  passage: Passage;
  /** Shown in place of how the text begins. */
  runs?: readonly Run[];
  /** By default it opens the passage in its context. */
  onPress?(): void;
}

export function PassageRow({ passage, runs, onPress }: Props) {
  const go = useGo();
  const isTerm = isEntry(passage);
  return (
    <Touchable onPress={() => (onPress ? onPress() : go.to('passage', { id: passage.id }))} style={styles.row}>
      <Text variant="strong" numberOfLines={2}>
        {isTerm ? passage.para : ownHeading(passage.heading) || passage.pub}
      </Text>
      <Text variant="small" ink="muted" numberOfLines={runs ? 4 : 2}>
        {runs?.map(({ text, found }, at) =>
          found ? (
            // biome-ignore lint/suspicious/noArrayIndexKey: words have no other identity
            <Text key={at} variant="label">
              {text}
            </Text>
          ) : (
            text
          ),
        ) ?? passage.text.replaceAll('\n', ' ')}
      </Text>
      <Inline wrap>
        <Badge
          label={isTerm ? `${passage.pub}, glossary` : citation(passage)}
          tone={passage.summary ? 'info' : 'accent'}
        />
      </Inline>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 14, paddingVertical: space.m, gap: space.xs } });
