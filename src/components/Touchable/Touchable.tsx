import { use, type ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { AppContext } from '../../hooks';
import { styles } from './Touchable.styles';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  isSelected?: boolean;
  /** If it throws or rejects, the user is told why. So no tap can fail silently. */
  onPress(): unknown;
}

export function Touchable({ style, isSelected, onPress, ...props }: TouchableProps): ReactElement {
  // The error screen is shown before the app has started.
  const overlays = use(AppContext)?.overlays;
  return (
    <Pressable
      role="button"
      accessibilityState={{ selected: isSelected }}
      aria-pressed={isSelected}
      {...props}
      onPress={() => void (overlays ? overlays.attempt(onPress) : onPress())}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}
