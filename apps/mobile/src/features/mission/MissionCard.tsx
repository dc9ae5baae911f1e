import { currentMission, isUnsupported } from '@ca/core/mission/picture';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flag from 'lucide-react-native/icons/flag';
import { useGo } from '../../navigation/go';
import { useSelect } from '../../state/store';
import { Badge } from '../../ui/Badge';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { radius, space, TOUCH, themedStyles, useStyles } from '../../ui/theme';

export function MissionCard() {
  const go = useGo();
  const styles = useStyles(sheets);
  const mission = useSelect(currentMission);
  const gaps = useSelect((store) =>
    mission ? store.linkedTo('objective', mission.id).filter(({ id }) => isUnsupported(store, id)).length : 0,
  );
  return (
    <Touchable style={styles.card} onPress={() => (mission ? go.record(mission) : go.to('editMission'))}>
      <Icon glyph={Flag} ink="accent" size={18} />
      <Text variant="label" grow numberOfLines={1}>
        {mission?.supportedUnit ?? 'Set the mission and its objectives'}
      </Text>
      {gaps > 0 && <Badge tone="warning" label={`${gaps} unsupported`} />}
      <Icon glyph={ChevronRight} ink="muted" size={18} />
    </Touchable>
  );
}

const sheets = themedStyles((theme) => ({
  card: {
    minHeight: TOUCH,
    paddingHorizontal: space.m,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    borderRadius: radius.m,
    borderWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.surface,
  },
}));
