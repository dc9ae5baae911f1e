import { formatDate, formatDateTime } from '@ca/core/dates';
import type { Stored } from '@ca/core/records/catalog';
import { refsTo } from '@ca/core/records/fields';
import { cellName } from '@ca/core/records/finding';
import { addFindings, suggestedFindings } from '@ca/core/sites/findings';
import { assessmentLines, type Line, previousVisit, UNKNOWN, waterSupply } from '@ca/core/sites/reading';
import type { Store } from '@ca/core/store/store';
import FileOutput from 'lucide-react-native/icons/file-output';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback } from 'react';
import { useGo } from '../../navigation/go';
import { useCommit } from '../../state/action';
import { useQuery, useSelect } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { Button, IconButton } from '../../ui/Button';
import { Prose, Rows, Section } from '../../ui/Card';
import { Inline } from '../../ui/Layout';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { FindingsSection } from '../frameworks';
import { PositionFact } from '../map';
import { Detail, LinkRow, LinksSection, SyncBadge } from '../records';
import { ConditionBadge } from './AssessmentRow';
import { Photo } from './Photos';

type Assessment = Stored<'assessment'>;

export function AssessmentDetail({ id }: { id: string }) {
  const go = useGo();
  return (
    <Detail kind="assessment" id={id} onEdit={() => go.to('editAssessment', { id })}>
      {(assessment) => (
        <>
          <Rows>
            <LinkRow link={{ kind: 'site', id: assessment.siteId }} />
          </Rows>
          <Inline wrap>
            <Text ink="muted">{formatDateTime(assessment.visitedAt)}</Text>
            <ConditionBadge condition={assessment.condition} />
            <SyncBadge record={assessment} />
          </Inline>
          <PositionFact record={assessment} />
          <Answers assessment={assessment} />
          {assessment.photos.map((photo) => (
            <Photo key={photo.id} photo={photo} of={assessment} />
          ))}
          <Prose title="Notes" text={assessment.notes} />
          <Suggestions assessment={assessment} />
          <FindingsSection kind="assessment" id={id} />
          <LinksSection
            title="Met there"
            links={[...refsTo('contact', ...assessment.contactIds), ...refsTo('engagement', assessment.engagementId)]}
          />
          <Button
            icon={FileOutput}
            label="Write report"
            onPress={() => go.to('newReport', { type: 'assessment', about: id })}
          />
        </>
      )}
    </Detail>
  );
}

function Answers({ assessment }: { assessment: Assessment }) {
  const previous = useSelect((store) => previousVisit(store, assessment));
  const lines = assessmentLines(assessment, previous);
  // Not having found something out this time is no change in the site.
  const changed = lines.filter(({ was, value }) => was && was !== UNKNOWN && value !== UNKNOWN);
  const unknown = lines.filter(({ value }) => value === UNKNOWN).map(({ label }) => label);
  const water = waterSupply(assessment.answers);
  return (
    <>
      <Banner tone={water?.meetsSphere ? 'accent' : 'warning'} text={water?.text} />
      {previous && (
        <Section title={`Changed since ${formatDate(previous.visitedAt)}`}>
          <Rows>
            {changed.map(({ label, value, was }) => (
              <Row key={label} title={`${was} → ${value}`} detail={label} unclipped />
            ))}
          </Rows>
          {changed.length === 0 && <Text ink="muted">Nothing that was checked both times.</Text>}
        </Section>
      )}
      <Section title="Answers">
        <Rows>
          {lines
            .filter(({ value }) => value !== UNKNOWN)
            .map((line) => (
              <Answer key={line.label} {...line} />
            ))}
          {unknown.length > 0 && <Row title="Still unknown" detail={unknown.join(' · ')} unclipped />}
        </Rows>
      </Section>
    </>
  );
}

function Answer({ label, value }: Line) {
  const answer = (
    <Text variant="strong" selectable style={{ maxWidth: '55%', textAlign: 'right' }}>
      {value}
    </Text>
  );
  return <Row title={label} trailing={answer} unclipped />;
}

function Suggestions({ assessment }: { assessment: Assessment }) {
  const commit = useCommit();
  const suggested = useQuery(
    ['finding', 'site'],
    useCallback((store: Store) => suggestedFindings(store, assessment), [assessment]),
  );
  if (suggested.length === 0 || assessment.deleted) return null;
  const add = (findings: typeof suggested) => commit((tx) => addFindings(tx, assessment, findings));
  return (
    <Section
      title="Suggested findings"
      action={
        <Button
          kind="quiet"
          icon={Plus}
          label="Add all"
          name="Add all suggested findings"
          onPress={() => add(suggested)}
        />
      }
    >
      <Rows>
        {suggested.map((finding) => {
          const cell = cellName({ pmesii: finding.pmesii ?? null, ascope: finding.ascope ?? null });
          return (
            <Row
              key={cell}
              title={finding.text}
              detail={cell}
              unclipped
              control={<IconButton label={`Add to ${cell}`} icon={Plus} ink="accent" onPress={() => add([finding])} />}
            />
          );
        })}
      </Rows>
    </Section>
  );
}
