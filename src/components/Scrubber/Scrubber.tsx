import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { View, type GestureResponderEvent, type StyleProp, type ViewStyle } from 'react-native';
import { clamp } from '../../utils';
import { styles } from './Scrubber.styles';

interface ScrubberProps extends PropsWithChildren {
  label: string;
  /** A whole number from 0 to `count - 1`. */
  value: number;
  count: number;
  valueText: string;
  /** How far a screen reader's swipe moves the value. */
  step?: number;
  /** For values laid out in columns of this many. */
  rows?: number;
  onChange(value: number): void;
  style?: StyleProp<ViewStyle>;
}

/** A drawing on which a touch or a drag picks a value. A screen reader steps through the values. */
export function Scrubber({
  label,
  value,
  count,
  valueText,
  step = 1,
  rows = 1,
  onChange,
  style,
  children,
}: ScrubberProps): ReactElement {
  const [size, setSize] = useState({ width: 1, height: 1 });
  const change = (next: number): void => onChange(clamp(next, 0, count - 1));

  function pick({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void {
    const column = Math.floor((locationX / size.width) * Math.ceil(count / rows));
    change(column * rows + clamp(Math.floor((locationY / size.height) * rows), 0, rows - 1));
  }

  return (
    <View
      accessible
      // React Native does not map `role="slider"` to the adjustable trait that VoiceOver needs.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={count - 1}
      aria-valuenow={value}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        change(value + (nativeEvent.actionName === 'increment' ? step : -step))
      }
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={pick}
      onResponderMove={pick}
      style={[styles.area, style]}
    >
      {children}
    </View>
  );
}
