import type { Stored, Values } from '../records/catalog';
import type { Store } from '../store/store';
import { joinPresent } from '../text';
import { CONDITIONS, type Condition } from './records';
import { type Question, templateOf } from './templates';

type Assessment = Stored<'assessment'>;
type Answers = Partial<Values<'assessment'>['answers']>;

export const UNKNOWN = 'Unknown';

/** The Sphere Handbook's minimum, in litres per person per day. */
const SPHERE_LITRES = 15;

/** Null when either figure is unknown or nobody is served. */
export function waterSupply({ litres, people }: Answers): { meetsSphere: boolean; text: string } | null {
  if (typeof litres !== 'number' || typeof people !== 'number' || !(people > 0 && litres >= 0)) return null;
  // Rounded down, so that 14.96 never reads as the 15 that it fails to reach.
  const each = Math.floor((litres * 10) / people) / 10;
  const meetsSphere = each >= SPHERE_LITRES;
  return {
    meetsSphere,
    text: `${each.toLocaleString('en-US')} litres per person per day, ${meetsSphere ? 'meeting' : 'below'} the Sphere minimum of ${SPHERE_LITRES}`,
  };
}

export function answerText({ key, unit, options }: Question, answers: Answers): string {
  const answer = answers[key];
  if (typeof answer === 'number')
    return joinPresent([answer.toLocaleString('en-US'), answer === 1 ? unit?.replace(/s$/, '') : unit], ' ');
  return (answer && (options && Object.hasOwn(options, answer) ? options[answer] : answer)) || UNKNOWN;
}

export const conditionText = (condition: Condition | null) => (condition ? CONDITIONS[condition] : UNKNOWN);

/** As at the latest visit that judged it. */
export const conditionOf = (store: Store, siteId: string) =>
  store.linkedTo('assessment', siteId).find(({ condition }) => condition)?.condition ?? null;

/** The site's last visit on the same template before this one. */
export function previousVisit(
  store: Store,
  { id, siteId, template, visitedAt }: Pick<Assessment, 'siteId' | 'template' | 'visitedAt'> & { id?: string },
) {
  return store
    .linkedTo('assessment', siteId)
    .find((other) => other.id !== id && other.template === template && other.visitedAt < visitedAt);
}

export interface Line {
  label: string;
  value: string;
  /** What it was at the previous visit, when that differs. */
  was?: string;
}

/** The condition and every answer in words, each with what changed since the previous visit. */
export function assessmentLines(assessment: Assessment, previous?: Assessment): Line[] {
  const line = (label: string, read: (visit: Assessment) => string): Line => {
    const value = read(assessment);
    const was = previous && read(previous);
    return was === undefined || was === value ? { label, value } : { label, value, was };
  };
  return [
    line('Condition', ({ condition }) => conditionText(condition)),
    ...templateOf(assessment.template).questions.map((question) =>
      line(question.label, ({ answers }) => answerText(question, answers)),
    ),
  ];
}
