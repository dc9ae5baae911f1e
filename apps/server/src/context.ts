import type { Clock } from '@ca/core/clock';
import type { FastifyInstance } from 'fastify';
import type { AccessTokens } from './accounts/tokens';
import type { Bus } from './bus';
import type { Transact } from './db/group-commit';
import type { Db } from './db/tables';

/** What the server's rules work with. */
export interface Context {
  db: Db;
  bus: Bus;
  clock: Clock;
}

/** What routes are declared on. */
export interface Api extends Context {
  app: FastifyInstance;
  tokens: AccessTokens;
  transact: Transact;
}
