import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listReadingTypes, READING_TYPES } from '../../constants/sourceTypes';
import { spacing } from '../../constants/theme';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectFormatter, selectRefreshFraction, selectSettings } from '../../store/selectors';
import type { ReadingType } from '../../types/reading';
import { Icon } from '../common/Icon';
import { ListCard } from '../common/ListCard';
import { PageIntro } from '../common/PageIntro';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';

function TypeRow({ type }: { type: ReadingType }): ReactElement {
  const formatter = useAppSelector(selectFormatter);
  const progress = useAppSelector((state) => state.sync.progressByType[type]);
  const { icon, label } = READING_TYPES[type];
  const hasReadings = progress !== undefined && progress.readingCount > 0;
  const emptyText = { waiting: 'Waiting', running: '', done: 'None', failed: 'Not read' }[
    progress?.status ?? 'waiting'
  ];

  return (
    <View accessible style={styles.row}>
      <Icon name={icon} size={20} color={progress ? 'accentText' : 'outline'} />
      <Text color={progress ? 'text' : 'textSecondary'} style={styles.label}>
        {label}
      </Text>
      <Text variant="caption" color="textSecondary">
        {hasReadings ? formatter.formatNumber(progress.readingCount) : emptyText}
      </Text>
      {progress?.status === 'running' && (
        <View style={styles.typeBar}>
          <ProgressBar fraction={progress.fraction} label={label} />
        </View>
      )}
      {progress?.status === 'done' && hasReadings && (
        <Icon name="check" size={18} color="accentText" />
      )}
    </View>
  );
}

/** `isNested` is for a screen that has a title of its own. */
export function ImportProgress({ isNested }: { isNested?: boolean }): ReactElement {
  const { enabledTypes, lookbackDays } = useAppSelector(selectSettings);
  const fraction = useAppSelector(selectRefreshFraction);
  const isAnalyzing = useAppSelector((state) => state.sync.analysisFraction > 0);

  return (
    <>
      <PageIntro
        isNested={isNested}
        title={isAnalyzing ? 'Finding your usual' : 'Reading your history'}
        text={`Up to ${lookbackDays} days from Apple Health. If you leave, it picks up where it stopped.`}
      />
      <View style={styles.totalBar}>
        <ProgressBar fraction={fraction} label="Import" />
      </View>
      <ListCard>
        {listReadingTypes(enabledTypes).map((type) => (
          <TypeRow key={type} type={type} />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  totalBar: { marginBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 46 },
  label: { flex: 1 },
  typeBar: { width: 64 },
});
