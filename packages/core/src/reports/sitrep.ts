import { DAY } from '../clock';
import { dateTimeGroup, formatDate, plainDate, toDate } from '../dates';
import { findingText } from '../documents/annex/wording';
import { groupOf } from '../promises/ledger';
import { wasHeld } from '../records/engagement';
import { isRequest } from '../records/promise';
import { isOverdue } from '../tasks/tree';
import { joinPresent } from '../text';
import { each, listing, meetingLine, promiseLine, type Report, type Scope, taskLine, visitLine } from './writing';

const DAYS_AHEAD = 3;

/** Both days are included, by this device's calendar. */
export interface Period {
  from: string;
  to: string;
}

export function sitrep({ store, all }: Scope, { from, to }: Period): Report {
  const now = store.clock.now();
  const within = (moment: string | null) => moment !== null && plainDate(moment) >= from && plainDate(moment) <= to;
  // From noon, so that a change to or from summer time cannot shift the day.
  const horizon = plainDate(toDate(to).getTime() + (DAYS_AHEAD + 0.5) * DAY);
  const [mission] = all('mission');
  const meetings = all('engagement').reverse();
  const visits = all('assessment').filter(({ visitedAt }) => within(visitedAt));
  const tasks = all('task');
  const pledges = all('promise');
  const days = from === to ? formatDate(to) : `${formatDate(from)} to ${formatDate(to)}`;
  const promised = (promise: (typeof pledges)[number]) => promiseLine(store, promise);
  const isLatest = (visit: (typeof visits)[number]) =>
    visit ===
    store.linkedTo('assessment', visit.siteId).find(({ condition, visitedAt }) => condition && within(visitedAt));
  const moved = pledges.filter(({ madeOn, settledOn }) => within(madeOn) || within(settledOn));
  const heading = [
    mission?.team && `From: ${mission.team}`,
    mission && `To: ${mission.supportedUnit}`,
    `Period: ${days}`,
    `Prepared: ${dateTimeGroup(now, mission?.zone)}`,
  ];

  return {
    title: `SITREP, ${days}`,
    sections: [
      { body: joinPresent(heading, '\n'), sources: mission && [mission] },
      listing('1. Done', [
        ...each(
          meetings.filter((meeting) => within(meeting.startAt) && wasHeld(meeting, now)),
          (meeting) => meetingLine(store, meeting),
        ),
        ...each(visits, (visit) => visitLine(store, visit)),
        ...each(
          tasks.filter((task) => task.status === 'done' && within(task.doneOn)),
          taskLine,
        ),
      ]),
      listing(`2. Planned, to ${formatDate(horizon)}`, [
        ...each(
          meetings.filter(
            (meeting) =>
              !wasHeld(meeting, now) && plainDate(meeting.startAt) >= to && plainDate(meeting.startAt) <= horizon,
          ),
          (meeting) => meetingLine(store, meeting, false),
        ),
        ...each(
          tasks.filter(({ status, dueOn }) => status !== 'done' && dueOn !== null && dueOn >= to && dueOn <= horizon),
          taskLine,
        ),
      ]),
      listing(
        '3. Findings',
        each(
          all('finding').filter(({ asOf }) => within(asOf)),
          findingText,
        ),
      ),
      listing(
        '4. Promises made or settled',
        each(
          moved.filter((promise) => !isRequest(promise)),
          promised,
        ),
      ),
      listing('5. Requests, not promised', each(moved.filter(isRequest), promised)),
      listing('6. Issues', [
        ...each(
          pledges.filter((promise) => groupOf(promise, to) === 'overdue'),
          (promise) => `Overdue promise: ${promised(promise)}`,
        ),
        ...each(
          tasks.filter((task) => task.status === 'blocked' || isOverdue(task, to)),
          (task) => `${task.status === 'blocked' ? 'Blocked' : 'Overdue'} task: ${taskLine(task)}`,
        ),
        ...each(
          visits.filter((visit) => (visit.condition === 'red' || visit.condition === 'black') && isLatest(visit)),
          (visit) => visitLine(store, visit),
        ),
      ]),
    ],
  };
}
