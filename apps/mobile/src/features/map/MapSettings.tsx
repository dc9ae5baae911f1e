import MapIcon from 'lucide-react-native/icons/map';
import { useGo } from '../../navigation/go';
import { Rows, Section } from '../../ui/Card';
import { Row } from '../../ui/Row';

export function MapSettings() {
  const go = useGo();
  return (
    <Section title="Map">
      <Rows>
        <Row
          icon={MapIcon}
          title="Map packs"
          detail="Streets and imagery for use offline"
          onPress={() => go.to('mapPacks')}
        />
      </Rows>
    </Section>
  );
}
