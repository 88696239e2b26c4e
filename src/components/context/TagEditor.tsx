import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { MAXIMUM_TAG_LENGTH } from '../../constants/tags';
import {
  colors,
  fonts,
  MAXIMUM_FONT_SCALE,
  radii,
  sizes,
  spacing,
  typography,
} from '../../constants/theme';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { addTypedTag, isTagTooLong, normalizeTag } from './dayNoteEdits';

interface TagEditorProps {
  knownTags: readonly string[];
  tags: readonly string[];
  onChangeTags: (tags: string[]) => void;
  typedText: string;
  onChangeTypedText: (text: string) => void;
}

export function TagEditor({
  knownTags,
  tags,
  onChangeTags,
  typedText,
  onChangeTypedText,
}: TagEditorProps): ReactElement {
  const isTooLong = isTagTooLong(typedText);

  function handleAdd(): void {
    if (isTooLong) return;
    onChangeTags(addTypedTag(tags, typedText, knownTags));
    onChangeTypedText('');
  }

  return (
    <View style={styles.editor}>
      <ChipRow>
        {knownTags.map((tag) => {
          const isSelected = tags.includes(tag);
          return (
            <Chip
              key={tag}
              title={tag}
              isSelected={isSelected}
              icon={isSelected ? 'check' : undefined}
              onPress={() =>
                onChangeTags(isSelected ? tags.filter((other) => other !== tag) : [...tags, tag])
              }
            />
          );
        })}
      </ChipRow>
      <Text aria-hidden variant="caption" color="textSecondary">
        A tag of your own
      </Text>
      <View style={styles.inputRow}>
        <TextInput
          aria-label="A tag of your own"
          placeholder="e.g. Night shift"
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          keyboardAppearance="dark"
          returnKeyType="done"
          maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
          value={typedText}
          onChangeText={onChangeTypedText}
          onSubmitEditing={handleAdd}
          style={styles.input}
        />
        <IconButton
          icon="plus"
          label="Add tag"
          isDisabled={isTooLong || normalizeTag(typedText) === ''}
          onPress={handleAdd}
        />
      </View>
      {isTooLong && (
        <Text role="alert" variant="caption" color="accentText">
          A tag can have up to {MAXIMUM_TAG_LENGTH} characters. Shorten it to save.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: spacing.xs },
  inputRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.round,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
  },
});
