import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled'> {
  style?: StyleProp<ViewStyle>;
  disabled?: boolean;
}

/** Anything that can be tapped. It is a button unless given another role, and shows that it is pressed. */
export function Touchable({ style, disabled, role = 'button', ...rest }: TouchableProps) {
  // react-native-web presses only buttons on Space, which is the key that people use on radios, tabs and switches.
  function onKeyDown(event: GestureResponderEvent & { key: string }) {
    if (event.key !== ' ' || role === 'button' || disabled) return;
    event.preventDefault();
    rest.onPress?.(event);
  }
  return (
    <Pressable
      {...rest}
      {...{ onKeyDown }}
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }, disabled && { opacity: 0.45 }]}
    />
  );
}
