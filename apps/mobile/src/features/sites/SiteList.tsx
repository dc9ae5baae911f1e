import type { Stored } from '@ca/core/records/catalog';
import { conditionOf } from '@ca/core/sites/reading';
import { SITE_TYPES, type SiteType } from '@ca/core/sites/templates';
import Building2 from 'lucide-react-native/icons/building-2';
import FileInput from 'lucide-react-native/icons/file-input';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { useGo } from '../../navigation/go';
import { useList, useSelect } from '../../state/store';
import { Button } from '../../ui/Button';
import { FilterChip } from '../../ui/ChoiceField';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { Text } from '../../ui/Text';
import { SearchField } from '../../ui/TextField';
import { RecordRow, SyncBadge, useMatches } from '../records';
import { ConditionBadge } from './AssessmentRow';

export function SiteList() {
  const go = useGo();
  const all = useList('site');
  const [query, setQuery] = useState('');
  const [type, setType] = useState<SiteType | null>(null);
  const ofType = useMemo(() => (type ? all.filter((site) => site.type === type) : all), [all, type]);
  const add = { label: 'New', name: 'New site', icon: Plus, onPress: () => go.to('editSite') };
  const filter = <FilterChip<SiteType> label="Type" options={SITE_TYPES} value={type} onChange={setType} />;
  const importButton = (
    <Button
      kind="quiet"
      icon={FileInput}
      label="Import sites"
      onPress={() => go.to('importFile', { target: 'site' })}
    />
  );
  return (
    <List
      items={useMatches(ofType, query)}
      action={add}
      footer={all.length > 0 ? importButton : undefined}
      header={
        all.length > 0 ? (
          <SearchField label="Search sites" value={query} onChange={setQuery} trailing={filter} />
        ) : undefined
      }
      render={(site) => <SiteRow site={site} />}
      empty={
        all.length > 0 ? (
          <Text ink="muted">No site matches.</Text>
        ) : (
          <EmptyState
            icon={Building2}
            title="No sites yet"
            text="Villages, clinics, water points and the other places that you assess."
            action={add}
          >
            {importButton}
          </EmptyState>
        )
      }
    />
  );
}

function SiteRow({ site }: { site: Stored<'site'> }) {
  const condition = useSelect((store) => conditionOf(store, site.id));
  const footer = (
    <>
      <ConditionBadge condition={condition} />
      <SyncBadge record={site} />
    </>
  );
  return <RecordRow record={site} footer={footer} />;
}
