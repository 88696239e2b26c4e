import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { PullToRefresh } from '../../components/common/PullToRefresh';
import { ScreenBody } from '../../components/common/ScreenBody';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { getAvailability } from '../../components/results/missingData';
import { PastDateBar } from '../../components/results/PastDateBar';
import { ReconnectNotice } from '../../components/results/ReconnectNotice';
import { DIMENSIONS } from '../../constants/dimensions';
import { listMetrics, METRICS } from '../../constants/metrics';
import { useAppSelector } from '../../hooks/storeHooks';
import { type ResultView, selectResultView } from '../../store/selectors';
import type { Dimension, Metric } from '../../types/metric';
import type { RootStackParamList } from '../../types/navigation';
import { DailyValueList } from './DailyValueList';
import { DimensionNote } from './DimensionNote';
import { EmptyMetricCard } from './EmptyMetricCard';
import { MetricCard } from './MetricCard';
import { buildMetricTrend, hasChartValues } from './metricTrend';
import { PeriodResultCard } from './PeriodResultCard';

function isShown(view: ResultView, metric: Metric): boolean {
  const { needsSensor, isUnscored } = METRICS[metric];
  if (isUnscored) return hasChartValues(view, metric);
  return !needsSensor || getAvailability(view, metric) === 'available';
}

function DimensionContent({
  view,
  dimension,
}: {
  view: ResultView;
  dimension: Dimension;
}): ReactElement {
  if (dimension === 'screenTime' && view.settings.screenTimeRevoked) return <ReconnectNotice />;

  const state = view.result.dimensions.find((entry) => entry.dimension === dimension);
  const metrics = listMetrics(dimension).filter((metric) => isShown(view, metric));
  const trends = metrics
    .filter((metric) => hasChartValues(view, metric))
    .map((metric) => buildMetricTrend(view, metric));
  return (
    <>
      {state && view.period !== 'today' && trends.length > 0 && (
        <PeriodResultCard view={view} state={state} />
      )}
      {metrics.map((metric) => {
        const trend = trends.find((entry) => entry.metric === metric);
        return trend ? (
          <MetricCard key={metric} view={view} trend={trend} />
        ) : (
          <EmptyMetricCard key={metric} view={view} metric={metric} />
        );
      })}
      <DimensionNote view={view} dimension={dimension} />
      {trends.length > 0 && <DailyValueList view={view} trends={trends} />}
    </>
  );
}

export function DimensionDetailScreen({
  route,
}: NativeStackScreenProps<RootStackParamList, 'DimensionDetail'>): ReactElement {
  const { dimension } = route.params;
  const view = useAppSelector(selectResultView);
  return (
    <ScreenFrame>
      <ScreenHeader title={DIMENSIONS[dimension].label} />
      {view && (
        <>
          <PastDateBar view={view} />
          <ScreenBody refreshControl={<PullToRefresh />}>
            <DimensionContent view={view} dimension={dimension} />
          </ScreenBody>
        </>
      )}
    </ScreenFrame>
  );
}
