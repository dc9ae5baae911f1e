import { count, joinPresent } from '@ca/core/text';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Upload from 'lucide-react-native/icons/upload';
import X from 'lucide-react-native/icons/x';
import { useGo } from '../../../navigation/go';
import { useAction } from '../../../state/action';
import { linesOf } from '../../../state/lines';
import { pickAndRead } from '../../../state/picked-file';
import { Banner } from '../../../ui/Banner';
import { Button, IconButton } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Chip } from '../../../ui/Chip';
import { Inline, Stack } from '../../../ui/Layout';
import { usePrompts } from '../../../ui/Prompts';
import { TextField } from '../../../ui/TextField';
import { Editor, useRecordEditor } from '../../records';
import { SourceFields, useChecklist } from '../material';

const blankItem = () => ({ text: '', critical: false });

export function ChecklistEditor({ id, copyId }: { id?: string; copyId?: string }) {
  const go = useGo();
  const { ask, toast } = usePrompts();
  const importing = useAction();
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

  function moveUp(number: number) {
    const items = [...values.items];
    items.splice(number - 2, 0, ...items.splice(number - 1, 1));
    set('items', items);
  }

  return (
    <Editor editor={editor}>
      <TextField label="Title" {...field('title')} />
      <SourceFields source={field('source')} date={field('sourceDate')} />
      <Button
        icon={Upload}
        label="Import items from a file"
        busy={importing.busy}
        onPress={() => importing.run(importItems)}
      />
      <Banner tone="danger" text={importing.error} />
      {lines.map(({ item, number, remove, field: of }) => (
        <Card key={number}>
          <Stack gap="none">
            <TextField label={`Item ${number}`} lines={1} {...of('text')} />
            <Inline gap="none">
              <Inline grow>
                <Chip
                  role="checkbox"
                  label="Critical"
                  icon={item.critical ? Check : undefined}
                  name={`Item ${number} is critical`}
                  selected={item.critical}
                  onPress={() => of('critical').onChange(!item.critical)}
                />
              </Inline>
              <IconButton
                label={`Move item ${number} up`}
                icon={ArrowUp}
                disabled={number === 1}
                onPress={() => moveUp(number)}
              />
              <IconButton label={`Remove item ${number}`} icon={X} onPress={remove} />
            </Inline>
          </Stack>
        </Card>
      ))}
      <Button icon={Plus} label="Add item" onPress={() => add(blankItem())} />
    </Editor>
  );
}
