import { sort, sum } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../src/components/common/Card';
import { EmptyState } from '../../src/components/common/EmptyState';
import { Text } from '../../src/components/common/Text';
import { colors, radii, spacing } from '../../src/constants/theme';
import { useAppSelector } from '../../src/hooks/storeHooks';
import { selectFormatter } from '../../src/store/selectors';
import type { ScreenTimeReportProps } from '../../src/types/dependencies';
import { listDates } from '../../src/utils/localDate';
import type { AppUsage } from './FakeScreenTimeSource';

const TOP_APP_COUNT = 5;
/** iOS counts all screen-on time, which exceeds the sum of the apps. */
const SCREEN_ON_FACTOR = 1.6;

/** Mirrors the report extension's SwiftUI view. */
export function FakeScreenTimeReport({
  range,
  style,
  appUsage,
}: ScreenTimeReportProps & { appUsage: readonly AppUsage[] }): ReactElement {
  const formatter = useAppSelector(selectFormatter);
  const dayCount = listDates(range).length;
  const formatDuration = (minutes: number): string => formatter.formatQuantity('duration', minutes);
  const dailyTotal = sum(appUsage, ({ dailyMinutes }) => dailyMinutes) * SCREEN_ON_FACTOR;
  const topApps = sort(appUsage, ({ dailyMinutes }) => -dailyMinutes).slice(0, TOP_APP_COUNT);
  const [mostUsed] = topApps;

  if (!mostUsed) {
    return (
      <View style={[style, styles.report]}>
        <EmptyState
          icon="timer-sand-empty"
          title="No screen time in this period"
          text="If you expected some, check that App & Website Activity is on in Settings > Screen Time."
        />
      </View>
    );
  }
  return (
    <View style={[style, styles.report]}>
      <Card>
        <View>
          <Text color="textSecondary">Total, {formatter.formatDateRange(range)}</Text>
          <Text variant="value">{formatDuration(dailyTotal * dayCount)}</Text>
          {dayCount > 1 && <Text color="textSecondary">{formatDuration(dailyTotal)} a day</Text>}
        </View>
      </Card>
      <View style={styles.apps}>
        <Text variant="row">Most used</Text>
        {topApps.map(({ name, dailyMinutes }) => (
          <View accessible role="listitem" key={name} style={styles.app}>
            <View style={styles.appIcon}>
              <Text variant="label">{name[0]}</Text>
            </View>
            <View style={styles.appContent}>
              <View style={styles.appTitle}>
                <Text variant="label">{name}</Text>
                <Text color="textSecondary">{formatDuration(dailyMinutes * dayCount)}</Text>
              </View>
              <View
                style={[styles.bar, { width: `${(100 * dailyMinutes) / mostUsed.dailyMinutes}%` }]}
              />
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  report: { gap: spacing.md, backgroundColor: colors.background },
  apps: {
    flex: 1,
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  app: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  appIcon: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 38,
    height: 38,
    borderRadius: 10,
    backgroundColor: colors.control,
  },
  appContent: { flex: 1, gap: 6 },
  appTitle: { flexDirection: 'row', justifyContent: 'space-between' },
  bar: { height: 4, borderRadius: radii.round, backgroundColor: colors.accent },
});
