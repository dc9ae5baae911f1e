import { UserError } from '../errors';
import { LACKING_COLONS, lackColons } from './cells';
import { EVENTS, type EventName } from './events';
import { cellsUnder, headingOf, type Roster } from './roster-columns';

// A bare 1630 is 1,630 seconds, or 16:30 typed in haste. Only the rest of the roster can tell which.

const IN_SECONDS = /(^|[\s_([])(s|secs?|seconds)\W*$/i;
const IN_CLOCK_TIME = /\b(mm?|min):(ss|sec)/i;
/** Without its colon, any run reads as over 20 minutes. Few soldiers take 22, and over 25 fails at every age. */
const RUN = { slow: 20 * 60, rare: 22 * 60, failing: 25 * 60 };

const isBare = (cell: string) => /^\d{3,4}$/.test(cell);
const couldBeClock = (cell: string) => /^\d{1,2}[0-5]\d$/.test(cell);
/** One slip of the finger must not clear a whole roster. */
const nearlyAll = (cells: string[], test: (cell: string) => boolean) => cells.filter(test).length >= cells.length * 0.9;

function allLackColons(times: string[], runs: string[]): boolean {
  // Round figures avoid 60 to 99 by chance more often than timed ones do.
  if (lackColons(times) && times.some((time) => /[1-46-9]$/.test(time))) return true;
  if (!nearlyAll(runs, (run) => Number(run) >= RUN.slow) || !nearlyAll(times, couldBeClock)) return false;
  const over = (seconds: number) => runs.some((run) => Number(run) > seconds);
  const different = new Set(times).size / (times.every((time) => time.endsWith('0')) ? 2 : 1);
  return (over(RUN.failing) && different >= 3) || (over(RUN.rare) && different >= 9);
}

/** Among runs in m:ss, a bare one that would be very slow in seconds and ordinary with a colon. */
function checkStrayRun(roster: Roster): void {
  const runs = cellsUnder(roster, 'run2mi');
  const clocked = runs.filter((run) => run.includes(':')).length;
  const bare = runs.filter(isBare).length;
  if (clocked <= bare) return;
  const slowest = clocked >= bare * 5 ? RUN.rare : RUN.failing;
  const at = runs.findIndex((run) => couldBeClock(run) && Number(run) > slowest && Number(run) < 2500);
  if (at < 0) return;
  throw new UserError(
    `Row ${roster.rows[at]?.number}: the run “${runs[at]}” may lack its colon. Write m:ss, or ${runs[at]}s for seconds.`,
  );
}

export function checkColons(roster: Roster, events: readonly EventName[]): void {
  const timed = events.filter((event) => EVENTS[event].unit === 's' && !IN_SECONDS.test(headingOf(roster, event)));
  const bareUnder = (event: EventName) => (timed.includes(event) ? cellsUnder(roster, event).filter(isBare) : []);
  const meantAsClock = (event: EventName) =>
    bareUnder(event).some(
      (cell) => couldBeClock(cell) && (cell.startsWith('0') || IN_CLOCK_TIME.test(headingOf(roster, event))),
    );
  if (timed.some(meantAsClock) || allLackColons(timed.flatMap(bareUnder), bareUnder('run2mi')))
    throw new UserError(`${LACKING_COLONS} If they are seconds, add (s) to their headings.`);
  if (timed.includes('run2mi')) checkStrayRun(roster);
}
