import fc from 'fast-check';
import { expect, test } from 'vitest';
import { UserError } from '../errors';
import { addressWithCode, parseAddress } from './address';

test.each([
  ['ca.example.mil', 'https://ca.example.mil', ''],
  [' HTTPS://CA.example.mil:443/engage/contacts ', 'https://ca.example.mil', ''],
  ['192.168.1.20:4857', 'https://192.168.1.20:4857', ''],
  ['http://localhost:4857', 'http://localhost:4857', ''],
  ['http://[::1]:4857', 'http://[::1]:4857', ''],
  [addressWithCode('http://127.0.0.1:4857', '0A1B2C3D'), 'http://127.0.0.1:4857', '0A1B2C3D'],
])('%s is read', (typed, server, code) => {
  expect(parseAddress(typed)).toEqual({ server, code });
});

test.each(['http://192.168.1.20', 'http://127.0.0.1.example.com', 'http://localhost@example.com'])(
  'plain HTTP to %s is refused',
  (typed) => expect(() => parseAddress(typed)).toThrow('https address'),
);

test('any text gives a safe address or a message', () => {
  const safeOrExplained = (typed) => {
    try {
      return /^(https:|http:\/\/(localhost|127\.|\[::1\]))/.test(parseAddress(typed).server);
    } catch (error) {
      return error instanceof UserError;
    }
  };
  fc.assert(fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.webUrl()), safeOrExplained), { seed: 1 });
});
