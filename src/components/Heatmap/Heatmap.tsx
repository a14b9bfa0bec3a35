import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import type { Week } from '../../insights';
import { useTheme } from '../../theme';
import type { Day } from '../../types';
import { counted, formatDay } from '../../utils';
import { AppText } from '../AppText';
import { Scrubber } from '../Scrubber';
import { Stack } from '../Stack';
import { styles } from './Heatmap.styles';

const PITCH = 12;
const CELL = 10;
/** A month's name is about this many weeks wide. The first also needs a gap before the next. */
const LABEL_WEEKS = 2;

/** Each month with the number of weeks that end in it. */
function monthsOf(weeks: readonly Week[]): [name: string, weeks: number][] {
  const months = new Map<string, number>();
  for (const { days } of weeks) {
    const name = formatDay(days.at(-1)!.day, 'MMM');
    months.set(name, (months.get(name) ?? 0) + 1);
  }
  return [...months];
}

/** A column for each week. Touching a day shows its date and words. */
export function Heatmap({ weeks }: { weeks: readonly Week[] }): ReactElement {
  const { heat, colors } = useTheme();
  const [touched, setTouched] = useState<Day>();
  const days = weeks.flatMap((week) => week.days);
  const chosen = days.find(({ day }) => day === touched) ?? days.at(-1)!;
  const caption = `${chosen === days.at(-1) ? 'Today' : formatDay(chosen.day, 'EEE d MMM')}: ${counted(chosen.words, 'word')}`;
  const summary = `You wrote on ${counted(days.filter(({ level }) => level > 0).length, 'day')} in the last ${weeks.length} weeks`;

  return (
    <Stack gap="xs">
      <Stack isRow aria-hidden>
        {monthsOf(weeks).map(([name, count], index) => (
          <AppText
            key={name}
            kind="axis"
            color="inkSoft"
            maxFontSizeMultiplier={1}
            style={{ flex: count }}
          >
            {count >= LABEL_WEEKS + (index === 0 ? 1 : 0) ? name : ''}
          </AppText>
        ))}
      </Stack>
      <Scrubber
        label={summary}
        value={days.indexOf(chosen)}
        count={days.length}
        rows={7}
        valueText={caption}
        onChange={(index) => setTouched(days[index]?.day)}
        style={{ aspectRatio: weeks.length / 7 }}
      >
        <Svg width="100%" height="100%" viewBox={`0 0 ${weeks.length * PITCH} ${7 * PITCH}`}>
          {days.map(({ day, level }, index) => (
            <Rect
              key={day}
              testID={`heat-${level}`}
              x={Math.floor(index / 7) * PITCH + 1}
              y={(index % 7) * PITCH + 1}
              width={CELL}
              height={CELL}
              rx={2.5}
              fill={heat[level]}
              stroke={day === touched ? colors.ink : 'none'}
            />
          ))}
        </Svg>
      </Scrubber>
      <Stack isRow wraps gap="xs" style={styles.footer}>
        <AppText kind="fine" color="inkSoft">
          {caption}
        </AppText>
        <Stack
          isRow
          gap="hair"
          accessible
          role="img"
          aria-label="Shades stand for 0, 1 to 99, 100 to 499, 500 to 999, and 1,000 or more words"
        >
          <AppText kind="fine" color="inkSoft">
            Less{' '}
          </AppText>
          {heat.map((backgroundColor) => (
            <View key={backgroundColor} style={[styles.swatch, { backgroundColor }]} />
          ))}
          <AppText kind="fine" color="inkSoft">
            {' '}
            More
          </AppText>
        </Stack>
      </Stack>
    </Stack>
  );
}
