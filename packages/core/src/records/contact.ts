import * as v from 'valibot';
import { fold, joinPresent } from '../text';
import { declareRecord } from './declare';
import { line, listOf, maybe, oneOf, position, prose, required } from './fields';
import { ORGANISATION_KINDS } from './organisation';

/** The relationship rating's words, from 1 to 5. */
export const RATINGS = ['Hostile', 'Wary', 'Neutral', 'Cooperative', 'Trusted'] as const;

export const contact = declareRecord({
  noun: 'Contact',
  shareable: true,
  schema: v.object({
    name: required('Enter a name'),
    otherNames: listOf(required('Enter a spelling')),
    role: line(),
    organisation: line(),
    organisationKind: maybe(oneOf(ORGANISATION_KINDS)),
    phones: listOf(required('Enter a number')),
    email: line(),
    languages: listOf(required('Enter a language')),
    place: line(),
    position: maybe(position),
    rating: maybe(v.picklist([1, 2, 3, 4, 5], 'Rate from 1 to 5')),
    notes: prose(),
  }),
  title: (c) => c.name,
  summary: (c) => joinPresent([c.role, c.organisation], ', '),
  text: (c) => [...c.otherNames, c.role, c.organisation, c.place, c.notes, c.email, ...c.phones, ...c.languages],
  position: (c) => c.position,
  sortKey: (c) => fold(c.name),
});
