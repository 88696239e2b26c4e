import { type ReactElement, type ReactNode, useState } from 'react';

import { getFailureMessage } from '../../constants/failureMessages';
import type { Failure } from '../../types/failure';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ScreenBody } from '../common/ScreenBody';
import { ResetDatabaseSheet } from './ResetDatabaseSheet';

interface FailureViewProps {
  failure: Failure;
  onRetry: () => void;
  isRetrying?: boolean;
  /** Another way out, below the retry button. */
  children?: ReactNode;
}

/** The body of a screen that has nothing else to show. */
export function FailureView({
  failure,
  onRetry,
  isRetrying,
  children,
}: FailureViewProps): ReactElement {
  const [isResetVisible, setIsResetVisible] = useState(false);
  const isCorrupt = failure.code === 'corrupt';
  return (
    <ScreenBody
      footer={
        <>
          {isCorrupt && <Button title="Import again" onPress={() => setIsResetVisible(true)} />}
          {failure.code !== 'newerVersion' && (
            <Button
              variant={isCorrupt ? 'secondary' : 'primary'}
              title="Try again"
              isPending={isRetrying}
              onPress={onRetry}
            />
          )}
          {children}
        </>
      }
    >
      <EmptyState {...getFailureMessage(failure)} />
      <ResetDatabaseSheet isVisible={isResetVisible} onClose={() => setIsResetVisible(false)} />
    </ScreenBody>
  );
}
