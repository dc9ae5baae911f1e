import { ScrollView, View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { radius, space, TOUCH, themedStyles, useStyles } from './theme';

interface Props<Key extends string> {
  labels: Record<Key, string>;
  value: Key;
  onChange(value: Key): void;
}

/** Switches between views. It scrolls sideways when large text or a narrow screen leaves no room. */
export function Segments<Key extends string>({ labels, value, onChange }: Props<Key>) {
  const styles = useStyles(sheets);
  return (
    <View style={styles.well}>
      <ScrollView horizontal role="tablist" showsHorizontalScrollIndicator={false} contentContainerStyle={styles.row}>
        {(Object.keys(labels) as Key[]).map((key) => (
          <Touchable
            key={key}
            role="tab"
            aria-selected={key === value}
            onPress={() => onChange(key)}
            style={styles.target}
          >
            <View style={[styles.segment, key === value && styles.selected]}>
              <Text variant="label" ink={key === value ? 'text' : 'muted'}>
                {labels[key]}
              </Text>
            </View>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const sheets = themedStyles((theme) => ({
  well: { backgroundColor: theme.well, borderRadius: radius.m },
  row: { flexGrow: 1, paddingHorizontal: space.xs },
  target: { flexGrow: 1, minHeight: TOUCH, paddingVertical: space.xs },
  segment: {
    flexGrow: 1,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 9,
  },
  selected: { backgroundColor: theme.night ? theme.line : theme.surface, boxShadow: '0 1px 2px #00000022' },
}));
