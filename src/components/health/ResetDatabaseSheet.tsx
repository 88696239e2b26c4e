import type { ReactElement } from 'react';

import { useRefresh } from '../../hooks/useRefresh';
import { resetDatabase } from '../../store/thunks';
import { ConfirmationSheet } from '../common/ConfirmationSheet';

interface ResetDatabaseSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function ResetDatabaseSheet(props: ResetDatabaseSheetProps): ReactElement {
  const refresh = useRefresh();
  return (
    <ConfirmationSheet
      {...props}
      title="Import again?"
      text="Selfsame replaces its damaged data and reads your history from Apple Health again. Your Screen Time history, your tags and the days you left out exist only in the damaged data, and would be lost."
      confirmTitle="Replace and import"
      thunk={resetDatabase}
      onSuccess={refresh}
    />
  );
}
