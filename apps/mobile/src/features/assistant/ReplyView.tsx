import { citedIn } from '@ca/core/assistant/check';
import { type Line, parseReply, plainText, type Span } from '@ca/core/assistant/markdown';
import { isRecord, type Source } from '@ca/core/assistant/protocol';
import type { Reply } from '@ca/core/assistant/records';
import type { Thread } from '@ca/core/assistant/threads';
import { saveNote } from '@ca/core/documents/actions';
import FileInput from 'lucide-react-native/icons/file-input';
import ListTree from 'lucide-react-native/icons/list-tree';
import Sparkles from 'lucide-react-native/icons/sparkles';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useGo } from '../../navigation/go';
import { useAction } from '../../state/action';
import { useStore } from '../../state/store';
import { Badge } from '../../ui/Badge';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card, Rows } from '../../ui/Card';
import { Disclosure } from '../../ui/Disclosure';
import { Inline, Stack } from '../../ui/Layout';
import { usePrompts } from '../../ui/Prompts';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { space, themedStyles, useStyles } from '../../ui/theme';
import { InsertIntoAnnex } from '../documents';
import { sourceIcon, useOpenSource } from './Sources';

interface Props {
  reply: Reply;
  /** Given once the reply is complete, when it can be saved or inserted. */
  thread?: Thread;
}

/** Loaded on first use, with the Markdown lexer. */
export default function ReplyView({ reply, thread }: Props) {
  const { text, model, sources, notes } = reply;
  const { open, sheet } = useOpenSource();
  const lines = useMemo(() => parseReply(text), [text]);
  const cited = citedIn(text);
  return (
    <Card>
      <Inline wrap>
        {model ? (
          <Badge tone="info" icon={Sparkles} label="AI draft" />
        ) : (
          <Badge icon={ListTree} label="Assembled without a model" />
        )}
        <Text variant="caption" ink="muted">
          {model}
        </Text>
      </Inline>
      <Stack gap="s">
        {lines.map((line, at) => (
          // biome-ignore lint/suspicious/noArrayIndexKey: lines are only ever added at the end
          <LineView key={at} line={line} sources={sources} onOpen={open} />
        ))}
      </Stack>
      <Banner tone="warning" text={notes.join('\n\n')} />
      {thread && sources.length > 0 && (
        <Disclosure label={`Sources (${sources.length})`} startOpen={cited.size === 0 && sources.length <= 5}>
          <Rows>
            {sources.map((source, at) => (
              <Row
                key={`${source.id}/${source.page}`}
                icon={sourceIcon(source)}
                title={`[${at + 1}] ${source.title}`}
                aside={cited.has(at + 1) ? undefined : 'Not cited'}
                onPress={() => open(source)}
              />
            ))}
          </Rows>
        </Disclosure>
      )}
      {thread && <ReplyActions reply={reply} thread={thread} />}
      {sheet}
    </Card>
  );
}

function LineView({ line, sources, onOpen }: { line: Line; sources: Source[]; onOpen(source: Source): void }) {
  const styles = useStyles(sheets);
  const { kind, spans, depth = 0, marker } = line;
  const heading = kind === 'heading';

  function draw({ text, strong, cites = 0, unverified }: Span, key: number) {
    const source = sources[cites - 1];
    if (source) {
      const link = {
        role: 'link',
        'aria-label': `Source ${cites}: ${source.title}`,
        onPress: () => onOpen(source),
      } as const;
      return (
        <Text key={key} {...link} variant="strong" ink="accent">
          {text}
        </Text>
      );
    }
    if (unverified)
      return (
        <Text key={key} variant="label" ink="warning" style={styles.unverified}>
          {text}
        </Text>
      );
    return strong ? (
      <Text key={key} variant="strong">
        {text}
      </Text>
    ) : (
      text
    );
  }

  return (
    <View style={[styles.line, { marginLeft: Math.min(depth, 3) * space.l }, kind === 'quote' && styles.quote]}>
      {marker && <Text ink="muted">{marker}</Text>}
      <Text
        selectable
        grow
        variant={heading ? 'strong' : 'body'}
        {...(heading && { role: 'heading', 'aria-level': 2 })}
      >
        {spans.map(draw)}
      </Text>
    </View>
  );
}

function ReplyActions({ reply, thread: { title, target } }: Required<Props>) {
  const store = useStore();
  const go = useGo();
  const { toast } = usePrompts();
  const { run, error } = useAction();
  const [inserting, setInserting] = useState(false);
  // Every record supplied, since the model may have used one without citing it.
  const content = () => ({
    text: plainText(reply.text, reply.sources),
    sources: reply.sources.filter(isRecord).flatMap((source) => store.find(source) ?? []),
  });

  async function saveAsNote() {
    const { text, sources } = content();
    const label = reply.model ? `AI draft by ${reply.model}. Check it before use.` : 'Assembled without a model.';
    const id = await store.transact((tx) => saveNote(tx, { title, text: `${label}\n\n${text}`, sources }));
    toast({
      text: 'Saved under Documents',
      action: { label: 'Open', onPress: () => go.record({ kind: 'document', id }) },
    });
  }

  return (
    <>
      <Banner tone="danger" text={error} />
      <Inline wrap>
        <Button icon={FileInput} label="Insert into Annex K" onPress={() => setInserting(true)} />
        <Button icon={StickyNote} label="Save as note" onPress={() => run(saveAsNote)} />
      </Inline>
      {inserting && (
        <InsertIntoAnnex
          {...content()}
          documentId={target?.documentId}
          section={target?.section}
          onClose={() => setInserting(false)}
        />
      )}
    </>
  );
}

const sheets = themedStyles((theme) => ({
  line: { flexDirection: 'row', gap: space.s },
  quote: { borderLeftWidth: 3, borderColor: theme.accentMid, paddingLeft: space.m },
  unverified: { backgroundColor: theme.warningTint },
}));
