import { draftKey } from '@ca/core/store/drafts';
import { deckDetails } from '@ca/core/study/records';
import { useGo } from '../../../navigation/go';
import { Screen } from '../../../navigation/Screen';
import { useDraftForm } from '../../../state/draft-form';
import { useRecord } from '../../../state/store';
import { Button } from '../../../ui/Button';
import { TextField } from '../../../ui/TextField';
import { DraftBanner } from '../../records';
import { SourceFields } from '../material';

/** Not the usual record editor, whose draft would copy every card at each keystroke. */
export function DeckEditor({ id }: { id?: string }) {
  const go = useGo();
  const deck = useRecord('deck', id);
  const { title = '', source = '', sourceDate = null } = deck ?? {};
  const form = useDraftForm({
    key: draftKey('deck', id),
    label: title || 'new deck',
    schema: deckDetails,
    open: () => ({ values: { title, source, sourceDate } }),
  });
  const save = () =>
    form.submit(async (values) => {
      if (!deck) return go.replace('deck', { id: await form.commit((tx) => tx.create('deck', values)) });
      await form.commit((tx) => tx.update('deck', deck.id, values));
      go.back();
    });
  return (
    <Screen
      title={deck ? 'Edit deck' : 'New deck'}
      error={form.error}
      footer={<Button kind="primary" label="Save" busy={form.busy} onPress={save} />}
    >
      <DraftBanner form={form} />
      <TextField label="Title" autoFocus={!deck} {...form.field('title')} />
      <SourceFields source={form.field('source')} date={form.field('sourceDate')} />
    </Screen>
  );
}
