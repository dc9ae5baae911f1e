import { SECOND } from '@ca/core/clock';
import { formatDistance } from '@ca/core/geo/measure';
import { joinPresent } from '@ca/core/text';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { useEffect, useState } from 'react';
import { currentFix, type Fix, locationDenied } from '../../platform/location';
import { useAction } from '../../state/action';

/** The device's position, taken only when the user asks for it. */
export function useFix() {
  const { run, busy, error, setError } = useAction();
  const [allowed, setAllowed] = useState(true);
  const [fix, setFix] = useState<Fix>();
  const [now, setNow] = useState(0);

  useEffect(() => {
    locationDenied().then(
      (denied) => setAllowed(!denied),
      () => setAllowed(false),
    );
  }, []);

  useEffect(() => {
    if (!fix) return;
    const timer = setInterval(() => setNow(Date.now()), 10 * SECOND);
    return () => clearInterval(timer);
  }, [fix]);

  const locate = (onFix: (fix: Fix) => void) =>
    run(async () => {
      const found = await currentFix();
      if (!found) {
        setAllowed(false);
        return setError('Location permission was refused. Type the position or pick it on the map.');
      }
      setFix(found);
      setNow(Date.now());
      onFix(found);
    });

  return {
    allowed,
    busy,
    error,
    clearError: () => setError(undefined),
    fix,
    locate,
    quality: fix && quality(fix, now),
  };
}

function quality({ accuracy, at }: Fix, now: number): string {
  const age = now - at < 10 * SECOND ? 'just now' : `${formatDistanceStrict(at, now)} ago`;
  return joinPresent([`Fix taken ${age}`, accuracy !== null && `within ${formatDistance(accuracy)}`], ', ');
}
