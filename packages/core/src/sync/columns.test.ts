import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { UserError } from '../errors';
import { pack, packed, unpack } from './columns';

const name = fc.constantFrom('a', 'b', 'c/d', 'ج');
const counter = fc.integer({ min: 1 });
const vector = fc.dictionary(name, counter);
const version = fc
  .record({
    device: name,
    author: name,
    vv: vector,
    lost: vector,
    at: fc.integer(),
    body: fc.dictionary(name, fc.jsonValue({ maxDepth: 1 })),
  })
  .map((each) => ({ ...each, vv: { [each.device]: 1, ...each.vv } }));
const sent = fc.record(
  { part: name, version, patch: fc.constant(true), settled: fc.constant(true) },
  { requiredKeys: ['part', 'version'] },
);
const changes = fc.array(fc.record({ kind: name, id: name, versions: fc.array(sent, { maxLength: 3 }) }));

test('changes come back from their columns as they were', () => {
  fc.assert(
    fc.property(changes, (each) => void expect(unpack(pack(each))).toEqual(each)),
    { seed: 1 },
  );
});

test('spoilt columns give changes or a refusal', () => {
  const column = fc.constantFrom('records', 'versions', 'counters', 'times', 'vectors');
  const property = fc.property(
    changes,
    column,
    fc.array(fc.oneof(fc.nat(4), fc.integer())),
    (each, spoilt, numbers) => {
      try {
        expect(unpack({ ...pack(each), [spoilt]: numbers })).toHaveLength(each.length);
      } catch (error) {
        expect(error).toBeInstanceOf(UserError);
      }
    },
  );
  fc.assert(property, { seed: 1 });
});

test('any value in place of a column is refused by the schema, or gives changes or a refusal', () => {
  const column = fc.constantFrom(...Object.keys(packed.entries));
  const property = fc.property(changes, column, fc.jsonValue(), (each, spoilt, value) => {
    try {
      unpack(v.parse(packed, { ...pack(each), [spoilt]: value }));
    } catch (error) {
      expect(error).toSatisfy((thrown) => thrown instanceof UserError || v.isValiError(thrown));
    }
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
