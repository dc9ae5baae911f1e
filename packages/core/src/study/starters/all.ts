import { AIRBORNE_DECKS, JMPI_PRACTICE } from './airborne';
import { CIVIL_AFFAIRS_DECK } from './civil-affairs';

// These are not stored as records, so that an update of the app can correct them.
export const STARTER_DECKS = [...AIRBORNE_DECKS, CIVIL_AFFAIRS_DECK];
export const STARTER_CHECKLISTS = [JMPI_PRACTICE];
