import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme';
import type { Observable } from '../../types';

const BAR_WIDTH = 3;
const BAR_PITCH = 6;

interface LevelMeterProps {
  level: Observable<{ value: number }>;
  isLive: boolean;
  bars: number;
  height: number;
}

/** The last few readings of loudness, newest on the right. */
export function LevelMeter({ level, isLive, bars, height }: LevelMeterProps): ReactElement {
  const { colors } = useTheme();
  const [readings, setReadings] = useState(() => Array<number>(bars).fill(0));
  useEffect(
    () => level.subscribe(({ value }) => setReadings((before) => [...before.slice(1), value])),
    [level],
  );

  const strokes = readings.map((reading, index) => {
    const length = Math.max(1, Math.round(reading * (height - BAR_WIDTH)));
    return `M${(index + 0.5) * BAR_PITCH} ${(height - length) / 2}v${length}`;
  });
  return (
    <View aria-hidden testID="level-meter">
      <Svg width={bars * BAR_PITCH} height={height}>
        <Path
          d={strokes.join('')}
          stroke={isLive ? colors.live : colors.inkFaint}
          strokeWidth={BAR_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
