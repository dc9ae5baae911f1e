import { Refusal, type RefusalCode } from '@ca/core/accounts/refusals';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

const BY_STATUS: Record<number, RefusalCode> = {
  403: 'forbidden',
  404: 'not-found',
  413: 'too-large',
  415: 'unsupported-type',
  416: 'bad-range',
};

function asRefusal(error: Error): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode = 500 } = error as FastifyError;
  return new Refusal(statusCode >= 500 ? 'internal' : (BY_STATUS[statusCode] ?? 'malformed'));
}

/** Answers any failure with an entry of the catalogue. */
export function answerError(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, status, retryAfter } = asRefusal(error);
  if (code === 'internal') request.log.error({ err: error }, 'request failed');
  if (retryAfter) reply.header('retry-after', retryAfter);
  reply.code(status).type('application/json').send({ code, message });
}
