import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { plainDate, toDate } from '../dates';
import type { Stored } from '../records/catalog';
import { words } from '../text';

type Validation = Stored<'validation'>;

const WARNING_DAYS = 30;

export const VALIDITY = { inDate: 'In date', dueSoon: 'Due soon', expired: 'Expired' } as const;

/** The latest attempt at each subject. It supersedes the earlier ones, even when it is a no-go. */
export function latestAttempts(latestFirst: readonly Validation[]): Validation[] {
  const bySubject = new Map<string, Validation>();
  for (const attempt of latestFirst) {
    const subject = words(attempt.subject).join('');
    if (!bySubject.has(subject)) bySubject.set(subject, attempt);
  }
  return [...bySubject.values()];
}

/** Due soon is the last 30 days, or the last third of an interval under 90. None for a no-go or with no interval. */
export function validityOf(attempt: Pick<Validation, 'date' | 'result' | 'validDays'>, today: string) {
  if (attempt.result !== 'go' || attempt.validDays === null) return undefined;
  const lastDay = addDays(toDate(attempt.date), attempt.validDays);
  const daysLeft = differenceInCalendarDays(lastDay, toDate(today));
  const warning = Math.min(WARNING_DAYS, Math.ceil(attempt.validDays / 3));
  const state: keyof typeof VALIDITY = daysLeft < 0 ? 'expired' : daysLeft <= warning ? 'dueSoon' : 'inDate';
  return { state, lastDay: plainDate(lastDay.getTime()), daysLeft };
}
