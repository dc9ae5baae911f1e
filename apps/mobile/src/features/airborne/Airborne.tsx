import { STUDY_AID } from '@ca/core/study/provenance';
import { useState } from 'react';
import { Chip, Chips } from '../../ui/Chip';
import { Stack } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { ChecklistList } from './checklists/ChecklistList';
import { DeckList } from './decks/DeckList';
import { ValidationLog } from './validations/ValidationLog';

const VIEWS = { Decks: DeckList, Checklists: ChecklistList, Validations: ValidationLog };
type ViewName = keyof typeof VIEWS;

export function Airborne() {
  const [view, setView] = useState<ViewName>('Decks');
  const Shown = VIEWS[view];
  const header = (
    <Stack gap="xs">
      <Chips radioGroup="Airborne view">
        {(Object.keys(VIEWS) as ViewName[]).map((name) => (
          <Chip key={name} role="radio" label={name} selected={name === view} onPress={() => setView(name)} />
        ))}
      </Chips>
      <Text variant="small" ink="muted">
        {STUDY_AID}
      </Text>
    </Stack>
  );
  return <Shown header={header} />;
}
