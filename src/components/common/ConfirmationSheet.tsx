import type { ReactElement } from 'react';

import { useServiceAction } from '../../hooks/useServiceAction';
import type { ServiceThunk } from '../../store/thunks';
import type { Snapshot } from '../../types/snapshot';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { FailureNotice } from './Notice';
import { Text } from './Text';

interface ConfirmationSheetProps {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  text: string;
  confirmTitle: string;
  thunk: ServiceThunk<Snapshot, void>;
  onSuccess?: () => void;
}

/** Asks before a use case that removes data, and stays open to show its failure. */
export function ConfirmationSheet({
  isVisible,
  onClose,
  title,
  text,
  confirmTitle,
  thunk,
  onSuccess,
}: ConfirmationSheetProps): ReactElement {
  const { run, isPending, failure } = useServiceAction(thunk);

  async function handleConfirm(): Promise<void> {
    if (!(await run())) return;
    onClose();
    onSuccess?.();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={() => !isPending && onClose()}
      title={title}
      footer={
        <>
          <Button
            variant="destructive"
            title={confirmTitle}
            isPending={isPending}
            onPress={handleConfirm}
          />
          <Button variant="secondary" title="Cancel" isDisabled={isPending} onPress={onClose} />
        </>
      }
    >
      <Text color="textSecondary">{text}</Text>
      <FailureNotice failure={failure} />
    </BottomSheet>
  );
}
