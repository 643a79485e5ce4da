import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { common } from './theme';

/** Anything that can be tapped: a button unless told otherwise, and dimmed while pressed. */
export function Tap({
  style,
  ...rest
}: Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && common.pressed, rest.disabled && common.disabled]}
      {...rest}
    />
  );
}
