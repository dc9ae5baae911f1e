import { paragraphsOf } from '@ca/core/documents/annex/paragraphs';
import { expect, test } from 'vitest';
import { describeValue, fieldLabel, paragraphName } from './describe';

const store = { find: () => undefined };

test.each([
  ['position', [44.3661, 33.3152], /^Position: 38S MB \d{5} \d{5}$/],
  ['coords', Array(14).fill([44, 33]), /^Points: (38S M[AB] \d{5} \d{5}\n){12}and 2 more points$/],
  ['photos', [{ id: 'photo-1', width: 4, height: 3, caption: 'Pump' }], /^Photos: Pump$/],
  ['level', 'med', /^Priority: Medium$/],
  ['status', 'todo', /^Status: To do$/],
  ['rating', 4, /^Relationship: 4 Cooperative$/],
  ['notes', 'todo', /^Notes: todo$/],
  ['status', 'constructor', /^Status: constructor$/],
  ['dueOn', '2027-01-06', /^Due: 6 Jan 2027$/],
  ['contactIds', ['gone'], /^Contacts: Not on this device$/],
])('a conflict shows %s in the user’s words', (field, value, words) => {
  expect(`${fieldLabel(field)}: ${describeValue(store, String, field, value)}`).toMatch(words);
});

test('a conflict in a document names its paragraph', () => {
  const nameIn = (doc, part) => paragraphName({ get: () => doc }, { kind: 'document', id: 'k', part });
  const annex = { annex: { format: 'fm' }, sections: {} };
  const { key } = paragraphsOf(annex).find(({ name }) => name === '1f(2) Structures');
  expect(nameIn(annex, `sections.${key}`)).toBe('1f(2) Structures');
  expect(nameIn({ sections: { a: { heading: 'Summary' } } }, 'sections.a')).toBe('Summary');
  expect(nameIn(annex, 'main')).toBeUndefined();
});
