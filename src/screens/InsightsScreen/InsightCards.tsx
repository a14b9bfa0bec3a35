import { memo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  AchievementGrid,
  AppText,
  Card,
  Figures,
  Heatmap,
  Icon,
  Stack,
  WeekChart,
  type Figure,
} from '../../components';
import { bestBandOf, bestWeekdayOf, type Week } from '../../insights';
import type { InsightReport } from '../../services';
import { counted, formatNumber, formatTimeSpent, MINUTE_MS, nounFor } from '../../utils';

const CHART_WEEKS = 8;
const NARROW_SCREEN_WIDTH = 360;
const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

const WEEKLY_COUNTS: Record<string, (week: Week) => number> = {
  note: ({ notes }) => notes,
  word: ({ words }) => words,
  minute: ({ dictationMs }) => Math.round(dictationMs / MINUTE_MS),
};

function compareWeeks(weeks: readonly Week[]): Figure[] {
  return Object.entries(WEEKLY_COUNTS).map(([noun, countOf]) => {
    const [before = 0, now = 0] = weeks.slice(-2).map(countOf);
    return { value: formatNumber(now), label: nounFor(now, noun), change: now - before };
  });
}

function BestPeriodCard({ heading, name }: { heading: string; name?: string }): ReactElement {
  const { width } = useWindowDimensions();
  return (
    <Card heading={heading} fills>
      <AppText
        kind={width < NARROW_SCREEN_WIDTH ? 'noteTitle' : 'headline'}
        color={name ? 'ink' : 'inkFaint'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {name ?? 'Not yet'}
      </AppText>
    </Card>
  );
}

function record(label: string, value: string): ReactElement {
  return (
    <Stack accessible isRow gap="sm">
      <AppText color="inkSoft" fills>
        {label}
      </AppText>
      <AppText kind="noteTitle">{value}</AppText>
    </Stack>
  );
}

export const InsightCards = memo(function InsightCards({
  report,
}: {
  report: InsightReport;
}): ReactElement {
  const { streak, tally, weeks, standings, longestSessionMs } = report;
  return (
    <>
      <Card>
        <Stack isRow gap="sm">
          <Icon name="flame" color={streak ? 'live' : 'inkFaint'} />
          <AppText
            testID="streak"
            kind="headline"
            fills
          >{`${formatNumber(streak)}-day streak`}</AppText>
          {tally.longestStreak > 0 && (
            <AppText
              kind="figure"
              color="inkFaint"
            >{`best ${formatNumber(tally.longestStreak)}`}</AppText>
          )}
        </Stack>
        {streak === 0 && (
          <AppText color="inkSoft">Say or type a few words today, and a streak begins.</AppText>
        )}
        <Heatmap weeks={weeks} />
      </Card>
      <Card heading="This week vs last week">
        <Figures figures={compareWeeks(weeks)} />
      </Card>
      <Stack isRow gap="md">
        <BestPeriodCard heading="Best weekday" name={WEEKDAYS[bestWeekdayOf(tally) ?? -1]} />
        <BestPeriodCard heading="Best time" name={bestBandOf(tally)?.name} />
      </Stack>
      <Card heading="Words per week" aside={`${formatNumber(tally.words)} in all`}>
        <WeekChart weeks={weeks.slice(-CHART_WEEKS)} />
      </Card>
      <Card heading="Records">
        {record('Longest streak', counted(tally.longestStreak, 'day'))}
        {record('Most words in a day', formatNumber(tally.mostWordsInDay))}
        {record('Longest session', formatTimeSpent(longestSessionMs))}
        {record('Total dictation time', formatTimeSpent(tally.dictationMs))}
      </Card>
      <Card
        heading="Achievements"
        aside={`${standings.filter(({ earnedAt }) => earnedAt).length} of ${standings.length}`}
      >
        <AchievementGrid standings={standings} />
      </Card>
    </>
  );
});
