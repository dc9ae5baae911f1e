/** Long work that can be put down: it yields the fraction done and returns its result. */
export type Steps<Result> = Generator<number, Result>;

export interface Watch {
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
}

const SLICE_MILLISECONDS = 24;

export function runAtOnce<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

/** React Native's AbortSignal has no `throwIfAborted`. */
export function stopIfCancelled(signal?: AbortSignal): void {
  if (signal?.aborted) throw new Error('Cancelled');
}

/** Leaves the thread to the screen between slices, since a phone has no worker to hand the work to. */
export async function runInSlices<Result>(steps: Steps<Result>, { signal, onProgress }: Watch = {}): Promise<Result> {
  for (let started = performance.now(); ; ) {
    stopIfCancelled(signal);
    const step = steps.next();
    if (step.done) return step.value;
    if (performance.now() - started < SLICE_MILLISECONDS) continue;
    onProgress?.(step.value);
    await new Promise((resume) => setTimeout(resume));
    started = performance.now();
  }
}

/** Counts `steps` as the stretch from `from` to `to` of a larger piece of work. */
export function* stretch<Result>(steps: Steps<Result>, from: number, to: number): Steps<Result> {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    yield from + step.value * (to - from);
  }
}
