import type { ReactElement } from 'react';

import { ScreenFrame } from '../../components/common/ScreenFrame';
import { FailureView } from '../../components/health/FailureView';
import { useServiceAction } from '../../hooks/useServiceAction';
import { openData } from '../../store/thunks';
import type { Failure } from '../../types/failure';

export function OpenFailureScreen({ failure }: { failure: Failure }): ReactElement {
  const open = useServiceAction(openData);
  return (
    <ScreenFrame>
      <FailureView failure={failure} isRetrying={open.isPending} onRetry={() => open.run()} />
    </ScreenFrame>
  );
}
