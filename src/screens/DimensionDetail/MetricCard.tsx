import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { findOnDate } from '../../analysis/history/series';
import { scoreDay } from '../../analysis/scoring/metricScore';
import { Legend } from '../../components/charts/Legend';
import { TrendChart } from '../../components/charts/TrendChart';
import { buildValueAxis } from '../../components/charts/valueAxis';
import { Card } from '../../components/common/Card';
import { Text } from '../../components/common/Text';
import { describeDayNote, getDayNote } from '../../components/context/dayNoteEdits';
import { describeBand, getTrendBand } from '../../components/results/band';
import { MetricHeader } from '../../components/results/MetricHeader';
import { describeSourceChange } from '../../components/results/sourceText';
import { ValueHeadline } from '../../components/results/ValueHeadline';
import { formatValueTime } from '../../components/results/valueTime';
import { METRICS } from '../../constants/metrics';
import { colors, spacing } from '../../constants/theme';
import { useOpenReadings } from '../../hooks/useOpenReadings';
import type { ResultView } from '../../store/selectors';
import type { DailyMetric, Metric } from '../../types/metric';
import type { LocalDate } from '../../types/time';
import { describeDate, describeZScore, formatScaledValue } from '../../utils/metricText';
import { capitalize, formatCount } from '../../utils/text';
import { CHART_DAYS, type MetricTrend } from './metricTrend';

/** The chart's band is the latest day's, and an earlier day has a baseline of its own. */
function describeComparison(
  view: ResultView,
  metric: Metric,
  day: DailyMetric | undefined,
  isLatest: boolean,
): string {
  if (!day) return 'No value';
  if (METRICS[metric].isUnscored) return 'Shown, not compared';
  const score = scoreDay(view.history, metric, day);
  if (!score) return isLatest ? 'Still learning your usual' : 'Your usual wasn’t known yet';
  return describeZScore(view.formatter, score.z) + (isLatest ? '' : ' then');
}

export function MetricCard({
  view,
  trend,
}: {
  view: ResultView;
  trend: MetricTrend;
}): ReactElement {
  const { metric, points, latestDay, runningDay, baseline, scale, sourceChanges } = trend;
  const { history, notes, formatter, today } = view;
  const { label, isTotal = false } = METRICS[metric];
  const openReadings = useOpenReadings();
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);

  const band = baseline?.ready ? getTrendBand(baseline) : null;
  const bandText = baseline?.ready ? describeBand(formatter, baseline, scale) : null;
  const values = points.flatMap(({ value }) => value ?? []);
  const shownDate = selectedDate ?? latestDay?.date;
  const hasShownValue = points.some(({ date, value }) => date === shownDate && value !== null);
  const shownDay =
    shownDate && hasShownValue ? findOnDate(history.series[metric], shownDate) : undefined;
  const comparison = describeComparison(view, metric, shownDay, shownDate === latestDay?.date);
  const caption = shownDate
    ? [formatValueTime(view, metric, shownDate), describeDayNote(getDayNote(notes, shownDate))]
        .filter(Boolean)
        .join(' · ')
    : '';

  return (
    <Card>
      <MetricHeader metric={metric} onPress={() => openReadings(metric)} />
      {latestDay && (
        <>
          <View>
            <ValueHeadline
              value={shownDay?.value ?? null}
              scale={scale}
              caption={caption}
              formatter={formatter}
            />
            <Text variant="label" color="accentText">
              {comparison}
            </Text>
          </View>
          <TrendChart
            points={points}
            band={band}
            axis={buildValueAxis(
              band ? [...values, band.low, band.high] : values,
              scale,
              isTotal,
              formatter,
            )}
            defaultDate={latestDay.date}
            selectedDate={selectedDate}
            onSelectDate={setSelectedDate}
            formatDateLabel={(date) =>
              date === today ? 'Today' : formatter.formatDate(date, 'short')
            }
            summary={`${label} over ${formatCount(CHART_DAYS, 'day')}, with a value on ${values.length}. ${bandText ?? ''}`}
            selectionText={[
              caption,
              shownDay && formatScaledValue(formatter, scale, shownDay.value),
              comparison,
            ]
              .filter(Boolean)
              .join(', ')}
          />
          <View style={styles.legend}>
            {bandText && <Legend symbol="band" text={bandText} />}
            {points.some(({ hasTags }) => hasTags) && <Legend symbol="tag" text="Tagged day" />}
            {points.some(({ isExcluded }) => isExcluded) && (
              <Legend symbol="excludedDay" text="Left out of your usual" />
            )}
            {sourceChanges.map((change) => (
              <Legend
                key={change.date}
                symbol="sourceChange"
                text={describeSourceChange(formatter, change)}
              />
            ))}
          </View>
        </>
      )}
      {runningDay && (
        <View accessible style={styles.running}>
          <Text color="textSecondary">
            {capitalize(describeDate(view, runningDay.date))} so far
          </Text>
          <Text variant="label">
            {capitalize(formatScaledValue(formatter, scale, runningDay.value))}
          </Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { gap: spacing.xs },
  running: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
