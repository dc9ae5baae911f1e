import { refsTo } from '@ca/core/records/fields';
import { conditionOf } from '@ca/core/sites/reading';
import { SITE_TYPES } from '@ca/core/sites/templates';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useGo } from '../../navigation/go';
import { useSelect } from '../../state/store';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Prose } from '../../ui/Card';
import { Inline, Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { PositionFact } from '../map';
import { Detail, LinksSection, SyncBadge } from '../records';
import { AssessmentsSection, ConditionBadge } from './AssessmentRow';

export function SiteDetail({ id }: { id: string }) {
  const go = useGo();
  const condition = useSelect((store) => conditionOf(store, id));
  const assess = (
    <Button
      kind="primary"
      icon={ClipboardCheck}
      label="Assess"
      onPress={() => go.to('editAssessment', { siteId: id })}
    />
  );
  return (
    <Detail kind="site" id={id} onEdit={() => go.to('editSite', { id })} footer={assess}>
      {(site) => (
        <>
          <Stack gap="s">
            <Text variant="heading" selectable>
              {site.name}
            </Text>
            <Inline wrap>
              <Badge label={SITE_TYPES[site.type]} />
              <ConditionBadge condition={condition} />
              <SyncBadge record={site} />
            </Inline>
            <PositionFact record={site} place={site.place} />
          </Stack>
          <AssessmentsSection to={id} whenEmpty="Not assessed yet." />
          <LinksSection title="Contacts" links={refsTo('contact', ...site.contactIds)} />
          <Prose title="Notes" text={site.notes} />
        </>
      )}
    </Detail>
  );
}
