import type { Feature } from '../../navigation/feature';
import { Airborne } from './Airborne';
import { ChecklistDetail } from './checklists/ChecklistDetail';
import { ChecklistEditor } from './checklists/ChecklistEditor';
import { Inspection } from './checklists/Inspection';
import { CardEditor } from './decks/CardEditor';
import { DeckDetail } from './decks/DeckDetail';
import { DeckEditor } from './decks/DeckEditor';
import { Flashcards } from './decks/Flashcards';
import { Quiz } from './decks/Quiz';
import { QuizResult } from './decks/QuizResult';
import { ValidationDetail } from './validations/ValidationDetail';
import { ValidationEditor } from './validations/ValidationEditor';

declare module '../../navigation/feature' {
  interface Screens {
    deck: { id: string };
    editDeck: { id?: string };
    editCard: { deckId: string; cardId?: string };
    flashcards: { id: string; only?: 'missed' };
    quiz: { id: string };
    quizResult: { id: string };
    checklist: { id: string };
    editChecklist: { id?: string; copyId?: string };
    inspection: { id: string };
    validation: { id: string };
    editValidation: { id?: string; afterId?: string };
  }
}

const pane = 'airborne';

export const airborne: Feature = {
  panes: { airborne: Airborne },
  screens: {
    deck: { path: 'decks/:id', component: DeckDetail, pane },
    editDeck: { path: 'edit/deck/:id?', component: DeckEditor, pane },
    editCard: { path: 'edit/card/:deckId/:cardId?', component: CardEditor, pane },
    flashcards: { path: 'decks/:id/study', component: Flashcards, pane },
    quiz: { path: 'decks/:id/quiz', component: Quiz, pane },
    quizResult: { path: 'quizzes/:id', component: QuizResult, pane },
    checklist: { path: 'checklists/:id', component: ChecklistDetail, pane },
    editChecklist: { path: 'edit/checklist/:id?', component: ChecklistEditor, pane },
    inspection: { path: 'inspections/:id', component: Inspection, pane },
    validation: { path: 'validations/:id', component: ValidationDetail, pane },
    editValidation: { path: 'edit/validation/:id?', component: ValidationEditor, pane },
  },
};
