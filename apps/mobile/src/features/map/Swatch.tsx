import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';

/** A pin as the map draws it. */
export function Swatch({ colour, mark = '', size = 26 }: { colour: string; mark?: string; size?: number }) {
  return (
    <View aria-hidden style={[styles.pin, { backgroundColor: colour, width: size, height: size }]}>
      <Text variant="caption" allowFontScaling={false} style={styles.mark}>
        {mark}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { borderRadius: 99, borderWidth: 2, borderColor: '#FFFFFF', alignItems: 'center', justifyContent: 'center' },
  mark: { color: '#FFFFFF' },
});
