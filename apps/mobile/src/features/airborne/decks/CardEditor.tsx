import { draftKey } from '@ca/core/store/drafts';
import { removeCard, saveCard } from '@ca/core/study/decks';
import { cardText } from '@ca/core/study/records';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useGo } from '../../../navigation/go';
import { Screen } from '../../../navigation/Screen';
import { useCommit } from '../../../state/action';
import { useDraftForm } from '../../../state/draft-form';
import { useRecord, useStore } from '../../../state/store';
import { Button, IconButton } from '../../../ui/Button';
import { Inline } from '../../../ui/Layout';
import { usePrompts } from '../../../ui/Prompts';
import { TextField } from '../../../ui/TextField';
import { DraftBanner } from '../../records';

export function CardEditor({ deckId, cardId }: { deckId: string; cardId?: string }) {
  const go = useGo();
  const store = useStore();
  const commit = useCommit();
  const { ask, toast } = usePrompts();
  const card = useRecord('deck', deckId)?.cards.find(({ id }) => id === cardId);
  const { q = '', a = '', source = '' } = card ?? {};
  const key = draftKey('deck', deckId, `card/${cardId ?? 'new'}`);
  const form = useDraftForm({
    key,
    label: q || 'new card',
    schema: cardText,
    open: () => ({ values: { q, a, source } }),
  });

  const saveThen = (next: () => void) =>
    form.submit(async (values) => {
      await form.commit((tx) => saveCard(tx, deckId, { ...values, id: cardId ?? store.newId() }));
      next();
    });
  function startAnother() {
    form.reopen();
    toast({ text: 'Card added' });
  }
  async function remove(id: string) {
    const question = { title: 'Delete this card?', text: 'Its study progress goes with it.', destructive: true };
    if (!(await ask({ ...question, answers: { delete: 'Delete' } }))) return;
    await form.discard();
    if (await commit((tx) => removeCard(tx, deckId, id))) go.back();
  }

  return (
    <Screen
      title={card ? 'Edit card' : 'New card'}
      error={form.error}
      actions={card && <IconButton label="Delete card" icon={Trash2} onPress={() => remove(card.id)} />}
      footer={
        <Inline>
          {!cardId && (
            <Button grow label="Add another" name="Save and add another" onPress={() => saveThen(startAnother)} />
          )}
          <Button grow kind="primary" label="Save" busy={form.busy} onPress={() => saveThen(go.back)} />
        </Inline>
      }
    >
      <DraftBanner form={form} />
      <TextField label="Question" lines={2} autoFocus={!card} {...form.field('q')} />
      <TextField label="Answer" lines={2} {...form.field('a')} />
      <TextField label="Source and its date" hint="Leave it blank if it is the deck’s" {...form.field('source')} />
    </Screen>
  );
}
