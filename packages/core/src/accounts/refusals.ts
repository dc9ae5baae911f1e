import { UserError } from '../errors';

/** Every error that the server answers with, as `{ code, message }`: its HTTP status and its usual message. */
export const REFUSALS = {
  malformed: [400, 'The server could not read that request.'],
  'token-invalid': [401, 'Sign in to continue.'],
  'sign-in-failed': [401, 'That e-mail address and password do not match an account.'],
  'session-expired': [401, 'Your sign-in has expired.'],
  'device-revoked': [401, 'This device was signed out.'],
  'account-disabled': [401, 'This account is disabled. Ask whoever runs the server.'],
  'wrong-password': [403, 'That is not your current password.'],
  'code-invalid': [403, 'That code is wrong or has expired. Ask your lead for the current one.'],
  'not-a-member': [403, 'You are not a member of this team.'],
  'lead-only': [403, 'Only a lead can do that.'],
  forbidden: [403, 'You may not do that.'],
  'not-found': [404, 'The server has nothing by that name.'],
  'email-taken': [409, 'An account with that e-mail address exists already. Sign in instead.'],
  'already-in-team': [409, 'Leave your current team first.'],
  'last-lead': [409, 'A team needs a lead. Make another member a lead first.'],
  'attachment-missing': [409, 'The server no longer holds an attachment. Send it again.'],
  'too-large': [413, 'That is larger than the server accepts.'],
  'unsupported-type': [415, 'The server does not accept that kind of content.'],
  'bad-range': [416, 'That part of the file does not exist.'],
  unreadable: [422, 'The server could not read that file.'],
  'rate-limited': [429, 'Too many attempts. Try again later.'],
  internal: [500, 'The server failed. Try again.'],
  'model-failed': [502, 'The language model failed. Try again.'],
  'model-unavailable': [503, 'This server has no language model running.'],
  unavailable: [503, 'The server is not ready. Try again shortly.'],
} as const satisfies Record<string, readonly [number, string]>;

export type RefusalCode = keyof typeof REFUSALS;

/** The server's own answer that it will not do something. Routes throw it, and the connection throws it again. */
export class Refusal extends UserError {
  readonly status: number;

  constructor(
    readonly code: RefusalCode,
    message: string = REFUSALS[code][1],
    /** Seconds to wait before trying again. */
    readonly retryAfter?: number,
  ) {
    super(message);
    this.status = REFUSALS[code][0];
  }
}

export const isRefusal = (error: unknown, ...codes: RefusalCode[]): error is Refusal =>
  error instanceof Refusal && codes.includes(error.code);

/** No answer came from the server itself: no link, a timeout, a proxy's error or a captive portal's page. */
export class Unreachable extends UserError {
  constructor(cause?: unknown) {
    super('The server cannot be reached. Check your connection and try again.', { cause });
  }
}
