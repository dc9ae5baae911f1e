import { dateTimeGroup, formatDateTime } from '@ca/core/dates';
import { formatMgrs } from '@ca/core/geo/mgrs';
import { currentMission } from '@ca/core/mission/picture';
import { ENGAGEMENT_NAMES } from '@ca/core/records/engagement';
import { refsTo } from '@ca/core/records/fields';
import { joinPresent } from '@ca/core/text';
import Clock from 'lucide-react-native/icons/clock';
import Languages from 'lucide-react-native/icons/languages';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useGo } from '../../navigation/go';
import { useRecord, useSelect } from '../../state/store';
import { Button } from '../../ui/Button';
import { Prose } from '../../ui/Card';
import { Fact } from '../../ui/Fact';
import { Inline, Stack } from '../../ui/Layout';
import { Detail, LinkedSection, LinksSection } from '../records';
import { Badges } from './Badges';

export function EngagementDetail({ id }: { id: string }) {
  const go = useGo();
  const zone = useSelect((store) => currentMission(store)?.zone);
  const type = useRecord('engagement', id)?.type;
  return (
    <Detail
      kind="engagement"
      id={id}
      title={type && ENGAGEMENT_NAMES[type]}
      onEdit={() => go.to('editEngagement', { id })}
    >
      {(engagement) => (
        <>
          <Stack gap="s">
            <Inline wrap>
              <Badges engagement={engagement} />
            </Inline>
            <Fact
              icon={Clock}
              text={`${formatDateTime(engagement.startAt)} · ${dateTimeGroup(engagement.startAt, zone)}`}
            />
            <Fact
              icon={MapPin}
              text={joinPresent([engagement.place, engagement.position && formatMgrs(engagement.position)])}
            />
            <Fact icon={Languages} text={engagement.interpreter && `Interpreter: ${engagement.interpreter}`} />
          </Stack>
          <LinksSection title="Contacts" links={refsTo('contact', ...engagement.contactIds)} />
          <Prose title="Other attendees" text={engagement.attendees} />
          <Prose title="Objectives" text={engagement.objectives} />
          <Prose title="Talking points" text={engagement.talkingPoints} />
          <Prose title="Do not promise" text={engagement.doNotPromise} />
          <Prose title="Discussion notes" text={engagement.notes} />
          <Prose title="Outcome" text={engagement.outcome} />
          <LinkedSection
            title="Findings"
            kind="finding"
            to={id}
            whenEmpty="What you learned here feeds the crosswalk and Annex K."
            action={
              <Button
                kind="quiet"
                icon={Plus}
                label="Add finding"
                onPress={() => go.to('editFinding', { sourceKind: 'engagement', sourceId: id })}
              />
            }
          />
          <LinkedSection
            title="Follow-up tasks"
            kind="task"
            to={id}
            whenEmpty="Nothing to follow up yet."
            action={
              <Button
                kind="quiet"
                icon={Plus}
                label="Add task"
                onPress={() => go.to('editTask', { engagementId: id })}
              />
            }
          />
          <LinksSection title="Supports" links={refsTo('objective', ...engagement.objectiveIds)} />
        </>
      )}
    </Detail>
  );
}
