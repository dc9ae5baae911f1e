import { formatDate } from '../dates';
import { joinPresent } from '../text';

export interface Sourced {
  source: string;
  sourceDate: string | null;
  /** How far it was checked. Only the material that comes with the app has one. */
  caveat?: string;
}

export const STUDY_AID = 'A study aid only. It gives no jump decision.';

/** The line under every card and checklist. A card's own source takes the place of its deck's. */
export function sourceLine({ source, sourceDate, caveat }: Sourced, cardSource = ''): string {
  const named =
    cardSource || (source && joinPresent([source, sourceDate ? formatDate(sourceDate) : !caveat && 'undated'], ', '));
  const dated = !named && sourceDate ? `No source given, ${formatDate(sourceDate)}` : 'No source or date given';
  return `${named ? `Source: ${named}` : dated}. ${caveat ?? 'Your own material, not checked by this app.'}`;
}
