import { LINE_LIMIT } from '@ca/core/records/fields';
import type { DeckFile } from '@ca/core/study/deck-file';
import { mergeCards } from '@ca/core/study/decks';
import { count } from '@ca/core/text';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { useGo } from '../../../navigation/go';
import { useAction } from '../../../state/action';
import { pickAndRead } from '../../../state/picked-file';
import { useStore } from '../../../state/store';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Rows } from '../../../ui/Card';
import { usePrompts } from '../../../ui/Prompts';
import { Row } from '../../../ui/Row';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';

const PREVIEWED = 5;
const ROWS_NAMED = 10;

const readDeck = async (bytes: Uint8Array) => (await import('@ca/core/study/deck-file')).readDeck(bytes);

/** Imports into the given deck, or into a new one. */
export function ImportCards({ deckId }: { deckId?: string }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button icon={Upload} label={deckId ? 'Import cards' : 'Import a deck'} onPress={() => setOpen(true)} />
      {open && <ImportSheet deckId={deckId} onClose={() => setOpen(false)} />}
    </>
  );
}

function ImportSheet({ deckId, onClose }: { deckId?: string; onClose(): void }) {
  const go = useGo();
  const store = useStore();
  const { toast } = usePrompts();
  const { run, busy, error } = useAction();
  const [pasted, setPasted] = useState('');
  const [found, setFound] = useState<DeckFile & { title: string }>();

  async function choose() {
    const file = await pickAndRead();
    if (file) setFound({ ...(await readDeck(file.bytes)), title: file.title.slice(0, LINE_LIMIT) || 'Imported cards' });
  }
  const readPasted = async () =>
    setFound({ ...(await readDeck(new TextEncoder().encode(pasted))), title: 'Pasted cards' });

  async function save({ title, cards }: NonNullable<typeof found>) {
    const { id, added, updated, unchanged } = await store.transact((tx) => {
      const target = deckId ?? tx.create('deck', { title });
      return { id: target, ...mergeCards(tx, target, cards) };
    });
    toast({ text: `${count(added, 'card')} added, ${updated} updated, ${unchanged} already there` });
    onClose();
    if (!deckId) go.to('deck', { id });
  }

  const main = found
    ? { label: `Import ${count(found.cards.length, 'card')}`, onPress: () => run(() => save(found)) }
    : pasted.trim()
      ? { label: 'Read the pasted text', onPress: () => run(readPasted) }
      : { label: 'Choose a file', onPress: () => run(choose) };
  const footer = (
    <>
      <Banner tone="danger" text={error} />
      <Button kind="primary" busy={busy} {...main} />
    </>
  );
  return (
    <Sheet title="Import cards" onClose={onClose} footer={footer}>
      {found ? (
        <Preview {...found} />
      ) : (
        <>
          <Text>Choose a CSV or XLSX file of questions and answers, or notes that Anki exported as plain text.</Text>
          <TextField label="Or paste Quizlet’s export" lines={3} value={pasted} onChange={setPasted} />
        </>
      )}
    </Sheet>
  );
}

function Preview({ cards, skipped }: DeckFile) {
  const rows = skipped.slice(0, ROWS_NAMED).join(', ') + (skipped.length > ROWS_NAMED ? ' and others' : '');
  return (
    <>
      <Text>Check that the questions and answers are the right way round.</Text>
      {skipped.length > 0 && (
        <Banner
          tone="warning"
          text={`${count(skipped.length, 'row')} left out, having no text on one side: ${rows}.`}
        />
      )}
      <Rows>
        {[...cards.slice(0, PREVIEWED).entries()].map(([place, { q, a }]) => (
          <Row key={place} title={q} detail={a} />
        ))}
      </Rows>
    </>
  );
}
