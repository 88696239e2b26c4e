import { max } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/common/Icon';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { sizes, spacing } from '../../constants/theme';
import { useAppSelector } from '../../hooks/storeHooks';
import { useDependencies } from '../../hooks/useDependencies';
import { useRefresh } from '../../hooks/useRefresh';
import { type ResultView, selectIsRefreshing } from '../../store/selectors';
import type { Clock } from '../../types/time';
import { getClockDate, getClockWallTime, getMinuteOfDay } from '../../utils/localDate';

/** When Health was last read, which a failed refresh does not move. */
function describeLastSync({ cursors, formatter }: ResultView, clock: Clock): string {
  const lastSync = max(cursors, (cursor) =>
    cursor.type === 'screenTime' ? null : cursor.lastSync,
  );
  if (lastSync === undefined) return 'Not updated yet';
  const date = getClockDate(clock, lastSync);
  if (date !== getClockDate(clock, clock.getNow()))
    return `Updated ${formatter.formatDate(date, 'short')}`;
  return `Updated ${formatter.formatTime(getMinuteOfDay(getClockWallTime(clock, lastSync)))}`;
}

export function UpdatedButton({ view }: { view: ResultView }): ReactElement {
  const { clock } = useDependencies();
  const refresh = useRefresh();
  const isRefreshing = useAppSelector(selectIsRefreshing);
  return (
    <Touchable
      accessibilityHint="Reads new data from Health"
      disabled={isRefreshing}
      onPress={() => refresh()}
      style={styles.button}
    >
      <Icon
        name={isRefreshing ? 'sync' : 'refresh'}
        size={15}
        color={isRefreshing ? 'accentText' : 'textSecondary'}
      />
      <Text variant="caption" color={isRefreshing ? 'accentText' : 'textSecondary'}>
        {isRefreshing ? 'Updating…' : describeLastSync(view, clock)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
});
