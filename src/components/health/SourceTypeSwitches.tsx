import { groups } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DIMENSIONS } from '../../constants/dimensions';
import { ALL_SOURCE_TYPES, SOURCE_TYPES } from '../../constants/sourceTypes';
import { spacing } from '../../constants/theme';
import type { SourceType } from '../../types/reading';
import { ListCard } from '../common/ListCard';
import { SwitchRow } from '../common/SwitchRow';
import { Text } from '../common/Text';

const TYPES_BY_DIMENSION = groups(ALL_SOURCE_TYPES, (type) => SOURCE_TYPES[type].dimension);

interface SourceTypeSwitchesProps {
  enabledTypes: readonly SourceType[];
  onChange: (enabledTypes: SourceType[]) => void;
}

export function SourceTypeSwitches({
  enabledTypes,
  onChange,
}: SourceTypeSwitchesProps): ReactElement {
  function setEnabled(changedType: SourceType, isOn: boolean): void {
    onChange(
      ALL_SOURCE_TYPES.filter((type) =>
        type === changedType ? isOn : enabledTypes.includes(type),
      ),
    );
  }

  return (
    <>
      {TYPES_BY_DIMENSION.map(([dimension, types]) => (
        <View key={dimension} style={styles.group}>
          <Text role="heading" variant="caption" color="textSecondary" style={styles.heading}>
            {DIMENSIONS[dimension].label}
          </Text>
          <ListCard>
            {types.map((type) => (
              <SwitchRow
                key={type}
                icon={SOURCE_TYPES[type].icon}
                title={SOURCE_TYPES[type].label}
                isOn={enabledTypes.includes(type)}
                onChange={(isOn) => setEnabled(type, isOn)}
              />
            ))}
          </ListCard>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  heading: { marginLeft: spacing.xs },
});
