import { supportFor } from '@ca/core/mission/picture';
import type { Store } from '@ca/core/store/store';
import { useCallback } from 'react';
import { useQuery } from '../../state/store';

export const useSupport = (objectiveId: string) =>
  useQuery(
    ['engagement', 'finding', 'task'],
    useCallback((store: Store) => supportFor(store, objectiveId), [objectiveId]),
  );
