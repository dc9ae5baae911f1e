import FileLock from 'lucide-react-native/icons/file-lock';
import { useGo } from '../../navigation/go';
import { Screen } from '../../navigation/Screen';
import { useAction } from '../../state/action';
import { Button } from '../../ui/Button';
import { Rows } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';

interface Props {
  title: string;
  name: string;
  onYes(): Promise<unknown>;
  onNo(): void;
}

export function AskIfKept({ title, name, onYes, onNo }: Props) {
  const go = useGo();
  const { run, busy, error } = useAction();
  const confirm = () => run(() => onYes().then(() => go.back()));
  return (
    <Screen
      title={title}
      error={error}
      footer={<Button kind="primary" label="Yes, it is saved" busy={busy} onPress={confirm} />}
    >
      <Rows>
        <Row unclipped icon={FileLock} title={name} />
      </Rows>
      <Text>Was this file saved? It counts as your backup once you say so. Keep a copy off this device.</Text>
      <Button label="No, try again" onPress={onNo} />
    </Screen>
  );
}
