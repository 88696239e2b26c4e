import type { ReactElement } from 'react';

import { ListCard } from '../../components/common/ListCard';
import { PeriodControl } from '../../components/common/PeriodControl';
import { ReconnectNotice } from '../../components/results/ReconnectNotice';
import { useAppDispatch } from '../../hooks/storeHooks';
import type { ResultView } from '../../store/selectors';
import { periodSelected } from '../../store/slices/viewSlice';
import { ChangeInsightCard } from './ChangeInsightCard';
import { ContextCard } from './ContextCard';
import { CooccurrenceCard } from './CooccurrenceCard';
import { PhoneOnlyNotice, StaleDataNotice } from './dataNotices';
import { DimensionRadar } from './DimensionRadar';
import { DimensionRow } from './DimensionRow';
import { RefreshFailureNotice } from './RefreshFailureNotice';
import { UnscoredCard } from './UnscoredCard';

export function OverviewResults({ view }: { view: ResultView }): ReactElement {
  const dispatch = useAppDispatch();
  const { period, date, today, result, settings } = view;
  const isAnyScored = result.dimensions.some(({ z }) => z !== null);
  const cooccurrence = result.insights.find(({ kind }) => kind === 'cooccurrence');

  return (
    <>
      <PeriodControl
        period={period}
        isPastDate={date !== today}
        onChange={(selected) => dispatch(periodSelected(selected))}
      />
      <RefreshFailureNotice view={view} />
      <StaleDataNotice view={view} />
      <DimensionRadar view={view} />
      {isAnyScored ? <ChangeInsightCard view={view} /> : <UnscoredCard view={view} />}
      {cooccurrence && <CooccurrenceCard view={view} insight={cooccurrence} />}
      <ListCard>
        {result.dimensions.map((state) => (
          <DimensionRow key={state.dimension} view={view} state={state} />
        ))}
      </ListCard>
      {settings.screenTimeRevoked && <ReconnectNotice />}
      <PhoneOnlyNotice view={view} />
      <ContextCard view={view} />
    </>
  );
}
