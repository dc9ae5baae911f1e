import FileInput from 'lucide-react-native/icons/file-input';
import FileOutput from 'lucide-react-native/icons/file-output';
import { useGo } from '../../navigation/go';
import { Rows, Section } from '../../ui/Card';
import { Row } from '../../ui/Row';

export function ExchangeSettings() {
  const go = useGo();
  return (
    <Section title="Exchange">
      <Rows>
        <Row
          icon={FileInput}
          title="Import a file"
          detail="Overlays, contacts or sites"
          onPress={() => go.to('importFile')}
        />
        <Row
          icon={FileOutput}
          title="Export map layers"
          detail="For ATAK, Google Earth, GIS or Excel"
          onPress={() => go.to('exportLayers')}
        />
      </Rows>
    </Section>
  );
}
