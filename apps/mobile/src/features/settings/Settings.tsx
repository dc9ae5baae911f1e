import Eraser from 'lucide-react-native/icons/eraser';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useSlot } from '../../navigation/features';
import { useGo } from '../../navigation/go';
import { Screen } from '../../navigation/Screen';
import { THEME_CHOICES, useDevice } from '../../state/device';
import { IconButton } from '../../ui/Button';
import { Rows, Section } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Segments } from '../../ui/Segments';
import { BiometricSwitch } from './BiometricSwitch';

export function Settings() {
  const go = useGo();
  const { lock, themeChoice, chooseTheme } = useDevice();
  return (
    <Screen title="Settings" actions={<IconButton label="Lock now" icon={Lock} onPress={lock} />}>
      {useSlot('Settings').map(([name, Part]) => (
        <Part key={name} />
      ))}
      <Section title="Theme">
        <Segments labels={THEME_CHOICES} value={themeChoice} onChange={chooseTheme} />
      </Section>
      <Section title="This device">
        <BiometricSwitch />
        <Rows>
          <Row icon={KeyRound} title="Change PIN" onPress={() => go.to('changePin')} />
          <Row icon={Trash2} title="Trash" detail="Restore what you deleted" onPress={() => go.to('trash')} />
          <Row
            icon={Eraser}
            title="Wipe all data"
            detail="Erase everything on this device"
            onPress={() => go.to('wipe')}
          />
        </Rows>
      </Section>
    </Screen>
  );
}
