import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { BottomSheet } from '../../components/common/BottomSheet';
import { Chip } from '../../components/common/Chip';
import { Icon } from '../../components/common/Icon';
import { ListCard } from '../../components/common/ListCard';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { ALL_READING_TYPES, READING_TYPES } from '../../constants/sourceTypes';
import { sizes, spacing } from '../../constants/theme';
import type { ReadingType } from '../../types/reading';

const ALL_TYPES_OPTION = { label: 'All types', icon: 'format-list-bulleted' } as const;

interface TypeFilterProps {
  type: ReadingType | null;
  onChange: (type: ReadingType | null) => void;
}

export function TypeFilter({ type, onChange }: TypeFilterProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const title = (type ? READING_TYPES[type] : ALL_TYPES_OPTION).label;

  function renderOption(option: ReadingType | null): ReactElement {
    const { label, icon } = option ? READING_TYPES[option] : ALL_TYPES_OPTION;
    function handlePress(): void {
      setIsSheetVisible(false);
      onChange(option);
    }
    return (
      <Touchable
        key={label}
        aria-label={label}
        aria-selected={option === type}
        onPress={handlePress}
        style={styles.option}
      >
        <Icon name={icon} size={20} color="accentText" />
        <Text variant={option === type ? 'row' : 'lead'} style={styles.label}>
          {label}
        </Text>
        {option === type && <Icon name="check" size={20} />}
      </Touchable>
    );
  }

  return (
    <>
      <Chip
        title={title}
        label={`Type: ${title}`}
        trailingIcon="chevron-down"
        isSelected={type !== null}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet title="Type" isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)}>
        <ListCard>{[null, ...ALL_READING_TYPES].map(renderOption)}</ListCard>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  label: { flex: 1 },
});
