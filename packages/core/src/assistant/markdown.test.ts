import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseReply, plainText } from './markdown';

const SOURCES = [
  { kind: 'passage', id: 'p', title: 'FM 3-57, 2-54', text: '' },
  { kind: 'finding', id: 'f', title: 'Clinic', text: '' },
];

test('a reply becomes a document’s plain text, with its marks and its doctrine named', () => {
  const reply =
    '## Facts\n**Fuel** & water last 9 [unverified] days [2].\n\n1. Observe [1].\n2. Report\n\n|A|B|\n|-|-|\n|x|y|';
  expect(plainText(reply, SOURCES)).toBe(
    'Facts\n\nFuel & water last 9 [unverified] days.\n\n- Observe (FM 3-57, 2-54).\n- Report\n\nA | B\nx | y',
  );
});

test('links and images keep only their words, and HTML stays text', () => {
  const reply = 'See [this](https://example.test) ![map](https://example.test/a.png) <b>now</b>';
  expect(plainText(reply, [])).toBe('See this map <b>now</b>');
});

test.each(['[1]: Fuel', 'Fuel [1][2]', 'Fuel [1](above)', '**Fuel [1]**'])('%s cites a source', (reply) => {
  expect(parseReply(reply)[0].spans).toContainEqual({ text: '[1]', cites: 1 });
});

test('any text parses', () => {
  const piece = fc.oneof(
    fc.constantFrom('\n', '- ', '> ', '**', '[1]', '|', '`', '<', '(', '1. ', '    '),
    fc.string(),
  );
  const property = fc.property(fc.array(piece), (pieces) => typeof plainText(pieces.join(''), SOURCES) === 'string');
  fc.assert(property, { seed: 1, numRuns: 500 });
  expect(plainText(`${'>'.repeat(20_000)} deep`, [])).toBe('deep');
});
