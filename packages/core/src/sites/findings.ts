import { plainDate } from '../dates';
import type { Input, Stored } from '../records/catalog';
import { refsTo } from '../records/fields';
import type { Ascope, Pmesii } from '../records/finding';
import type { Store } from '../store/store';
import type { Transaction } from '../store/transaction';
import { answerText, UNKNOWN, waterSupply } from './reading';
import { CONDITIONS } from './records';
import { templateOf } from './templates';

type Assessment = Stored<'assessment'>;

/** The findings that an assessment suggests, one for each cell, less the cells that it has already filled. */
export function suggestedFindings(store: Store, assessment: Assessment): Input<'finding'>[] {
  const site = store.get('site', assessment.siteId);
  if (!site) return [];
  const { answers, condition, id } = assessment;
  const template = templateOf(assessment.template);
  const byCell = new Map<string, string[]>();
  const say = (cell: [Pmesii, Ascope], sentence: string) =>
    byCell.set(cell.join(), [...(byCell.get(cell.join()) ?? []), sentence.replace(/\.?$/, '.')]);

  if (condition) say(template.cell, `Assessed as ${CONDITIONS[condition].toLowerCase()}`);
  const water = waterSupply(answers);
  if (water) say(template.cell, `Supplies ${water.text}`);
  for (const question of template.questions) {
    const answer = answerText(question, answers);
    if (question.cell && answer !== UNKNOWN)
      say(question.cell, `${question.label}: ${question.options ? answer.toLowerCase() : answer}`);
  }

  for (const { pmesii, ascope } of store.linkedTo('finding', id)) byCell.delete([pmesii, ascope].join());
  return [...byCell].map(([cell, sentences]) => {
    const [pmesii, ascope] = cell.split(',') as [Pmesii, Ascope];
    const text = `${site.name}. ${sentences.join(' ')}`;
    return {
      text,
      pmesii,
      ascope,
      asOf: plainDate(assessment.visitedAt),
      place: site.name,
      position: site.position,
      sources: refsTo('assessment', id),
    };
  });
}

/** They carry the site's name and position, so they are shared only when the site is too. */
export function addFindings(tx: Transaction, assessment: Assessment, findings: readonly Input<'finding'>[]): void {
  const site = tx.get('site', assessment.siteId);
  const options = { shared: assessment.shared && site?.shared, sample: assessment.sample };
  for (const finding of findings) tx.create('finding', finding, options);
}
