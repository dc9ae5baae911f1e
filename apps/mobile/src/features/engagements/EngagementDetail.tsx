import { ENGAGEMENT_NAMES } from '@ca/core/records/engagement';
import { refsTo } from '@ca/core/records/fields';
import FileOutput from 'lucide-react-native/icons/file-output';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { useGo } from '../../navigation/go';
import { useRecord } from '../../state/store';
import { Button } from '../../ui/Button';
import { Prose } from '../../ui/Card';
import { Inline, Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { FindingsSection } from '../frameworks';
import { PromisesSection } from '../promises';
import { Detail, LinkedSection, LinksSection } from '../records';
import { AssessmentsSection } from '../sites';
import { ReviewSection } from '../sync';
import { Badges } from './Badges';
import { WhenAndWhere } from './WhenAndWhere';

export function EngagementDetail({ id }: { id: string }) {
  const go = useGo();
  const status = useRecord('engagement', id)?.status;
  const brief = status === 'planned' && (
    <Button kind="primary" icon={FileText} label="Meeting brief" onPress={() => go.to('brief', { id })} />
  );
  return (
    <Detail kind="engagement" id={id} onEdit={() => go.to('editEngagement', { id })} footer={brief}>
      {(engagement) => (
        <>
          <Stack gap="s">
            <Text role="heading" aria-level={2} variant="heading">
              {ENGAGEMENT_NAMES[engagement.type]}
            </Text>
            <Inline wrap>
              <Badges engagement={engagement} />
            </Inline>
          </Stack>
          <WhenAndWhere engagement={engagement} />
          <LinksSection title="Contacts" links={refsTo('contact', ...engagement.contactIds)} />
          <Prose title="Objectives" text={engagement.objectives} />
          <Prose title="Talking points" text={engagement.talkingPoints} />
          <Prose title="Do not promise" text={engagement.doNotPromise} />
          <Prose title="Discussion notes" text={engagement.notes} />
          <Prose title="Outcome" text={engagement.outcome} />
          <FindingsSection kind="engagement" id={id} />
          <PromisesSection engagementId={id} />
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
          <AssessmentsSection to={id} />
          <LinksSection title="Supports" links={refsTo('objective', ...engagement.objectiveIds)} />
          <Button
            icon={FileOutput}
            label="Write report"
            onPress={() => go.to('newReport', { type: 'engagement', about: id })}
          />
          <ReviewSection engagement={engagement} />
        </>
      )}
    </Detail>
  );
}
