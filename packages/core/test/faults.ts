/**
 * Stands before each write. Once armed, it refuses the write numbered `at`, and for a `kill` every later one too,
 * as if the process had died there. With no `at` it only counts.
 */
export function newFault(kind = 'none', at = 0) {
  const fault = {
    kind,
    at,
    writes: 0,
    armed: false,
    ended: false,
    beforeWrite() {
      if (!fault.armed || fault.ended) return;
      fault.writes += 1;
      if (kind === 'kill' ? fault.writes >= at : fault.writes === at) throw new Error('injected fault');
    },
    /** Resolves to what `work` threw, if anything. */
    async during(work) {
      fault.armed = true;
      try {
        await work();
      } catch (failure) {
        return failure;
      } finally {
        fault.armed = false;
      }
    },
  };
  return fault;
}

/** Runs `trial` once undisturbed, then once for each of its writes and each kind of fault, with the first result. */
export async function atEachWrite(kinds, trial) {
  const counter = newFault();
  const undisturbed = await trial(counter, undefined);
  if (counter.writes === 0) throw new Error('The trial wrote nothing');
  for (const kind of kinds) {
    for (let at = 1; at <= counter.writes; at++) {
      await trial(newFault(kind, at), undisturbed).catch((error) => {
        error.message = `With a ${kind} at write ${at} of ${counter.writes}: ${error.message}`;
        throw error;
      });
    }
  }
}
