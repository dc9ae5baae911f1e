import fc from 'fast-check';
import { expect, test } from 'vitest';
import { selectSources, tokensIn } from './select';

const file = (name, pages) => ({ id: name, name, pages, photo: false });
const record = (title, text) => ({ kind: 'finding', id: title, title, text });
const FILLER = 'The market sells onions and cloth. '.repeat(19);

test('what fits is supplied whole', () => {
  const sources = [record('Clinic', `Notes: ${FILLER.repeat(3)}\nPlace: Kessa`)];
  expect(selectSources({ request: 'fuel', sources, files: [], room: 4000 })).toEqual({ sources, notes: [] });
});

test('a long file crowds out neither a short one nor the records', () => {
  const files = [file('long.pdf', Array(50).fill(`${FILLER}Pump.`)), file('short.pdf', ['The bridge is closed.'])];
  const { sources, notes } = selectSources({
    request: 'pump',
    sources: [record('Clinic', 'No fuel.')],
    files,
    room: 500,
  });
  expect([...new Set(sources.map(({ id }) => id))]).toEqual(['Clinic', 'long.pdf', 'short.pdf']);
  expect(notes).toEqual([expect.stringContaining('of 50. The rest was left out.')]);
});

test('of a long file, pages that have nothing to do with the request are not supplied', () => {
  const files = [file('survey.pdf', [...Array(30).fill(FILLER), `The pump is dry. ${FILLER.repeat(2)}`])];
  const { sources } = selectSources({ request: 'pump', sources: [], files, room: 2000 });
  expect(sources).toEqual([expect.objectContaining({ page: 31, text: files[0].pages[30].trim() })]);
});

test('records that do not fit are named', () => {
  const sources = [record('Market', FILLER), record('Pump', `${FILLER}The pump is dry.`)];
  const { notes } = selectSources({ request: 'pump', sources, files: [], room: 250 });
  expect(notes).toEqual(['Left out for lack of room, in whole or part: “Market”.']);
});

test('the selection never exceeds its room', () => {
  const pages = fc.array(fc.oneof(fc.lorem({ maxCount: 400 }), fc.string({ unit: 'grapheme', maxLength: 900 })));
  const property = fc.property(pages, fc.nat(2000), (texts, room) => {
    const { sources } = selectSources({ request: 'lorem', sources: [], files: [file('a.pdf', texts)], room });
    return sources.reduce((sum, { text }) => sum + tokensIn(text), 0) <= room;
  });
  fc.assert(property, { seed: 1 });
});
