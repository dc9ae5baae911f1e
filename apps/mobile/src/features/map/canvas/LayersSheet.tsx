import { MAPPED_KINDS, pinLetterOf, pinStyleOf } from '@ca/core/map/legend';
import { type Kind, typeOf } from '@ca/core/records/catalog';
import Maximize from 'lucide-react-native/icons/maximize';
import { View } from 'react-native';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Inline, Stack } from '../../../ui/Layout';
import { Sheet } from '../../../ui/Sheet';
import { SwitchField } from '../../../ui/SwitchField';
import { Text } from '../../../ui/Text';
import { Swatch } from '../Swatch';
import { useMapSettings } from '../session';

export function LayersSheet({ onShowAll, onClose }: { onShowAll(): void; onClose(): void }) {
  const { grid, change } = useMapSettings();
  return (
    <Sheet
      title="Layers and legend"
      onClose={onClose}
      footer={<Button icon={Maximize} label="Fit everything in view" onPress={onShowAll} />}
    >
      <Card>
        <Stack gap="none">
          {MAPPED_KINDS.map((kind) => (
            <LayerSwitch key={kind} kind={kind} />
          ))}
        </Stack>
      </Card>
      <Card>
        <SwitchField
          label="MGRS grid"
          hint="Always drawn where there is no map"
          value={grid}
          onChange={(on) => change({ grid: on })}
        />
      </Card>
      <Text variant="small" ink="muted">
        A number is that many pins close together. Press and hold the map to add a point. Boundaries are not
        authoritative.
      </Text>
    </Sheet>
  );
}

function LayerSwitch({ kind }: { kind: Kind }) {
  const { hiddenKinds, change } = useMapSettings();
  const { colour, shades } = pinStyleOf(kind);
  const others = hiddenKinds.filter((hidden) => hidden !== kind);
  return (
    <View>
      <Inline gap="m">
        <Swatch colour={colour} mark={pinLetterOf(kind)} />
        <Stack grow>
          <SwitchField
            label={`${typeOf(kind).noun}s`}
            value={!hiddenKinds.includes(kind)}
            onChange={(on) => change({ hiddenKinds: on ? others : [...others, kind] })}
          />
        </Stack>
      </Inline>
      {shades && (
        <Inline wrap style={{ paddingLeft: 36 }}>
          {shades.map((shade) => (
            <Inline key={shade.label} gap="xs">
              <Swatch colour={shade.colour} size={16} />
              <Text variant="small" ink="muted">
                {shade.label}
              </Text>
            </Inline>
          ))}
        </Inline>
      )}
    </View>
  );
}
