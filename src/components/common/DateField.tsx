import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { useAppSelector } from '../../hooks/storeHooks';
import { useDependencies } from '../../hooks/useDependencies';
import { selectFormatter } from '../../store/selectors';
import type { DateRange, LocalDate } from '../../types/time';
import { Chip } from './Chip';
import { Text } from './Text';

interface DateFieldProps {
  title: string;
  date: LocalDate;
  allowedRange: DateRange;
  onChange: (date: LocalDate) => void;
}

/** A list row that opens the system date picker. */
export function DateField({ title, date, allowedRange, onChange }: DateFieldProps): ReactElement {
  const { DatePicker } = useDependencies();
  const dateText = useAppSelector(selectFormatter).formatDate(date, 'medium');
  const [isPicking, setIsPicking] = useState(false);

  return (
    <View style={styles.row}>
      <Text aria-hidden variant="lead">
        {title}
      </Text>
      <Chip
        icon="calendar-blank-outline"
        title={dateText}
        label={`${title}: ${dateText}`}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <DatePicker
          title={title}
          date={date}
          allowedRange={allowedRange}
          onCancel={() => setIsPicking(false)}
          onConfirm={(pickedDate) => {
            setIsPicking(false);
            onChange(pickedDate);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.button,
    paddingVertical: spacing.xs,
  },
});
