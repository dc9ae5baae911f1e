import type { Stored } from '../records/catalog';
import type { Store } from '../store/store';

/** The one most recently edited. The sample's counts only while there is no real one. */
export function currentMission(store: Store): Stored<'mission'> | undefined {
  const missions = store.list('mission');
  return missions.find((mission) => !mission.sample) ?? missions[0];
}

/** What has been done, learned and is still open for one of the supported unit's objectives. */
export function supportFor(store: Store, objectiveId: string): Record<'done' | 'learned' | 'open', readonly Stored[]> {
  const engagements = store.linkedTo('engagement', objectiveId);
  const tasks = store.linkedTo('task', objectiveId);
  const work = [...engagements, ...tasks];
  const finished = ({ status }: (typeof work)[number]) =>
    status === 'conducted' || status === 'closed' || status === 'done';
  return {
    // A meeting that needs follow-up has been held, and is still open.
    done: work.filter((item) => finished(item) || item.status === 'follow-up'),
    learned: store.linkedTo('finding', objectiveId),
    open: work.filter((item) => !finished(item)),
  };
}

export const isUnsupported = (store: Store, objectiveId: string) =>
  (['engagement', 'finding', 'task'] as const).every((kind) => store.linkedTo(kind, objectiveId).length === 0);
