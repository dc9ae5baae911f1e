import * as v from 'valibot';
import { formatDate } from '../dates';
import { declareRecord } from '../records/declare';
import { id, instant, line, listOf, maybe, oneOf, position, prose, refsTo, required } from '../records/fields';
import { fold, joinPresent } from '../text';
import { SITE_TYPES } from './templates';

export const CONDITIONS = { green: 'Working', amber: 'Degraded', red: 'Failing', black: 'Out of service' } as const;
export type Condition = keyof typeof CONDITIONS;

export const PHOTO_LIMIT = 30;

const site = declareRecord({
  noun: 'Site',
  shareable: true,
  schema: v.object({
    name: required('Enter a name'),
    type: v.optional(oneOf(SITE_TYPES), 'general'),
    place: line(),
    position: maybe(position),
    contactIds: listOf(id),
    notes: prose(),
  }),
  title: (s) => s.name,
  summary: (s) => joinPresent([SITE_TYPES[s.type], s.place]),
  text: (s) => [SITE_TYPES[s.type], s.place, s.notes],
  links: (s) => refsTo('contact', ...s.contactIds),
  position: (s) => s.position,
  sortKey: (s) => fold(s.name),
});

const figure = v.pipe(v.number(), v.minValue(0, 'Use 0 or more'), v.maxValue(1e9, 'That is too large'));

export const photo = v.object({ id, width: v.number(), height: v.number(), caption: line() });
export type SitePhoto = v.InferOutput<typeof photo>;

const assessment = declareRecord({
  noun: 'Assessment',
  shareable: true,
  schema: v.object({
    siteId: id,
    template: oneOf(SITE_TYPES),
    visitedAt: instant,
    condition: maybe(oneOf(CONDITIONS)),
    /** By question. One that is absent, null or empty is unknown, which is not the same as zero. */
    answers: v.optional(
      v.record(id, v.nullable(v.union([figure, line(5000)], 'Enter a number, or leave it unknown'))),
      () => ({}),
    ),
    photos: listOf(photo, PHOTO_LIMIT),
    contactIds: listOf(id),
    engagementId: maybe(id),
    notes: prose(),
  }),
  title: (a) => `${SITE_TYPES[a.template]} assessment`,
  summary: (a) => joinPresent([formatDate(a.visitedAt), a.condition && CONDITIONS[a.condition]]),
  text: (a) => [
    a.notes,
    ...a.photos.map(({ caption }) => caption),
    ...Object.values(a.answers).filter((answer) => typeof answer === 'string'),
  ],
  links: (a) => [
    ...refsTo('site', a.siteId),
    ...refsTo('contact', ...a.contactIds),
    ...refsTo('engagement', a.engagementId),
  ],
  placedBy: (a) => refsTo('site', a.siteId),
  files: (a) => a.photos.map((each) => each.id),
  sortKey: (a) => a.visitedAt,
  descending: true,
});

export const siteTypes = { site, assessment };
