import type { ReactElement } from 'react';

import { BottomSheet } from '../../src/components/common/BottomSheet';
import { Chip } from '../../src/components/common/Chip';
import { ChipRow } from '../../src/components/common/ChipRow';
import type { DatePickerProps } from '../../src/types/dependencies';
import { listDates } from '../../src/utils/localDate';

/** The native picker renders nothing in a browser or in Jest. */
export function FakeDatePicker({
  title,
  date,
  allowedRange,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  return (
    <BottomSheet isVisible title={title} onClose={onCancel}>
      <ChipRow>
        {listDates(allowedRange)
          .reverse()
          .map((option) => (
            <Chip
              key={option}
              title={option}
              isSelected={option === date}
              onPress={() => onConfirm(option)}
            />
          ))}
      </ChipRow>
    </BottomSheet>
  );
}
