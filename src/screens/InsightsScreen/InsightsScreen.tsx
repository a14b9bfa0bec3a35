import { useIsFocused } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { Header, Page, Screen } from '../../components';
import { useApp, useLoaded, useToday } from '../../hooks';
import { InsightCards } from './InsightCards';

export function InsightsScreen(): ReactElement {
  const { habits } = useApp();
  const today = useToday();
  const report = useLoaded(
    useCallback(() => habits.report(today), [habits, today]),
    { isActive: useIsFocused(), outlastsLock: true },
  );
  return (
    <Screen>
      <Header kind="tab" title="Insights" />
      <Page>{report && <InsightCards report={report} />}</Page>
    </Screen>
  );
}
