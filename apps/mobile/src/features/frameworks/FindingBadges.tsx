import { staleBefore } from '@ca/core/frameworks/coverage';
import type { Stored } from '@ca/core/records/catalog';
import { useStore } from '../../state/store';
import { Badge } from '../../ui/Badge';
import { SyncBadge } from '../records';

export function FindingBadges({ finding }: { finding: Stored<'finding'> }) {
  const { reliability, accuracy, asOf } = finding;
  const stale = asOf < staleBefore(useStore().clock.now());
  return (
    <>
      {(reliability || accuracy) && <Badge label={`${reliability ?? '–'} / ${accuracy ?? '–'}`} />}
      {stale && <Badge tone="warning" label="Stale" />}
      <SyncBadge record={finding} />
    </>
  );
}
