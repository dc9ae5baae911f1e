import { type PropsWithChildren, useLayoutEffect, useMemo } from 'react';
import { type Subscribe, SubscribeContext, useSubscribe } from './store';

type Listener = () => void;

function holdable(upstream: Subscribe) {
  let held = false;
  const missed = new Set<Listener>();
  return {
    subscribe(listener: Listener) {
      const unsubscribe = upstream(() => (held ? missed.add(listener) : listener()));
      return () => {
        missed.delete(listener);
        unsubscribe();
      };
    },
    hold(hold: boolean) {
      held = hold;
      if (held) return;
      for (const listener of missed) listener();
      missed.clear();
    },
  };
}

/** While `asleep`, the children hear of no change, so a save redraws only what is in sight. They catch up on waking. */
export function Sleeper({ asleep, children }: PropsWithChildren<{ asleep: boolean }>) {
  const upstream = useSubscribe();
  const { subscribe, hold } = useMemo(() => holdable(upstream), [upstream]);
  useLayoutEffect(() => hold(asleep), [hold, asleep]);
  return <SubscribeContext value={subscribe}>{children}</SubscribeContext>;
}
