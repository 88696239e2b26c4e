import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isDifferent } from '../../analysis/scoring/classification';
import {
  describeDifferingMetrics,
  describeState,
  describeTooFewDays,
} from '../../analysis/scoring/stateText';
import { DeviationGauge } from '../../components/charts/DeviationGauge';
import { Icon } from '../../components/common/Icon';
import { IconBadge } from '../../components/common/IconBadge';
import { ProgressBar } from '../../components/common/ProgressBar';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { getDimensionCaption } from '../../components/results/dimensionCaption';
import { DIMENSIONS } from '../../constants/dimensions';
import { listScoredMetrics } from '../../constants/metrics';
import { PERIODS } from '../../constants/periods';
import { NO_DATA_CHECK_PERMISSIONS } from '../../constants/text';
import { spacing } from '../../constants/theme';
import type { ResultView } from '../../store/selectors';
import type { DimensionState } from '../../types/analysis';

export function DimensionRow({
  view,
  state,
}: {
  view: ResultView;
  state: DimensionState;
}): ReactElement {
  const navigation = useNavigation();
  const { dimension, z, progress } = state;
  const { label, icon } = DIMENSIONS[dimension];
  const isEmphasized = isDifferent(state.state);
  const caption = getDimensionCaption(view, state);
  // That caption begins with the state's own words.
  const stateText = caption === NO_DATA_CHECK_PERMISSIONS ? null : describeState(state);
  // With one metric, the state already says that it differs.
  const differing =
    listScoredMetrics(dimension).length > 1 ? describeDifferingMetrics(state) : null;
  const remark = [describeTooFewDays(state), differing].filter(Boolean).join(' · ');

  return (
    <Touchable
      aria-label={[label, stateText, caption, remark].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('DimensionDetail', { dimension })}
      style={styles.row}
    >
      <IconBadge name={icon} tone={isEmphasized ? 'accent' : 'neutral'} />
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <Text variant="row" style={styles.title}>
            {label}
          </Text>
          {z !== null && (
            <DeviationGauge
              z={z}
              threshold={PERIODS[view.period].threshold}
              isEmphasized={isEmphasized}
            />
          )}
          {progress && (
            <View aria-hidden style={styles.progress}>
              <ProgressBar fraction={progress.dayCount / progress.requiredDayCount} label={label} />
            </View>
          )}
          <Icon name="chevron-right" size={20} color="outline" />
        </View>
        {stateText && (
          <Text
            variant={isEmphasized ? 'label' : 'body'}
            color={isEmphasized ? 'accentText' : 'text'}
          >
            {stateText}
          </Text>
        )}
        {caption && (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        )}
        {remark !== '' && (
          <Text variant="caption" color="accentText">
            {remark}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  content: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexGrow: 1 },
  progress: { width: 56 },
});
