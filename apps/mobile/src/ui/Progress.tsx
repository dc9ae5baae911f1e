import { ActivityIndicator, View } from 'react-native';
import { radius, space, themedStyles, useStyles, useTheme } from './theme';

/** `fraction` runs from 0 to 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const styles = useStyles(sheets);
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

export function Spinner({ label = 'Loading' }: { label?: string }) {
  return (
    <ActivityIndicator aria-label={label} color={useTheme().accent} size="large" style={useStyles(sheets).spinner} />
  );
}

const sheets = themedStyles((theme) => ({
  track: { height: 8, borderRadius: radius.round, backgroundColor: theme.well, overflow: 'hidden' },
  bar: { height: 8, borderRadius: radius.round, backgroundColor: theme.accent },
  spinner: { flexGrow: 1, padding: space.xl },
}));
