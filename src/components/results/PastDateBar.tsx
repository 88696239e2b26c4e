import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import { useSelectDate } from '../../hooks/useSelectDate';
import type { ResultView } from '../../store/selectors';
import { shiftDate } from '../../utils/localDate';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

/** Steps through the stored dates. It shows only while a past date is chosen. */
export function PastDateBar({ view }: { view: ResultView }): ReactElement | null {
  const { date, today, history, formatter } = view;
  const selectDate = useSelectDate();
  if (date === today) return null;

  return (
    <View style={styles.bar}>
      <IconButton
        icon="arrow-left"
        label="Previous day"
        isDisabled={date === history.firstDate}
        onPress={() => selectDate(shiftDate(date, -1))}
      />
      <Touchable onPress={() => selectDate(today)} style={styles.center}>
        <Text variant="label" align="center">
          Looking back at {formatter.formatDate(date, 'medium')}
        </Text>
        <Text variant="eyebrow" color="accentText" align="center">
          Back to today
        </Text>
      </Touchable>
      <IconButton
        icon="arrow-right"
        label="Next day"
        onPress={() => selectDate(shiftDate(date, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentFaint,
  },
  center: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
});
