import { type ReactElement, useState } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip } from '../../components/common/Chip';
import { Text } from '../../components/common/Text';
import { colors, MAXIMUM_FONT_SCALE, radii, spacing } from '../../constants/theme';
import { useDependencies } from '../../hooks/useDependencies';
import type { DateRange } from '../../types/time';

/** The report has no size of its own. This fits its two cards at the default text size. */
const REPORT_HEIGHT = 470;

/** iOS gives no signal when the report is ready, so it simply covers the loading text. */
export function EmbeddedReport({ range }: { range: DateRange }): ReactElement {
  const { ScreenTimeReport } = useDependencies();
  const { fontScale } = useWindowDimensions();
  const [loadCount, setLoadCount] = useState(0);

  return (
    <>
      <View
        style={{ height: REPORT_HEIGHT * Math.min(Math.max(fontScale, 1), MAXIMUM_FONT_SCALE) }}
      >
        <View aria-hidden style={styles.loading}>
          <ActivityIndicator color={colors.accentText} />
          <Text color="textSecondary" align="center">
            iOS is preparing your report. This can take up to 15 seconds.
          </Text>
        </View>
        {ScreenTimeReport && (
          <ScreenTimeReport key={loadCount} range={range} style={StyleSheet.absoluteFill} />
        )}
      </View>
      <View style={styles.reloadRow}>
        <Text variant="caption" color="textSecondary" style={styles.reloadText}>
          Drawn by iOS, for this iPhone only.
        </Text>
        <Chip icon="refresh" title="Reload" onPress={() => setLoadCount(loadCount + 1)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  loading: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.section,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  reloadRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginVertical: -spacing.xs,
  },
  reloadText: { flex: 1 },
});
