import { citation, HEADING_SEPARATOR, ownHeading, type Passage, publicationIdOf } from '@ca/core/library/passage';
import type { Shelf } from '@ca/core/library/shelf';
import { joinPresent } from '@ca/core/text';
import { setStringAsync } from 'expo-clipboard';
import BookOpen from 'lucide-react-native/icons/book-open';
import Copy from 'lucide-react-native/icons/copy';
import { useCallback } from 'react';
import { useGo } from '../../navigation/go';
import { Screen } from '../../navigation/Screen';
import { Banner } from '../../ui/Banner';
import { Button, IconButton } from '../../ui/Button';
import { Card, Rows, Section } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Inline, Stack } from '../../ui/Layout';
import { Spinner } from '../../ui/Progress';
import { usePrompts } from '../../ui/Prompts';
import { Text } from '../../ui/Text';
import { PassageRow } from './PassageRow';
import { useFromShelf } from './shelf';

const FOLLOWING = 3;

async function contextOf(shelf: Shelf, id: string) {
  const all = await shelf.passages(publicationIdOf(id));
  const at = all.findIndex((passage) => passage.id === id);
  const passage = all[at];
  if (!passage) return null;
  const original = passage.summary && (await shelf.original(passage));
  const after = passage.summary ? [] : all.slice(at + 1, at + 1 + FOLLOWING);
  return { passage, original, before: all[at - 1], after, next: all[at + 1 + after.length] };
}

export function PassageScreen({ id }: { id: string }) {
  const go = useGo();
  const { toast } = usePrompts();
  const { value: context, error } = useFromShelf(useCallback((shelf) => contextOf(shelf, id), [id]));
  if (!context) {
    return (
      <Screen title="Passage" error={error}>
        {context === null && (
          <EmptyState
            icon={BookOpen}
            title="Not in the library"
            text="Its publication has been removed. Add it again to read this passage."
            action={{ label: 'Open the library', onPress: () => go.replace('library') }}
          />
        )}
        {context === undefined && !error && <Spinner />}
      </Screen>
    );
  }

  const { passage, original, before, after, next } = context;
  const edition = joinPresent([passage.pub, passage.year ? `(${passage.year})` : ''], ' ');
  const turnTo = (other?: Passage) => other && go.replace('passage', { id: other.id });
  async function copy() {
    await setStringAsync(`${passage.text} (${citation({ ...passage, pub: edition })})`);
    toast({ text: 'Copied with its citation' });
  }
  return (
    <Screen
      title={passage.summary ? 'Primer' : citation(passage)}
      actions={<IconButton label="Copy with citation" icon={Copy} onPress={copy} />}
      footer={
        <Inline>
          <Button grow label="Previous" disabled={!before} onPress={() => turnTo(before)} />
          <Button grow label="Next" disabled={!next} onPress={() => turnTo(next)} />
        </Inline>
      }
    >
      {!passage.summary && before && (
        <Section title="Before">
          <Rows>
            <PassageRow passage={before} onPress={() => turnTo(before)} />
          </Rows>
        </Section>
      )}
      <Card>
        <Heading passage={passage} above={passage.summary ? undefined : edition} />
        <Lines text={passage.text} />
      </Card>
      {passage.summary && (
        <Banner
          text={`A summary of ${edition}, ${passage.para}, not the publication’s own words. ${original ? '' : 'Add that publication to the library to read them.'}`.trim()}
        />
      )}
      {original && (
        <Section title="In the publication">
          <Rows>
            <PassageRow passage={original} />
          </Rows>
        </Section>
      )}
      {after.length > 0 && (
        <Section title="What follows">
          <Stack style={{ paddingHorizontal: 4 }}>
            {after.map((later, at) => (
              <Following key={later.id} passage={later} previous={after[at - 1] ?? passage} />
            ))}
          </Stack>
        </Section>
      )}
    </Screen>
  );
}

function Heading({ passage, above }: { passage: Passage; above?: string }) {
  const path = passage.heading.split(HEADING_SEPARATOR);
  const own = path.pop();
  const place = joinPresent([above, passage.page ? `PDF page ${passage.page}` : '', path.join(HEADING_SEPARATOR)]);
  return (
    <Stack gap="xs">
      <Text variant="small" ink="muted">
        {place}
      </Text>
      {Boolean(own) && (
        <Text role="heading" aria-level={2} variant="heading">
          {own}
        </Text>
      )}
    </Stack>
  );
}

function Following({ passage, previous }: { passage: Passage; previous: Passage }) {
  const own = ownHeading(passage.heading);
  const numbered = passage.para !== previous.para && passage.para !== own && !passage.text.startsWith(passage.para);
  return (
    <Stack gap="xs">
      {passage.heading !== previous.heading && <Text variant="strong">{own}</Text>}
      <Lines text={passage.text} number={numbered ? passage.para : undefined} />
    </Stack>
  );
}

/** With room between them, since most are the items of a list. */
function Lines({ text, number }: { text: string; number?: string }) {
  return (
    <Stack gap="s">
      {text.split('\n').map((line, at) => (
        // biome-ignore lint/suspicious/noArrayIndexKey: lines have no other identity
        <Text key={at} selectable>
          {at === 0 && number && <Text variant="strong" ink="accent">{`${number}  `}</Text>}
          {line}
        </Text>
      ))}
    </Stack>
  );
}
