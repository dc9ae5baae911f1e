import { dateTimeGroup, formatDate, formatDateTime } from '../dates';
import { findingText, personText, placeName, sentences } from '../documents/annex/wording';
import { currentMission } from '../mission/picture';
import { type Stored, titleOf } from '../records/catalog';
import { ENGAGEMENT_NAMES, ENGAGEMENT_STATUSES } from '../records/engagement';
import { isRequest } from '../records/promise';
import { assessmentLines, previousVisit, waterSupply } from '../sites/reading';
import { present } from '../store/actions';
import type { Store } from '../store/store';
import { joinPresent } from '../text';
import { each, listing, namesOf, promiseLine, type Report, tabled, taskLine, visitLine } from './writing';

const when = (store: Store, instant: string) =>
  `When: ${formatDateTime(instant)} local (${dateTimeGroup(instant, currentMission(store)?.zone)})`;

export function engagementReport(store: Store, meeting: Stored<'engagement'>): Report {
  const { id, place, position, interpreter, attendees } = meeting;
  const people = present(store, 'contact', meeting.contactIds);
  const pledges = store.linkedTo('promise', id);
  const asked = pledges.filter(isRequest);
  const where = placeName(place, position);
  const objectives = present(store, 'objective', meeting.objectiveIds);
  const supports = objectives.map((objective) => `Supports: ${titleOf(objective as Stored)}`);
  const facts = [
    ENGAGEMENT_NAMES[meeting.type],
    when(store, meeting.startAt),
    where && `Where: ${where}`,
    `Status: ${ENGAGEMENT_STATUSES[meeting.status]}`,
    interpreter && `Interpreter: ${interpreter}`,
    attendees && `Also attending: ${attendees}`,
  ];
  return {
    title: joinPresent(['Engagement report', namesOf(store, meeting.contactIds), formatDate(meeting.startAt)], ', '),
    sections: [
      { body: joinPresent(facts, '\n'), sources: [meeting] },
      // Where a person lives is not needed here, and a report travels.
      listing(
        '1. Met with',
        each(people, (person) => personText({ ...person, place: '', position: null })),
      ),
      { heading: '2. Objectives', body: joinPresent([meeting.objectives, ...supports], '\n'), sources: objectives },
      { heading: '3. Discussion', body: meeting.notes },
      { heading: '4. Outcome', body: meeting.outcome },
      listing('5. Findings', [
        ...each(store.linkedTo('finding', id), findingText),
        ...each(store.linkedTo('assessment', id), (visit) => visitLine(store, visit)),
      ]),
      listing(
        '6. Promises',
        each(
          pledges.filter((promise) => !isRequest(promise)),
          (promise) => promiseLine(store, promise),
        ),
      ),
      listing(
        '7. Requests, not promised',
        each(asked, (promise) => promiseLine(store, promise)),
      ),
      listing('8. Follow-up', each(store.linkedTo('task', id), taskLine)),
    ],
  };
}

export function assessmentReport(store: Store, visit: Stored<'assessment'>): Report {
  const site = store.get('site', visit.siteId);
  const previous = previousVisit(store, visit);
  const met = namesOf(store, visit.contactIds);
  const facts = [
    site && `Site: ${joinPresent([placeName(site.name, site.position), site.place], ', ')}`,
    when(store, visit.visitedAt),
    met && `Met there: ${met}`,
    sentences(waterSupply(visit.answers)?.text),
  ];
  const columns = ['Question', formatDate(visit.visitedAt), ...(previous ? [formatDate(previous.visitedAt)] : [])];
  const rows = assessmentLines(visit, previous).map(({ label, value, was }) =>
    [label, value, was ?? value].slice(0, columns.length),
  );
  return {
    title: joinPresent([titleOf(visit), site?.name, formatDate(visit.visitedAt)], ', '),
    sections: [
      {
        body: joinPresent(facts, '\n'),
        sources: [visit, ...(site ? [site] : []), ...present(store, 'contact', visit.contactIds)],
      },
      tabled('1. Answers', [columns, ...rows], previous && [previous]),
      { heading: '2. Notes', body: visit.notes },
      listing('3. Findings', each(store.linkedTo('finding', visit.id), findingText)),
    ],
  };
}
