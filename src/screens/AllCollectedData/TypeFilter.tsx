import { type ReactElement, useState } from 'react';

import { BottomSheet } from '../../components/common/BottomSheet';
import { Chip } from '../../components/common/Chip';
import { ChipRow } from '../../components/common/ChipRow';
import { ALL_READING_TYPES, READING_TYPES } from '../../constants/sourceTypes';
import type { ReadingType } from '../../types/reading';

const ALL_TYPES_TITLE = 'All types';

interface TypeFilterProps {
  type: ReadingType | null;
  onChange: (type: ReadingType | null) => void;
}

export function TypeFilter({ type, onChange }: TypeFilterProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const title = type ? READING_TYPES[type].label : ALL_TYPES_TITLE;

  function handleSelect(option: ReadingType | null): void {
    setIsSheetVisible(false);
    onChange(option);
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
        <ChipRow>
          <Chip
            title={ALL_TYPES_TITLE}
            isSelected={type === null}
            onPress={() => handleSelect(null)}
          />
          {ALL_READING_TYPES.map((option) => (
            <Chip
              key={option}
              icon={READING_TYPES[option].icon}
              title={READING_TYPES[option].label}
              isSelected={option === type}
              onPress={() => handleSelect(option)}
            />
          ))}
        </ChipRow>
      </BottomSheet>
    </>
  );
}
