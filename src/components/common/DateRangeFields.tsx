import type { ReactElement } from 'react';

import type { DateRange } from '../../types/time';
import { DateField } from './DateField';
import { ListCard } from './ListCard';

interface DateRangeFieldsProps {
  range: DateRange;
  allowedRange: DateRange;
  onChange: (range: DateRange) => void;
}

/** When one end passes the other, both become that date, so the range is never reversed. */
export function DateRangeFields({
  range,
  allowedRange,
  onChange,
}: DateRangeFieldsProps): ReactElement {
  return (
    <ListCard>
      <DateField
        title="From"
        date={range.from}
        allowedRange={allowedRange}
        onChange={(from) => onChange({ from, to: from > range.to ? from : range.to })}
      />
      <DateField
        title="To"
        date={range.to}
        allowedRange={allowedRange}
        onChange={(to) => onChange({ from: to < range.from ? to : range.from, to })}
      />
    </ListCard>
  );
}
