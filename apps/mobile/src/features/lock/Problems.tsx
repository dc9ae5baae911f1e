import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type PropsWithChildren, useState } from 'react';
import { Button } from '../../ui/Button';
import { Frame } from './Frame';
import { EraseSheet } from './WipeWord';

export function StartupProblem(props: PropsWithChildren<{ title: string; text: string }>) {
  return <Frame icon={CircleAlert} {...props} />;
}

const REASONS = {
  'key-missing': {
    title: 'The key is missing',
    text: 'This device holds records, but not the key that opens them. That happens when its files were copied from another device. Nothing has been changed.',
  },
  damaged: {
    title: 'The records cannot be opened',
    text: 'The part of storage that holds the key is damaged. Nothing has been changed.',
  },
  newer: {
    title: 'Update the app',
    text: 'These records were saved by a newer version of CA Planner. Install that version to open them. Nothing has been changed.',
  },
};

export function Unreadable({ reason }: { reason: keyof typeof REASONS }) {
  const [erasing, setErasing] = useState(false);
  return (
    <StartupProblem {...REASONS[reason]}>
      <Button label="Erase and start again" onPress={() => setErasing(true)} />
      {erasing && <EraseSheet onClose={() => setErasing(false)} />}
    </StartupProblem>
  );
}
