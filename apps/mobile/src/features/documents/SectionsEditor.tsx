import { saveTitled, type TitledValues, titledForm, titledValues } from '@ca/core/documents/editing';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useStore } from '../../state/store';
import { Button, IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ChoiceField } from '../../ui/ChoiceField';
import { usePrompts } from '../../ui/Prompts';
import { TextField } from '../../ui/TextField';
import { Editor } from '../records';
import { useDocumentEditor } from './document-editor';
import { PORTION_MARKINGS } from './ParagraphEditor';

type Typed = TitledValues['sections'][number];

/** Edits a note or a report: a title and any number of titled sections. Without an id it starts a note. */
export function SectionsEditor({ id }: { id?: string }) {
  const store = useStore();
  const { ask } = usePrompts();
  const blank = (): Typed => ({ key: store.newId(), heading: '', body: '' });
  const editor = useDocumentEditor<TitledValues>({
    id,
    noun: 'note',
    schema: titledForm,
    open: (doc) => ({
      values: doc ? titledValues(doc) : { title: '', marking: 'U', shared: false, sections: [blank()] },
      base: doc && store.baseOf('document', doc.id),
    }),
    save: saveTitled,
  });
  const { field, set } = editor;
  const { sections } = editor.values;

  function splice(start: number, removed: number, ...added: Typed[]) {
    set('sections', [...sections.slice(0, start), ...added, ...sections.slice(start + removed)]);
  }
  async function remove(index: number) {
    const question = { title: 'Remove this section?', text: 'Its text goes with it when you save.', destructive: true };
    if (!sections[index]?.body || (await ask({ ...question, answers: { remove: 'Remove section' } }))) splice(index, 1);
  }

  return (
    <Editor editor={editor}>
      <TextField label="Title" autoFocus={!id} {...field('title')} />
      {sections.map((section, index) => {
        const above = sections[index - 1];
        const number = index + 1;
        return (
          <Card key={section.key}>
            <TextField
              label={`Heading ${number}`}
              placeholder="Optional"
              value={section.heading}
              onChange={(heading) => splice(index, 1, { ...section, heading })}
              trailing={
                <>
                  {above && (
                    <IconButton
                      label={`Move section ${number} up`}
                      icon={ArrowUp}
                      onPress={() => splice(index - 1, 2, section, above)}
                    />
                  )}
                  <IconButton label={`Remove section ${number}`} icon={Trash2} onPress={() => remove(index)} />
                </>
              }
            />
            <TextField
              label={`Text ${number}`}
              lines={4}
              value={section.body}
              onChange={(body) => splice(index, 1, { ...section, body })}
            />
          </Card>
        );
      })}
      <Button icon={Plus} label="Add section" onPress={() => splice(sections.length, 0, blank())} />
      <ChoiceField label="Marking" options={PORTION_MARKINGS} {...field('marking')} />
    </Editor>
  );
}
