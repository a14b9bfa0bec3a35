import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Rect, Text } from 'react-native-svg';
import type { Week } from '../../insights';
import { TEXT_STYLES, useTheme } from '../../theme';
import { counted, formatDay, formatNumber } from '../../utils';

const PITCH = 40;
const BAR_WIDTH = 30;
const TALLEST = 72;
const LABEL_HEIGHT = 16;
const BASELINE = LABEL_HEIGHT + TALLEST;

const shortCount = (words: number): string =>
  words < 10_000 ? formatNumber(words) : `${Math.round(words / 1000)}k`;

/** A bar for each week, with its words above it. The last is this week. */
export function WeekChart({ weeks }: { weeks: readonly Week[] }): ReactElement {
  const { heat, colors } = useTheme();
  const most = Math.max(1, ...weeks.map(({ words }) => words));
  const [width, height] = [weeks.length * PITCH, BASELINE + LABEL_HEIGHT];
  const { fontFamily, fontSize } = TEXT_STYLES.axis;
  const inWords = weeks.map(
    ({ start, words }) => `Week of ${formatDay(start, 'd MMMM')}: ${counted(words, 'word')}.`,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={inWords.join(' ')}
      style={{ aspectRatio: width / height }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {weeks.map(({ start, words }, index) => {
          const weeksAgo = weeks.length - 1 - index;
          const bar = Math.max(3, (words / most) * TALLEST);
          const label = {
            x: (index + 0.5) * PITCH,
            textAnchor: 'middle',
            fill: colors.inkSoft,
            fontFamily,
            fontSize,
          } as const;
          return (
            <G key={start}>
              <Text {...label} y={BASELINE - bar - 5}>
                {shortCount(words)}
              </Text>
              <Rect
                x={label.x - BAR_WIDTH / 2}
                y={BASELINE - bar}
                width={BAR_WIDTH}
                height={bar}
                rx={4}
                fill={words ? heat[weeksAgo ? 2 : 4] : heat[0]}
              />
              {weeksAgo % 2 === 0 && (
                <Text {...label} y={height - 2}>
                  {formatDay(start, 'd MMM')}
                </Text>
              )}
            </G>
          );
        })}
      </Svg>
    </View>
  );
}
