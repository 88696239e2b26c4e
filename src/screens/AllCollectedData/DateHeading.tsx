import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../components/common/Text';
import { spacing } from '../../constants/theme';
import { useAppSelector } from '../../hooks/storeHooks';
import { useDependencies } from '../../hooks/useDependencies';
import { selectFormatter } from '../../store/selectors';
import type { ListedReading } from '../../types/reading';
import { getClockDate, getWallDate } from '../../utils/localDate';

interface DateHeadingProps {
  reading: ListedReading;
}

/** The date on which `reading` starts. */
export function DateHeading({ reading }: DateHeadingProps): ReactElement {
  const { clock } = useDependencies();
  const formatter = useAppSelector(selectFormatter);
  const date = getWallDate(reading.wallStart);
  return (
    <Text role="heading" variant="row" style={styles.heading}>
      {date === getClockDate(clock, clock.getNow()) ? 'Today' : formatter.formatDate(date, 'long')}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
