import { greatest, least, range } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getBaselineRange } from '../../analysis/scoring/baseline';
import { Card } from '../../components/common/Card';
import { Chip } from '../../components/common/Chip';
import { Notice } from '../../components/common/Notice';
import { Text } from '../../components/common/Text';
import { describeExpectedDate } from '../../components/results/periodText';
import { MONTH_BASELINE_NEWEST_DAY, MONTH_BASELINE_OLDEST_DAY } from '../../constants/analysis';
import { NO_HEALTH_DATA_MESSAGE } from '../../constants/failureMessages';
import { PERIODS } from '../../constants/periods';
import { HEALTH_SETTINGS_PATH } from '../../constants/text';
import { colors, radii, spacing } from '../../constants/theme';
import { useAppSelector } from '../../hooks/storeHooks';
import { useDependencies } from '../../hooks/useDependencies';
import { type ResultView, selectHasReadings } from '../../store/selectors';
import type { LearningProgress } from '../../types/analysis';
import { formatCount } from '../../utils/text';

function describeRequirement(
  { period }: ResultView,
  { requiredDayCount }: LearningProgress,
): string {
  const days = formatCount(requiredDayCount, 'day');
  return period === '30d'
    ? `${days} of history from ${MONTH_BASELINE_NEWEST_DAY} to ${formatCount(MONTH_BASELINE_OLDEST_DAY, 'day')} earlier`
    : `${days} of history`;
}

function LearningCard({
  title,
  text,
  progress,
}: {
  title: string;
  text: string;
  progress: LearningProgress;
}): ReactElement {
  return (
    <Card>
      <Text variant="heading">{title}</Text>
      <Text color="textSecondary">{text}</Text>
      <View style={[styles.segments, { gap: progress.requiredDayCount > 20 ? 2 : 4 }]}>
        {range(progress.requiredDayCount).map((index) => (
          <View key={index} style={[styles.segment, index < progress.dayCount && styles.filled]} />
        ))}
      </View>
    </Card>
  );
}

/** Takes the place of the Change Insight while no dimension is scored. */
export function UnscoredCard({ view }: { view: ResultView }): ReactElement {
  const { result, history, period, date, today, settings } = view;
  const { openSystemSettings } = useDependencies();
  const hasReadings = useAppSelector(selectHasReadings);
  const learning = result.dimensions.flatMap(({ progress }) => progress ?? []);
  const progress =
    least(learning, ({ expectedDate }) => expectedDate) ??
    greatest(learning, ({ dayCount }) => dayCount);

  if (progress && date === today) {
    const [requirement, start] = [
      describeRequirement(view, progress),
      describeExpectedDate(view, progress, 'long'),
    ];
    const text =
      period === '30d'
        ? `Comparisons start ${start}. They need ${requirement}.`
        : `Comparisons start after ${requirement}, ${start}.`;
    return <LearningCard title="Getting to know your usual" text={text} progress={progress} />;
  }
  if (progress) {
    const reachesPastStorage = getBaselineRange(period, date).from < history.firstDate;
    const limit = reachesPastStorage
      ? ` Selfsame keeps only the last ${formatCount(settings.lookbackDays, 'day')}.`
      : '';
    const text = `Comparing ${period === 'today' ? 'a day' : PERIODS[period].label} needs ${describeRequirement(view, progress)}.${limit}`;
    return (
      <LearningCard title="Too few stored days before this date" text={text} progress={progress} />
    );
  }
  if (hasReadings) {
    return (
      <Notice
        icon="calendar-blank-outline"
        title="Too few readings to compare"
        text="This period has too few values. Try another period, or another day."
      />
    );
  }
  return (
    <Notice
      {...NO_HEALTH_DATA_MESSAGE}
      text={`${NO_HEALTH_DATA_MESSAGE.text} Check ${HEALTH_SETTINGS_PATH}.`}
    >
      <Chip title="Open Settings" onPress={openSystemSettings} />
    </Notice>
  );
}

const styles = StyleSheet.create({
  segments: { flexDirection: 'row', marginTop: spacing.xs },
  segment: { flex: 1, height: 6, borderRadius: radii.round, backgroundColor: colors.control },
  filled: { backgroundColor: colors.accent },
});
