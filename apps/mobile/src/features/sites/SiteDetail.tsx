import { formatMgrs } from '@ca/core/geo/mgrs';
import { refsTo } from '@ca/core/records/fields';
import { conditionOf } from '@ca/core/sites/reading';
import { SITE_TYPES } from '@ca/core/sites/templates';
import { joinPresent } from '@ca/core/text';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useGo } from '../../navigation/go';
import { useSelect } from '../../state/store';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Prose } from '../../ui/Card';
import { Fact } from '../../ui/Fact';
import { Inline, Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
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
            <Fact icon={MapPin} text={joinPresent([site.place, site.position && formatMgrs(site.position)])} />
          </Stack>
          <AssessmentsSection to={id} whenEmpty="Not assessed yet." />
          <LinksSection title="Contacts" links={refsTo('contact', ...site.contactIds)} />
          <Prose title="Notes" text={site.notes} />
        </>
      )}
    </Detail>
  );
}
