import type { Stored } from '@ca/core/records/catalog';
import { RATINGS } from '@ca/core/records/contact';
import { ORGANISATION_KINDS } from '@ca/core/records/organisation';
import { Banner } from '../../ui/Banner';
import { Rows } from '../../ui/Card';
import { ChoiceField } from '../../ui/ChoiceField';
import { Disclosure } from '../../ui/Disclosure';
import { Stack } from '../../ui/Layout';
import { TextField, ValuesField } from '../../ui/TextField';
import { PositionField } from '../map';
import { Editor, RecordRow, useRecordEditor } from '../records';
import { useLikelyDuplicates } from './duplicates';

const RATING_OPTIONS = Object.fromEntries(RATINGS.map((word, index) => [index + 1, `${index + 1} ${word}`]));

export function ContactEditor({ id }: { id?: string }) {
  const editor = useRecordEditor({ kind: 'contact', id, blank: () => ({ name: '' }) });
  const { field, set, values } = editor;
  return (
    <Editor editor={editor}>
      <TextField label="Name" autoCapitalize="words" autoCorrect={false} autoFocus={!id} {...field('name')} />
      {!id && <DuplicateWarning typed={values} />}
      <TextField label="Role" placeholder="District governor" {...field('role')} />
      <TextField label="Organisation" autoCapitalize="words" {...field('organisation')} />
      <ValuesField label="Phones" hint="Separate several with commas" inputMode="tel" {...field('phones')} />
      <ChoiceField
        label="Relationship"
        options={RATING_OPTIONS}
        value={String(values.rating)}
        onChange={(rating) => set('rating', Number(rating) as Stored<'contact'>['rating'])}
        onClear={() => set('rating', null)}
      />
      <Disclosure
        label="Location, languages and notes"
        startOpen={Boolean(id)}
        forceOpen={editor.hasError('position', 'place', 'otherNames', 'email', 'languages', 'notes')}
      >
        <TextField label="Place" placeholder="Village or office" {...field('place')} />
        <PositionField label="Position" {...field('position')} />
        <ValuesField
          label="Other spellings of the name"
          hint="In any script, separated by commas"
          {...field('otherNames')}
        />
        <TextField label="E-mail" inputMode="email" autoCapitalize="none" {...field('email')} />
        <ValuesField label="Languages" hint="Separate several with commas" {...field('languages')} />
        <ChoiceField
          label="Kind of organisation"
          hint="Decides where Annex K lists it"
          options={ORGANISATION_KINDS}
          {...editor.optional('organisationKind')}
        />
        <TextField label="Notes" lines={3} {...field('notes')} />
      </Disclosure>
    </Editor>
  );
}

function DuplicateWarning({ typed }: { typed: Parameters<typeof useLikelyDuplicates>[0] }) {
  const duplicates = useLikelyDuplicates(typed).slice(0, 3);
  if (duplicates.length === 0) return null;
  return (
    <Stack gap="s">
      <Banner tone="warning" text="This may be someone already in the directory." />
      <Rows>
        {duplicates.map((contact) => (
          <RecordRow key={contact.id} record={contact} />
        ))}
      </Rows>
    </Stack>
  );
}
