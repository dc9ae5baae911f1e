import { type EngagementFilter, filterEngagements, placeInTime } from '@ca/core/engagements/list';
import { type Stored, titleOf } from '@ca/core/records/catalog';
import { ENGAGEMENT_STATUSES, ENGAGEMENT_TYPES } from '@ca/core/records/engagement';
import { refsTo } from '@ca/core/records/fields';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Handshake from 'lucide-react-native/icons/handshake';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useMemo, useState } from 'react';
import { useGo } from '../../navigation/go';
import { useList, useRecord, useStore } from '../../state/store';
import { Avatar } from '../../ui/Avatar';
import { Chip, Chips } from '../../ui/Chip';
import { FilterChip } from '../../ui/ChoiceField';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { LinkChip, RecordPicker, RecordRow, useLinkTitles } from '../records';
import { LoadSampleButton } from '../sample';
import { Badges } from './Badges';

export function EngagementList() {
  const go = useGo();
  const now = useStore().clock.now();
  const all = useList('engagement');
  const [filter, setFilter] = useState<EngagementFilter>({});
  const shown = useMemo(() => filterEngagements(all, filter), [all, filter]);
  const add = { label: 'New', name: 'New engagement', icon: Plus, onPress: () => go.to('editEngagement') };
  return (
    <List
      items={shown}
      action={add}
      header={all.length > 0 ? <Filters filter={filter} setFilter={setFilter} /> : undefined}
      headingOf={(engagement) => placeInTime(engagement, now).period}
      render={rowOf}
      empty={
        all.length > 0 ? (
          <EmptyState
            icon={Handshake}
            title="Nothing matches"
            text="No engagement fits these filters."
            action={{ label: 'Clear filters', onPress: () => setFilter({}) }}
          />
        ) : (
          <EmptyState
            icon={Handshake}
            title="No engagements yet"
            text="Log each meeting with a leader or community: who, what was said, and what comes next."
            action={add}
          >
            <LoadSampleButton />
          </EmptyState>
        )
      }
    />
  );
}

const rowOf = (engagement: Stored<'engagement'>) => <EngagementRow engagement={engagement} />;

function EngagementRow({ engagement }: { engagement: Stored<'engagement'> }) {
  const { when } = placeInTime(engagement, useStore().clock.now());
  const names = useLinkTitles(refsTo('contact', ...engagement.contactIds));
  const first = useRecord('contact', engagement.contactIds[0]);
  const subject = titleOf(engagement);
  return (
    <RecordRow
      record={engagement}
      leading={<Avatar of={first && !first.deleted ? first.name : Handshake} />}
      title={names || subject}
      detail={names ? subject : engagement.place}
      aside={when}
      footer={<Badges engagement={engagement} />}
    />
  );
}

interface FiltersProps {
  filter: EngagementFilter;
  setFilter(filter: EngagementFilter): void;
}

const Filters = memo(function Filters({ filter, setFilter }: FiltersProps) {
  const onChange = (change: EngagementFilter) => setFilter({ ...filter, ...change });
  const [picking, setPicking] = useState(false);
  return (
    <Chips>
      <FilterChip label="Type" options={ENGAGEMENT_TYPES} value={filter.type} onChange={(type) => onChange({ type })} />
      <FilterChip
        label="Status"
        options={ENGAGEMENT_STATUSES}
        value={filter.status}
        onChange={(status) => onChange({ status })}
      />
      {filter.contactId ? (
        <LinkChip kind="contact" id={filter.contactId} onRemove={() => onChange({ contactId: null })} />
      ) : (
        <Chip label="Contact" name="Contact filter" trailingIcon={ChevronDown} onPress={() => setPicking(true)} />
      )}
      {picking && <ContactPicker onPick={({ id }) => onChange({ contactId: id })} onClose={() => setPicking(false)} />}
    </Chips>
  );
});

function ContactPicker(props: { onPick(contact: Stored): void; onClose(): void }) {
  return <RecordPicker title="Contact" records={useList('contact')} {...props} />;
}
