import { View, type ViewProps } from 'react-native';

/** A view that keeps its state while it is out of sight, out of the layout and out of a screen reader's way. */
export function Hideable({ hidden, style, ...view }: ViewProps & { hidden: boolean }) {
  return <View {...view} style={[style, hidden && { display: 'none' }]} />;
}
