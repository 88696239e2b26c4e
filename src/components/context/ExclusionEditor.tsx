import type { ReactElement } from 'react';

import type { ExclusionImpact } from '../../analysis/exclusionImpact';
import { METRICS } from '../../constants/metrics';
import { PERIODS } from '../../constants/periods';
import type { DateRange, LocalDate } from '../../types/time';
import { formatList, uncapitalize } from '../../utils/text';
import { DateRangeFields } from '../common/DateRangeFields';
import { ListCard } from '../common/ListCard';
import { Notice } from '../common/Notice';
import { SwitchRow } from '../common/SwitchRow';
import { Text } from '../common/Text';

const MAXIMUM_NAMED_METRICS = 4;

function describeImpact({ period, metrics }: ExclusionImpact): string {
  const names = metrics.map((metric) => uncapitalize(METRICS[metric].label));
  const shownNames =
    names.length > MAXIMUM_NAMED_METRICS
      ? [
          ...names.slice(0, MAXIMUM_NAMED_METRICS - 1),
          `${names.length - MAXIMUM_NAMED_METRICS + 1} more`,
        ]
      : names;
  return `${PERIODS[period].label} would stop comparing ${formatList(shownNames)}.`;
}

interface ExclusionEditorProps {
  date: LocalDate;
  /** Null when nothing is excluded. */
  range: DateRange | null;
  allowedRange: DateRange;
  impacts: readonly ExclusionImpact[];
  onChange: (range: DateRange | null) => void;
}

export function ExclusionEditor({
  date,
  range,
  allowedRange,
  impacts,
  onChange,
}: ExclusionEditorProps): ReactElement {
  return (
    <>
      <ListCard>
        <SwitchRow
          icon="calendar-remove-outline"
          title="Leave out of my usual"
          isOn={range !== null}
          onChange={(isOn) => onChange(isOn ? { from: date, to: date } : null)}
        />
      </ListCard>
      {range && <DateRangeFields range={range} allowedRange={allowedRange} onChange={onChange} />}
      {impacts.length > 0 ? (
        <Notice
          icon="progress-clock"
          title="This goes back to learning"
          text={`Too few days would remain for your usual. ${impacts.map(describeImpact).join(' ')}`}
        />
      ) : (
        <Text variant="caption" color="textSecondary">
          A day that is left out is still shown and compared, but no longer shapes your usual.
        </Text>
      )}
    </>
  );
}
