import { SITE_TYPES } from '@ca/core/sites/templates';
import { useGo } from '../../navigation/go';
import { useStore } from '../../state/store';
import { ChoiceField } from '../../ui/ChoiceField';
import { TextField } from '../../ui/TextField';
import { PositionField } from '../map';
import { Editor, LinksField, useRecordEditor } from '../records';

export function SiteEditor({ id }: { id?: string }) {
  const go = useGo();
  const store = useStore();
  const editor = useRecordEditor({
    kind: 'site',
    id,
    blank: () => ({ name: '', type: 'general' as const }),
    followers: (saved) => store.linkedTo('assessment', saved),
    // A new site is nearly always about to be assessed.
    onSaved: (saved) => (id ? go.back() : go.replace('site', { id: saved })),
  });
  const { field } = editor;
  return (
    <Editor editor={editor}>
      <TextField label="Name" autoCapitalize="words" autoFocus={!id} {...field('name')} />
      <ChoiceField
        label="Type"
        hint="Decides the questions in its assessments"
        options={SITE_TYPES}
        {...field('type')}
      />
      <PositionField label="Position" {...field('position')} />
      <TextField label="Place" placeholder="Village or district" {...field('place')} />
      <LinksField label="Contacts" kind="contact" {...field('contactIds')} />
      <TextField label="Notes" lines={2} {...field('notes')} />
    </Editor>
  );
}
