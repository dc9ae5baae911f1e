import { type ParagraphState, paragraphStates } from '@ca/core/documents/annex/check';
import type { AnnexParagraph } from '@ca/core/documents/annex/paragraphs';
import { KINDS } from '@ca/core/records/catalog';
import { draftKey, draftTable } from '@ca/core/store/drafts';
import type { Store } from '@ca/core/store/store';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useCallback } from 'react';
import { View } from 'react-native';
import { useQuery, useSelect } from '../../state/store';
import { type Glyph, Icon } from '../../ui/Icon';
import { type Ink, Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { radius, space, TOUCH, themedStyles, useStyles, useWide } from '../../ui/theme';
import type { Doc } from './hooks';

const STATES: Record<ParagraphState | 'unsaved', { word: string; glyph: Glyph; ink: Ink }> = {
  empty: { word: 'empty', glyph: Circle, ink: 'muted' },
  partly: { word: 'partly written', glyph: CircleDot, ink: 'accent' },
  written: { word: 'written', glyph: CircleCheck, ink: 'accent' },
  changed: { word: 'source changed', glyph: RefreshCw, ink: 'warning' },
  unsaved: { word: 'unsaved', glyph: PencilLine, ink: 'info' },
};

export function useParagraphStates(annex: Doc) {
  const states = useQuery(
    KINDS,
    useCallback((store: Store) => paragraphStates(store, annex), [annex]),
  );
  const leaves = states.filter(({ paragraph }) => paragraph.children.length === 0);
  const written = leaves.filter(({ state }) => state !== 'empty').length;
  return { states, progress: `${written} of ${leaves.length} paragraphs written` };
}

interface Props {
  annexId: string;
  states: ReturnType<typeof paragraphStates>;
  current?: string;
  onOpen(key: string): void;
}

export function Outline({ annexId, states, current, onOpen }: Props) {
  return (
    <View role="navigation" aria-label="Paragraphs">
      {states.map(({ paragraph, state }) => (
        <Line key={paragraph.key} {...{ annexId, paragraph, state, onOpen }} open={paragraph.key === current} />
      ))}
    </View>
  );
}

interface LineProps extends Pick<Props, 'annexId' | 'onOpen'> {
  paragraph: AnnexParagraph;
  state: ParagraphState;
  open: boolean;
}

function Line({ annexId, paragraph: { key, level, label, title, name }, state, open, onOpen }: LineProps) {
  const styles = useStyles(sheets);
  const wide = useWide();
  const unsaved = useSelect((store) => store.rows(draftTable).has(draftKey('document', annexId, key)));
  const { word, glyph, ink } = STATES[unsaved ? 'unsaved' : state];
  return (
    <Touchable
      aria-label={`${name}, ${word}`}
      aria-current={open}
      onPress={() => onOpen(key)}
      style={[styles.line, { paddingLeft: space.s + level * space.l }, wide && styles.dense, open && styles.open]}
    >
      <Icon glyph={glyph} ink={ink} size={16} />
      <Text grow variant={wide ? (level === 0 || open ? 'label' : 'small') : level === 0 ? 'strong' : 'body'}>
        {`${label} ${title}`.trim()}
      </Text>
    </Touchable>
  );
}

const sheets = themedStyles((theme) => ({
  line: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingVertical: space.xs,
    paddingRight: space.s,
    borderRadius: radius.s,
  },
  dense: { minHeight: 36 },
  open: { backgroundColor: theme.accentTint },
}));
