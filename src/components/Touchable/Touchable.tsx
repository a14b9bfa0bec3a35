import { use, useState, type ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { AppContext } from '../../hooks';
import { styles } from './Touchable.styles';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  isSelected?: boolean;
  /** If it throws or rejects, the user is told why. A second tap does nothing until it has settled. */
  onPress(): unknown;
}

export function Touchable({ style, isSelected, onPress, ...props }: TouchableProps): ReactElement {
  // The error screen is shown before the app has started.
  const overlays = use(AppContext)?.overlays;
  const [isBusy, setIsBusy] = useState(false);

  async function press(): Promise<void> {
    const work = isBusy || onPress();
    if (!(work instanceof Promise)) return;
    setIsBusy(true);
    await work.finally(() => setIsBusy(false));
  }
  return (
    <Pressable
      role="button"
      accessibilityState={{ selected: isSelected }}
      aria-pressed={isSelected}
      aria-busy={isBusy}
      {...props}
      onPress={() => void (overlays ? overlays.attempt(press) : press())}
      style={({ pressed }) => [
        styles.target,
        style,
        (pressed || isBusy) && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}
