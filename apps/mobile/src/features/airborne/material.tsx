import type { Deck } from '@ca/core/study/decks';
import type { Checklist } from '@ca/core/study/inspection';
import { openQuizTable, questionsOf } from '@ca/core/study/open-quiz';
import { STARTER_CHECKLISTS, STARTER_DECKS } from '@ca/core/study/starters/all';
import { useMemo } from 'react';
import { useRecord, useRow } from '../../state/store';
import { DateField } from '../../ui/DateField';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';

export const useDeck = (id: string): Deck | undefined =>
  useRecord('deck', id) ?? STARTER_DECKS.find((deck) => deck.id === id);

/** The deck's unfinished quiz, if it can still be finished. */
export function useOpenQuiz(deck: Deck | undefined) {
  const quiz = useRow(openQuizTable, deck?.id ?? '');
  return useMemo(() => (deck && quiz && questionsOf(deck, quiz) ? quiz : undefined), [deck, quiz]);
}

export const useChecklist = (id: string | undefined): Checklist | undefined =>
  useRecord('checklist', id) ?? STARTER_CHECKLISTS.find((list) => list.id === id);

export const isBuiltIn = (material: Deck | Checklist) => !('kind' in material);

export const groupOf = (material: Deck | Checklist) => (isBuiltIn(material) ? 'Built in' : 'Yours');

export function SourceNote({ text }: { text: string }) {
  return (
    <Text variant="small" ink="muted">
      {text}
    </Text>
  );
}

type Binding<Value> = { value: Value | undefined; error?: string; onChange(value: Value): void };

export function SourceFields({ source, date }: { source: Binding<string>; date: Binding<string | null> }) {
  return (
    <>
      <TextField label="Source" placeholder="Publication or handout" {...source} />
      <DateField label="Date of the source" optional {...date} />
    </>
  );
}
