import type { ReactElement } from 'react';

import { PullToRefresh } from '../../components/common/PullToRefresh';
import { ScreenBody } from '../../components/common/ScreenBody';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { FailureView } from '../../components/health/FailureView';
import { ImportProgress } from '../../components/health/ImportProgress';
import { PastDateBar } from '../../components/results/PastDateBar';
import { useAppSelector } from '../../hooks/storeHooks';
import { useRefresh } from '../../hooks/useRefresh';
import { selectIsRefreshing, selectRefreshFailure, selectResultView } from '../../store/selectors';
import { OverviewHeader } from './OverviewHeader';
import { OverviewResults } from './OverviewResults';

/** Onboarded without results: the database was replaced, or is missing after a restore. */
function FirstLoad(): ReactElement {
  const refresh = useRefresh();
  const failure = useAppSelector((state) =>
    selectIsRefreshing(state) ? null : selectRefreshFailure(state),
  );
  if (failure) return <FailureView failure={failure} onRetry={refresh} />;
  return (
    <ScreenBody>
      <ImportProgress isNested />
    </ScreenBody>
  );
}

export function OverviewScreen(): ReactElement {
  const view = useAppSelector(selectResultView);
  return (
    <ScreenFrame>
      <OverviewHeader view={view} />
      {view ? (
        <>
          <PastDateBar view={view} />
          <ScreenBody refreshControl={<PullToRefresh />}>
            <OverviewResults view={view} />
          </ScreenBody>
        </>
      ) : (
        <FirstLoad />
      )}
    </ScreenFrame>
  );
}
