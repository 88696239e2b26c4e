import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getPeriodRange } from '../../analysis/scoring/metricScore';
import { PeriodControl } from '../../components/common/PeriodControl';
import { ScreenBody } from '../../components/common/ScreenBody';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ReconnectNotice } from '../../components/results/ReconnectNotice';
import { spacing } from '../../constants/theme';
import { useAppSelector } from '../../hooks/storeHooks';
import { type ResultView, selectResultView } from '../../store/selectors';
import type { Period } from '../../types/analysis';
import { DeviationCard } from './DeviationCard';
import { EmbeddedReport } from './EmbeddedReport';

/** The report paints an opaque background, so the wash ends above it. */
const WASH_HEIGHT = 116;

/** iOS keeps about 30 days of usage, so the report is for today whichever date Overview shows. */
function ReportContent({ view, period }: { view: ResultView; period: Period }): ReactElement {
  if (view.settings.screenTimeRevoked) return <ReconnectNotice />;
  const result = view.todayAnalysis.periods[period];
  const state = result.dimensions.find(({ dimension }) => dimension === 'screenTime');
  return (
    <>
      <EmbeddedReport key={period} range={getPeriodRange(period, view.today)} />
      {state && (
        <DeviationCard view={{ ...view, date: view.today, period, result }} state={state} />
      )}
    </>
  );
}

export function ScreenTimeReportScreen(): ReactElement {
  const view = useAppSelector(selectResultView);
  const topInset = useSafeAreaInsets().top;
  const [period, setPeriod] = useState(view?.period ?? 'today');
  return (
    <ScreenFrame washHeight={topInset + WASH_HEIGHT}>
      <ScreenHeader title="Screen Time" />
      <View style={styles.control}>
        <PeriodControl period={period} onChange={setPeriod} />
      </View>
      <ScreenBody>{view && <ReportContent view={view} period={period} />}</ScreenBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
