import { formatDate } from '@ca/core/dates';
import { refsTo } from '@ca/core/records/fields';
import { answerText, previousVisit, UNKNOWN, waterSupply } from '@ca/core/sites/reading';
import { CONDITIONS } from '@ca/core/sites/records';
import { type Question, templateOf } from '@ca/core/sites/templates';
import { useGo } from '../../navigation/go';
import { useStore } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { ChoiceField } from '../../ui/ChoiceField';
import { DateField } from '../../ui/DateField';
import { Disclosure } from '../../ui/Disclosure';
import { NumberField } from '../../ui/NumberField';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { Editor, LinkField, LinksField, useLinkTitles, useRecordEditor } from '../records';
import { PhotosField } from './Photos';

export function AssessmentEditor({ id, siteId = '' }: { id?: string; siteId?: string }) {
  const go = useGo();
  const store = useStore();
  const editor = useRecordEditor({
    kind: 'assessment',
    id,
    context: siteId,
    blank() {
      const { type = 'general', contactIds, shared = false } = store.get('site', siteId) ?? {};
      return { siteId, template: type, visitedAt: new Date(store.clock.now()).toISOString(), contactIds, shared };
    },
    followers: (saved) => store.linkedTo('finding', saved),
    onSaved: (saved) => (id ? go.back() : go.replace('assessment', { id: saved })),
  });
  const { field, values, set } = editor;
  const answers = values.answers ?? {};
  const previous = previousVisit(store, { ...values, id });
  const water = waterSupply(answers);
  return (
    <Editor editor={editor}>
      <Text variant="heading">{useLinkTitles(refsTo('site', values.siteId))}</Text>
      <ChoiceField label="Condition" options={CONDITIONS} {...editor.optional('condition')} />
      {templateOf(values.template).questions.map((question) => (
        <AnswerField
          key={question.key}
          question={question}
          value={answers[question.key]}
          error={editor.errorAt(`answers.${question.key}`)}
          hint={previous && `${formatDate(previous.visitedAt)}: ${answerText(question, previous.answers)}`}
          onChange={(answer) => set('answers', { ...answers, [question.key]: answer })}
        >
          {question.key === 'litres' && <Banner tone={water?.meetsSphere ? 'accent' : 'warning'} text={water?.text} />}
        </AnswerField>
      ))}
      <PhotosField {...field('photos')} />
      <TextField label="Notes" lines={3} {...field('notes')} />
      <Disclosure label="Date and who was there" forceOpen={editor.hasError('visitedAt')}>
        <DateField label="Date and time" withTime {...field('visitedAt')} />
        <LinksField label="Met there" kind="contact" {...field('contactIds')} />
        <LinkField label="During the meeting" kind="engagement" {...field('engagementId')} />
      </Disclosure>
    </Editor>
  );
}

interface AnswerProps extends React.PropsWithChildren {
  question: Question;
  value: string | number | null | undefined;
  error?: string;
  hint?: string;
  onChange(answer: string | number | null): void;
}

/** Every answer starts unknown, and last time's is only a hint, so that nothing is recorded that was not seen. */
function AnswerField({ question: { label, unit, options }, value, children, ...field }: AnswerProps) {
  const text = typeof value === 'string' ? value : '';
  if (options) {
    const choose = (option: string) => field.onChange(option === 'unknown' ? null : option);
    return (
      <ChoiceField<string>
        {...field}
        label={label}
        options={{ ...options, unknown: UNKNOWN }}
        value={text || 'unknown'}
        onChange={choose}
      />
    );
  }
  if (unit === undefined) return <TextField {...field} label={label} placeholder={UNKNOWN} value={text} />;
  return (
    <>
      <NumberField
        {...field}
        decimal={unit !== ''}
        label={unit ? `${label} (${unit})` : label}
        placeholder={UNKNOWN}
        value={typeof value === 'number' ? value : null}
      />
      {children}
    </>
  );
}
