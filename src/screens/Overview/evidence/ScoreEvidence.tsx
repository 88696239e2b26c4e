import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listBaselineDays } from '../../../analysis/scoring/baseline';
import { getDirection } from '../../../analysis/scoring/classification';
import { getPeriodRange } from '../../../analysis/scoring/metricScore';
import { DayStrip } from '../../../components/charts/DayStrip';
import { DotPlot } from '../../../components/charts/DotPlot';
import { Legend } from '../../../components/charts/Legend';
import { buildValueAxis } from '../../../components/charts/valueAxis';
import { Card } from '../../../components/common/Card';
import { CardLabel } from '../../../components/common/CardLabel';
import { Text } from '../../../components/common/Text';
import { describeBand, getTrendBand } from '../../../components/results/band';
import { MetricHeader } from '../../../components/results/MetricHeader';
import { formatPeriodDates } from '../../../components/results/periodText';
import { ValueHeadline } from '../../../components/results/ValueHeadline';
import { formatValueTime } from '../../../components/results/valueTime';
import { METRICS } from '../../../constants/metrics';
import { spacing } from '../../../constants/theme';
import { useOpenReadings } from '../../../hooks/useOpenReadings';
import type { ResultView } from '../../../store/selectors';
import type { MetricScore } from '../../../types/analysis';
import { describeZScore, getMetricScale } from '../../../utils/metricText';

import {
  describeBaselineDays,
  describeSourceChanges,
  describeSources,
  getScoredRange,
} from './evidenceText';
import { Fact } from './Fact';

interface ScoreProps {
  view: ResultView;
  score: MetricScore;
}

/** The value among the days of its baseline. `onLeave` runs before the readings open. */
export function ScoreComparison({
  view,
  score,
  onLeave,
}: ScoreProps & { onLeave: () => void }): ReactElement {
  const { history, period, formatter } = view;
  const { metric, baseline, value } = score;
  const openReadings = useOpenReadings();
  const scale = getMetricScale(metric, score.baselineValue);
  const band = getTrendBand(baseline);
  const bandText = describeBand(formatter, baseline, scale);
  const baselineValues = listBaselineDays(history, metric, period, baseline.computedFor).map(
    (day) => day.value,
  );
  const caption = {
    today: formatValueTime(view, metric, score.date),
    '7d': `Average, ${formatPeriodDates(view)}`,
    '30d': `Middle value, ${formatPeriodDates(view)}`,
  }[period];

  function handleOpenReadings(): void {
    onLeave();
    openReadings(metric, getScoredRange(score));
  }

  return (
    <Card>
      <MetricHeader metric={metric} onPress={handleOpenReadings} />
      <View>
        <ValueHeadline value={value} scale={scale} caption={caption} formatter={formatter} />
        <Text variant="label" color="accentText">
          {describeZScore(formatter, score.z)}
        </Text>
      </View>
      <DotPlot
        baselineValues={baselineValues}
        band={band}
        value={value}
        axis={buildValueAxis(
          [...baselineValues, value, band.low, band.high],
          scale,
          false,
          formatter,
        )}
        summary={`Dot plot of the days that set your usual. ${bandText}.`}
      />
      <View style={styles.legend}>
        <Legend symbol="band" text={bandText} />
        <Legend symbol="baselineDay" text="One of those days" />
      </View>
    </Card>
  );
}

/** Which days counted, and which devices recorded them. */
export function ScoreBasis({ view, score }: ScoreProps): ReactElement {
  const { period, date, formatter } = view;
  const sources = describeSources(view, score);
  return (
    <Card>
      <CardLabel icon="calendar-check-outline" title="Which days counted" />
      {period !== 'today' && !METRICS[score.metric].isCarriedForward && (
        <DayStrip
          range={getPeriodRange(period, date)}
          days={score.days}
          direction={getDirection(score.z)}
          formatter={formatter}
        />
      )}
      <Fact icon="calendar-range" text={describeBaselineDays(view, score)} />
      {sources && <Fact icon="watch" text={sources} />}
      {describeSourceChanges(view, score).map((text) => (
        <Fact key={text} icon="swap-horizontal" text={text} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { gap: spacing.xs },
});
