import type { Passage } from '../passage';

export const PRIMER_ID = 'primer';

export const PRIMER: readonly Passage[] = [];
