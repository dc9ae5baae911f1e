import { ZONES } from '@ca/core/dates';
import { startingDetails } from '@ca/core/documents/actions';
import { baseFor, type DetailsValues, saveDetails } from '@ca/core/documents/editing';
import { ANNEX_FORMATS, annexDetails, ORDER_TYPES, SIGNERS } from '@ca/core/documents/records';
import { useStore } from '../../state/store';
import { ChoiceField, SelectField } from '../../ui/ChoiceField';
import { DateField } from '../../ui/DateField';
import { Disclosure } from '../../ui/Disclosure';
import { SwitchField } from '../../ui/SwitchField';
import { TextField } from '../../ui/TextField';
import { Editor } from '../records';
import { useDocumentEditor } from './document-editor';
import { PORTION_MARKINGS } from './ParagraphEditor';
import { SketchFields } from './SketchFields';

/** An annex's title, heading and ending blocks, and sketch. Without an id it starts an annex. */
export function AnnexDetails({ id }: { id?: string }) {
  const store = useStore();
  const editor = useDocumentEditor<DetailsValues>({
    id,
    noun: 'Annex K',
    schema: annexDetails,
    open: (doc) => ({
      values: { ...(doc?.annex ?? startingDetails(store)), marking: doc?.marking ?? 'U', shared: doc?.shared ?? false },
      base: doc && baseFor(store, doc.id),
    }),
    save: saveDetails,
  });
  const { field, values, hasError } = editor;
  const startOpen = Boolean(id);
  return (
    <Editor editor={editor}>
      <ChoiceField
        label="Format"
        hint="FM 5-0 is the Army’s. ATP 3-57.60 is the branch’s longer one. Changing it loses no text."
        options={ANNEX_FORMATS}
        {...field('format')}
      />
      <ChoiceField label="Annex to" options={ORDER_TYPES} {...field('orderType')} />
      <TextField label="Order number" placeholder="27-04" {...field('orderNumber')} />
      <TextField label="Code name" autoCapitalize="characters" {...field('codeName')} />
      <TextField label="Issuing headquarters" {...field('headquarters')} />
      <SelectField label="Time zone" options={ZONES} {...field('zone')} />
      <Disclosure label="Heading block" startOpen={startOpen} forceOpen={hasError('copy', 'copies', 'place')}>
        <SwitchField
          label="Issued apart from the order"
          hint="Adds the heading block, ACKNOWLEDGE and DISTRIBUTION"
          {...field('separate')}
        />
        {(values.separate || hasError('copy', 'copies')) && (
          <>
            <TextField label="Copy number" inputMode="numeric" {...field('copy')} />
            <TextField label="Number of copies" inputMode="numeric" {...field('copies')} />
            <TextField label="Place of issue" {...field('place')} />
            <DateField
              withTime
              optional
              label="Signed"
              hint="Your local time. It prints as a date-time group in the annex’s zone."
              {...field('signedAt')}
            />
            <TextField label="Message reference number" {...field('messageReference')} />
            <TextField label="Distribution" lines={2} {...field('distribution')} />
          </>
        )}
      </Disclosure>
      <Disclosure label="Signature" startOpen={startOpen}>
        <TextField label="Commander’s last name" {...field('commanderName')} />
        <TextField label="Commander’s rank" {...field('commanderRank')} />
        <ChoiceField
          label="Who signs"
          hint="A representative signs “For the Commander”; a staff officer under OFFICIAL."
          options={SIGNERS}
          {...field('signer')}
        />
        {values.signer !== 'commander' && (
          <>
            <TextField label="Their name" {...field('signerName')} />
            <TextField label="Their position" placeholder="S-9" {...field('signerPosition')} />
          </>
        )}
      </Disclosure>
      <Disclosure label="Sketch of the area" startOpen={startOpen} forceOpen={hasError('pins')}>
        <SketchFields form={editor} />
      </Disclosure>
      <ChoiceField
        label="Marking"
        hint="A paragraph can have its own. Enter nothing classified."
        options={PORTION_MARKINGS}
        {...field('marking')}
      />
      <Disclosure label="CUI designation" forceOpen={values.marking === 'CUI'}>
        <TextField label="Controlled by" {...field('controlledBy')} />
        <TextField label="CUI categories" {...field('cuiCategories')} />
        <TextField label="Limited dissemination control" {...field('disseminationControl')} />
        <TextField label="Point of contact" {...field('pointOfContact')} />
      </Disclosure>
    </Editor>
  );
}
