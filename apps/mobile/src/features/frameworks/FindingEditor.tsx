import { learnedOn } from '@ca/core/engagements/actions';
import { guideTo } from '@ca/core/frameworks/guide';
import { refsTo } from '@ca/core/records/fields';
import { ACCURACY, ASCOPE, PMESII, RELIABILITY } from '@ca/core/records/finding';
import { ORGANISATION_KINDS } from '@ca/core/records/organisation';
import { useStore } from '../../state/store';
import { ChoiceField, SelectField } from '../../ui/ChoiceField';
import { DateField } from '../../ui/DateField';
import { Disclosure } from '../../ui/Disclosure';
import { TextField } from '../../ui/TextField';
import { PositionField } from '../map';
import { ObjectivesField } from '../mission';
import { Editor, LinksField, useRecordEditor } from '../records';
import { toCell } from './cell-params';

const lettered = <Letter extends string>(scale: Record<Letter, string>) =>
  Object.fromEntries(Object.entries(scale).map(([letter, words]) => [letter, `${letter}: ${words}`])) as Record<
    Letter,
    string
  >;

interface Props {
  id?: string;
  pmesii?: string;
  ascope?: string;
  sourceKind?: string;
  sourceId?: string;
}

export function FindingEditor({ id, sourceKind, sourceId, ...axes }: Props) {
  const store = useStore();
  const editor = useRecordEditor({
    kind: 'finding',
    id,
    context: sourceId ?? `${axes.pmesii}-${axes.ascope}`,
    blank() {
      const source = sourceKind && sourceId ? store.find({ kind: sourceKind, id: sourceId }) : undefined;
      const meeting = source?.kind === 'engagement' ? source : undefined;
      return {
        text: '',
        ...toCell(axes),
        asOf: learnedOn(meeting?.startAt, store.clock.now()),
        sources: source ? refsTo(source.kind, source.id) : [],
        objectiveIds: meeting?.objectiveIds,
        shared: source?.shared ?? false,
      };
    },
  });
  const { field, optional, values, set } = editor;
  const sources = values.sources ?? [];
  const fromMeetings = sources.filter(({ kind }) => kind === 'engagement');
  return (
    <Editor editor={editor}>
      <TextField label="What you learned" lines={3} autoFocus={!id} {...field('text')} />
      <ChoiceField label="PMESII-PT" options={PMESII} {...optional('pmesii')} />
      <ChoiceField label="ASCOPE" options={ASCOPE} hint={guideTo(toCell(values)).belongs} {...optional('ascope')} />
      {values.ascope === 'organizations' && (
        <ChoiceField
          label="Kind of organisation"
          hint="Decides where Annex K lists it"
          options={ORGANISATION_KINDS}
          {...optional('organisationKind')}
        />
      )}
      <TextField label="So what" lines={1} placeholder="Why it matters to the commander" {...field('implication')} />
      <Disclosure
        label="Place, date, confidence and links"
        startOpen={Boolean(id)}
        forceOpen={editor.hasError('place', 'position', 'asOf')}
      >
        <TextField label="Place" hint="Annex K prints it in capitals, with its grid" {...field('place')} />
        <PositionField label="Position" {...field('position')} />
        <DateField label="As of" {...field('asOf')} />
        <SelectField
          label="Reliability"
          none="Not rated"
          options={lettered(RELIABILITY)}
          {...optional('reliability')}
        />
        <SelectField label="Accuracy" none="Not rated" options={lettered(ACCURACY)} {...optional('accuracy')} />
        <LinksField
          label="Learned from"
          kind="engagement"
          value={fromMeetings.map((source) => source.id)}
          onChange={(ids) =>
            set('sources', [
              ...sources.filter((source) => !fromMeetings.includes(source)),
              ...refsTo('engagement', ...ids),
            ])
          }
        />
        <ObjectivesField {...field('objectiveIds')} />
      </Disclosure>
    </Editor>
  );
}
