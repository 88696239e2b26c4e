import { clamp } from 'date-fns';
import { type ReactElement, useCallback, useState } from 'react';
// eslint-disable-next-line no-restricted-imports -- sources/ may not import components/common/Text.
import { StyleSheet, Text } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import { colors, spacing, typography } from '../constants/theme';
import type { DatePickerProps } from '../types/dependencies';
import type { LocalDate } from '../types/time';
import { fromSystemDate, toSystemDate } from '../utils/localDate';

export function SystemDatePicker({
  title,
  date,
  allowedRange,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const [isVisible, setIsVisible] = useState(true);
  const [confirmedDate, setConfirmedDate] = useState<LocalDate | null>(null);
  const minimumDate = toSystemDate(allowedRange.from);
  const maximumDate = toSystemDate(allowedRange.to);

  const renderHeader = useCallback(
    () => (
      <Text accessibilityRole="header" style={styles.title}>
        {title}
      </Text>
    ),
    [title],
  );

  function handleConfirm(selectedDate: Date): void {
    setConfirmedDate(fromSystemDate(selectedDate));
    setIsVisible(false);
  }

  // The callbacks wait for the native dismissal. Unmounting earlier skips the exit animation, and
  // iOS refuses to present another modal while this one is still presented.
  function handleDismiss(): void {
    if (confirmedDate === null) {
      onCancel();
    } else {
      onConfirm(confirmedDate);
    }
  }

  return (
    <DateTimePickerModal
      isVisible={isVisible}
      mode="date"
      display="inline"
      date={clamp(toSystemDate(date), { start: minimumDate, end: maximumDate })}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      isDarkModeEnabled
      themeVariant="dark"
      accentColor={colors.accent}
      buttonTextColorIOS={colors.accentText}
      pickerContainerStyleIOS={styles.container}
      pickerStyleIOS={styles.calendar}
      customHeaderIOS={renderHeader}
      modalPropsIOS={{ onDismiss: handleDismiss }}
      onConfirm={handleConfirm}
      onCancel={() => setIsVisible(false)}
    />
  );
}

const styles = StyleSheet.create({
  container: { backgroundColor: colors.sheet },
  calendar: { alignItems: 'center' },
  title: { ...typography.heading, color: colors.text, paddingTop: spacing.lg, textAlign: 'center' },
});
