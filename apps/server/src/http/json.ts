import { Refusal } from '@ca/core/accounts/refusals';
import { checkJson } from '@ca/core/interchange/json';
import type { FastifyInstance } from 'fastify';

/** Twice what the largest part of a record can hold. */
const MOST_VALUES = 2_000_000;

/** A few kilobytes of gzip can hold enough brackets to stall the parser for seconds, or overflow a later stack. */
export function checkBody(text: string): void {
  try {
    checkJson(text, MOST_VALUES);
  } catch {
    throw new Refusal('too-large');
  }
}

export function addBodyParsers(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/octet-stream', { parseAs: 'buffer' }, async (_: unknown, body: Buffer) => body);
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body: string, done) => {
    try {
      checkBody(body);
    } catch (refusal) {
      return done(refusal as Refusal);
    }
    parseJson(request, body, done);
  });
}
