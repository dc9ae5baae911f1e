import { zoneName } from '@ca/core/dates';
import type { Stored } from '@ca/core/records/catalog';
import { refsTo } from '@ca/core/records/fields';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useGo } from '../../navigation/go';
import { useLinkedTo, useList } from '../../state/store';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Prose, Rows, Section } from '../../ui/Card';
import { Fact } from '../../ui/Fact';
import { Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { Detail, LinksSection, RecordRow, RecordsSection, SyncBadge } from '../records';
import { useSupport } from './support';

export function MissionPicture({ id }: { id: string }) {
  const go = useGo();
  const objectives = useLinkedTo('objective', id);
  const others = useList('mission').filter((mission) => mission.id !== id);
  return (
    <Detail kind="mission" id={id} title="Mission picture" onEdit={() => go.to('editMission', { id })}>
      {(mission) => (
        <>
          <Stack gap="s">
            <Text variant="heading">{mission.supportedUnit}</Text>
            <Fact icon={Users} text={mission.team && `Supported by ${mission.team}`} />
            <Fact icon={Clock} text={`Time zone ${zoneName(mission.zone)}`} />
            <SyncBadge record={mission} />
          </Stack>
          <Section title="Objectives">
            <Rows>
              {objectives.map((objective) => (
                <ObjectiveRow key={objective.id} objective={objective} />
              ))}
            </Rows>
            {objectives.length === 0 && (
              <Text ink="muted">Add the supported unit’s objectives to see what supports each.</Text>
            )}
          </Section>
          <Prose title="Mission" text={mission.statement} />
          <Prose title="Commander’s intent" text={mission.intent} />
          <Prose title="Your team’s mission" text={mission.teamMission} />
          <LinksSection title="Area of operations" links={refsTo('overlay', mission.areaId)} />
          <RecordsSection title="Other missions" records={others} />
          <Button kind="quiet" icon={Plus} label="Start another mission" onPress={() => go.replace('editMission')} />
        </>
      )}
    </Detail>
  );
}

function ObjectiveRow({ objective }: { objective: Stored<'objective'> }) {
  const { done, learned, open } = useSupport(objective.id);
  const footer =
    done.length + learned.length + open.length === 0 ? (
      <Badge tone="warning" label="Nothing supports this" />
    ) : (
      <>
        <Badge tone="accent" label={`${done.length} done`} />
        <Badge label={`${learned.length} learned`} />
        <Badge tone="info" label={`${open.length} open`} />
      </>
    );
  return <RecordRow record={objective} icon={undefined} unclipped footer={footer} />;
}
