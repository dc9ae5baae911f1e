import { count, joinPresent } from '@ca/core/text';
import Plus from 'lucide-react-native/icons/plus';
import Upload from 'lucide-react-native/icons/upload';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { useGo } from '../../../navigation/go';
import { useAction } from '../../../state/action';
import { linesOf } from '../../../state/lines';
import { pickAndRead } from '../../../state/picked-file';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Rows, Section } from '../../../ui/Card';
import { usePrompts } from '../../../ui/Prompts';
import { TextField } from '../../../ui/TextField';
import { Editor, useRecordEditor } from '../../records';
import { SourceFields, useChecklist } from '../material';
import { blankItem, type EditItems, ItemFields } from './ItemFields';

export function ChecklistEditor({ id, copyId }: { id?: string; copyId?: string }) {
  const go = useGo();
  const { ask, toast } = usePrompts();
  const importing = useAction();
  const [open, setOpen] = useState<number>();
  const original = useChecklist(copyId);
  const editor = useRecordEditor({
    kind: 'checklist',
    id,
    context: copyId,
    blank: () =>
      original
        ? {
            title: `${original.title} (my copy)`,
            source: joinPresent([original.source, original.caveat?.replace(/\.$/, '')], '. '),
            items: original.items,
          }
        : { title: '', items: [blankItem()] },
    onSaved: id ? undefined : (saved) => go.replace('checklist', { id: saved }),
  });
  const { field, set, values } = editor;
  const { lines, add } = linesOf(editor, 'items');

  async function importItems() {
    const file = await pickAndRead();
    if (!file) return;
    const items = await (await import('@ca/core/study/checklist-file')).readChecklist(file.bytes);
    const typed = values.items.filter(({ text }) => text);
    const question = {
      title: 'Replace the items?',
      text: `This checklist has ${count(typed.length, 'item')} already.`,
    };
    const how =
      typed.length > 0
        ? await ask({ ...question, answers: { replace: 'Replace them', add: 'Add after them' } })
        : 'replace';
    if (!how) return;
    set('items', how === 'add' ? [...typed, ...items] : items);
    if (!values.title) set('title', file.title);
    toast({ text: `${count(items.length, 'item')} read, ${items.filter(({ critical }) => critical).length} critical` });
  }

  // A function that stays the same lets a long checklist redraw only the item being typed in.
  const latest = useRef({ set, values });
  useLayoutEffect(() => {
    latest.current = { set, values };
  });
  const edit = useCallback<EditItems>((change) => {
    const items = [...latest.current.values.items];
    change(items);
    latest.current.set('items', items);
  }, []);

  const faulty = lines.find((line) => line.field('text').error);
  const error = faulty ? `Not saved. Item ${faulty.number}: ${faulty.field('text').error}` : editor.error;
  function addItem() {
    add(blankItem());
    setOpen(lines.length + 1);
  }

  return (
    <Editor editor={{ ...editor, error }}>
      <TextField label="Title" {...field('title')} />
      <SourceFields source={field('source')} date={field('sourceDate')} />
      <Button
        icon={Upload}
        label="Import items from a file"
        busy={importing.busy}
        onPress={() => importing.run(importItems)}
      />
      <Banner tone="danger" text={importing.error} />
      <Section title="Items: tap one to change it">
        <Rows>
          {lines.map(({ item, number, field: of }) => (
            <ItemFields
              key={number}
              number={number}
              {...item}
              error={of('text').error}
              open={number === open}
              onOpen={setOpen}
              edit={edit}
            />
          ))}
        </Rows>
        <Button icon={Plus} label="Add item" onPress={addItem} />
      </Section>
    </Editor>
  );
}
