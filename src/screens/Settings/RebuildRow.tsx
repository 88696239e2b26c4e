import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '../../components/common/ListRow';
import { ProgressBar } from '../../components/common/ProgressBar';
import { getFailureMessage } from '../../constants/failureMessages';
import { spacing } from '../../constants/theme';
import { useAppSelector } from '../../hooks/storeHooks';
import { useServiceAction } from '../../hooks/useServiceAction';
import { rebuildBaselines } from '../../store/thunks';

export function RebuildRow(): ReactElement {
  const { run, isPending, failure } = useServiceAction(rebuildBaselines);
  const fraction = useAppSelector((state) => state.sync.analysisFraction);
  const [isDone, setIsDone] = useState(false);

  function getSubtitle(): string {
    if (isPending) return 'Rebuilding…';
    if (failure) return `${getFailureMessage(failure).title}. ${getFailureMessage(failure).text}`;
    return isDone ? 'Rebuilt from your stored readings' : 'Recompute from stored readings';
  }

  async function handlePress(): Promise<void> {
    if (!isPending) setIsDone((await run()) !== null);
  }

  return (
    <ListRow
      icon={isDone && !isPending ? 'check' : 'refresh'}
      title="Rebuild baseline"
      subtitle={getSubtitle()}
      onPress={handlePress}
    >
      {isPending && (
        <View style={styles.progress}>
          <ProgressBar fraction={fraction} label="Rebuild" />
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: spacing.xs },
});
