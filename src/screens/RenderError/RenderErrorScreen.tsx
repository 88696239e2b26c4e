import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ScreenBody } from '../../components/common/ScreenBody';
import { ScreenFrame } from '../../components/common/ScreenFrame';

export function RenderErrorScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <ScreenFrame>
      <ScreenBody footer={<Button title="Start again" onPress={resetErrorBoundary} />}>
        <EmptyState
          icon="restart-alert"
          title="This screen couldn’t be shown"
          text="Your data is safe. Start again, and if this keeps happening, check the App Store for an update."
        />
      </ScreenBody>
    </ScreenFrame>
  );
}
