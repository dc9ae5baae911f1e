import { DAY } from '../clock';
import { plainDate } from '../dates';
import type { Stored } from '../records/catalog';
import { ASCOPE, type Ascope, type Cell, PMESII, type Pmesii } from '../records/finding';

type Finding = Stored<'finding'>;

export const STALE_DAYS = 90;

export const VARIABLES = Object.keys(PMESII) as Pmesii[];
export const CATEGORIES = Object.keys(ASCOPE) as Ascope[];

export const MATRIX = VARIABLES.flatMap((pmesii) => CATEGORIES.map((ascope) => ({ pmesii, ascope })));

export interface Coverage {
  count: number;
  /** Even its newest finding is more than 90 days old. */
  stale: boolean;
}

export const staleBefore = (now: number) => plainDate(now - STALE_DAYS * DAY);

export const findingsIn = (findings: readonly Finding[], { pmesii, ascope }: Cell) =>
  findings.filter((finding) => (!pmesii || finding.pmesii === pmesii) && (!ascope || finding.ascope === ascope));

/** Counts every cell, row and column in one pass. A finding with one axis counts in that grid but not in the matrix. */
export function coverageOf(findings: readonly Finding[], now: number): (cell: Cell) => Coverage {
  const cutOff = staleBefore(now);
  const counted = new Map<string, Coverage>();
  const keyOf = (pmesii: Pmesii | null, ascope: Ascope | null) => `${pmesii}/${ascope}`;
  function add(key: string, asOf: string) {
    const { count = 0, stale = true } = counted.get(key) ?? {};
    counted.set(key, { count: count + 1, stale: stale && asOf < cutOff });
  }
  for (const { pmesii, ascope, asOf } of findings) {
    if (pmesii) add(keyOf(pmesii, null), asOf);
    if (ascope) add(keyOf(null, ascope), asOf);
    if (pmesii && ascope) add(keyOf(pmesii, ascope), asOf);
  }
  return ({ pmesii, ascope }) => counted.get(keyOf(pmesii, ascope)) ?? { count: 0, stale: false };
}
