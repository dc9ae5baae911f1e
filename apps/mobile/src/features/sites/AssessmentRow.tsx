import { formatDate } from '@ca/core/dates';
import type { Stored } from '@ca/core/records/catalog';
import { refsTo } from '@ca/core/records/fields';
import { waterSupply } from '@ca/core/sites/reading';
import { CONDITIONS, type Condition } from '@ca/core/sites/records';
import { count, joinPresent } from '@ca/core/text';
import type { ReactNode } from 'react';
import { useLinkedTo } from '../../state/store';
import { Badge } from '../../ui/Badge';
import { RecordRow, RecordsSection, useLinkTitles } from '../records';

const TONES = { green: 'accent', amber: 'warning', red: 'danger', black: 'danger' } as const;

export function ConditionBadge({ condition }: { condition: Condition | null }) {
  return condition ? (
    <Badge tone={TONES[condition]} label={CONDITIONS[condition]} />
  ) : (
    <Badge label="Condition unknown" />
  );
}

export function AssessmentRow({ assessment }: { assessment: Stored<'assessment'> }) {
  const { siteId, visitedAt, answers, photos, condition } = assessment;
  return (
    <RecordRow
      record={assessment}
      title={useLinkTitles(refsTo('site', siteId))}
      detail={joinPresent([
        formatDate(visitedAt),
        waterSupply(answers)?.text,
        photos.length > 0 && count(photos.length, 'photo'),
      ])}
      footer={<ConditionBadge condition={condition} />}
      unclipped
    />
  );
}

/** The assessments linked to a site, contact or engagement. */
export function AssessmentsSection({ to, ...section }: { to: string; whenEmpty?: string; action?: ReactNode }) {
  return (
    <RecordsSection
      title="Assessments"
      records={useLinkedTo('assessment', to)}
      row={(assessment) => <AssessmentRow assessment={assessment} />}
      {...section}
    />
  );
}
