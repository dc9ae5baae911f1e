import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled'> {
  style?: StyleProp<ViewStyle>;
  disabled?: boolean;
}

/** Anything that can be tapped. It is a button unless given another role, and shows that it is pressed. */
export function Touchable({ style, disabled, role = 'button', ...rest }: TouchableProps) {
  return (
    <Pressable
      {...rest}
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }, disabled && { opacity: 0.45 }]}
    />
  );
}
