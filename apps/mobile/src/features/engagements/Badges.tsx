import type { Stored } from '@ca/core/records/catalog';
import { ENGAGEMENT_STATUSES, ENGAGEMENT_TYPES } from '@ca/core/records/engagement';
import { View } from 'react-native';
import { Badge } from '../../ui/Badge';
import { SyncBadge } from '../records';

const TONES = { planned: 'info', conducted: 'accent', 'follow-up': 'warning', closed: 'neutral' } as const;

export function Badges({ engagement }: { engagement: Stored<'engagement'> }) {
  return (
    <>
      <Badge label={ENGAGEMENT_TYPES[engagement.type]} />
      <Badge label={ENGAGEMENT_STATUSES[engagement.status]} tone={TONES[engagement.status]} />
      <View style={{ marginLeft: 'auto' }}>
        <SyncBadge record={engagement} />
      </View>
    </>
  );
}
