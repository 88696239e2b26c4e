import { type ReactElement, useState } from 'react';

import { BottomSheet } from '../../components/common/BottomSheet';
import { Button } from '../../components/common/Button';
import { Chip } from '../../components/common/Chip';
import { ChipRow } from '../../components/common/ChipRow';
import { DateRangeFields } from '../../components/common/DateRangeFields';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectFormatter, selectSettings } from '../../store/selectors';
import type { ReadingFilter } from '../../types/reading';
import type { LocalDate } from '../../types/time';
import { getRangeEndingOn, shiftDate } from '../../utils/localDate';

type DateBounds = Pick<ReadingFilter, 'from' | 'to'>;

interface DateFilterProps {
  bounds: DateBounds;
  today: LocalDate;
  onChange: (bounds: DateBounds) => void;
}

export function DateFilter({
  bounds: { from, to },
  today,
  onChange,
}: DateFilterProps): ReactElement {
  const formatter = useAppSelector(selectFormatter);
  const { lookbackDays } = useAppSelector(selectSettings);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = (): void => setIsSheetVisible(false);

  const allowedRange = { from: shiftDate(today, -lookbackDays), to: today };
  const range = { from: from ?? allowedRange.from, to: to ?? today };
  const isFiltered = from !== null || to !== null;
  const title = isFiltered ? formatter.formatDateRange(range) : 'All dates';
  const presets: [string, DateBounds][] = [
    ['All', { from: null, to: null }],
    ['Today', getRangeEndingOn(today, 1)],
    ['7 days', getRangeEndingOn(today, 7)],
    ['30 days', getRangeEndingOn(today, 30)],
  ];

  return (
    <>
      <Chip
        title={title}
        label={`Dates: ${title}`}
        icon="calendar-blank-outline"
        isSelected={isFiltered}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        title="Dates"
        isVisible={isSheetVisible}
        onClose={closeSheet}
        footer={<Button title="Done" onPress={closeSheet} />}
      >
        <ChipRow>
          {presets.map(([presetTitle, preset]) => (
            <Chip
              key={presetTitle}
              title={presetTitle}
              isSelected={preset.from === from && preset.to === to}
              onPress={() => onChange(preset)}
            />
          ))}
        </ChipRow>
        <DateRangeFields range={range} allowedRange={allowedRange} onChange={onChange} />
      </BottomSheet>
    </>
  );
}
