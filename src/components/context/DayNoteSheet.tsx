import { type ReactElement, useMemo, useState } from 'react';

import { findExclusionImpact } from '../../analysis/exclusionImpact';
import { useServiceAction } from '../../hooks/useServiceAction';
import type { ResultView } from '../../store/selectors';
import { updateDayNotes } from '../../store/thunks';
import type { LocalDate } from '../../types/time';
import { listDates } from '../../utils/localDate';
import { SheetContent, SheetModal } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { FailureNotice } from '../common/Notice';
import { Text } from '../common/Text';
import {
  addTypedTag,
  buildNoteEdits,
  findExcludedRange,
  getDayNote,
  isTagTooLong,
  listKnownTags,
} from './dayNoteEdits';
import { ExclusionEditor } from './ExclusionEditor';
import { TagEditor } from './TagEditor';

interface DayNoteFormProps {
  view: ResultView;
  date: LocalDate;
  onClose: () => void;
}

function DayNoteForm({ view, date, onClose }: DayNoteFormProps): ReactElement {
  const { notes, history, formatter } = view;
  const save = useServiceAction(updateDayNotes);
  const saved = {
    tags: getDayNote(notes, date).tags,
    excludedRange: findExcludedRange(notes, date),
  };
  const [tags, setTags] = useState(saved.tags);
  const [excludedRange, setExcludedRange] = useState(saved.excludedRange);
  const [typedText, setTypedText] = useState('');
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const knownTags = listKnownTags(notes, tags);
  const finalTags = addTypedTag(tags, typedText, knownTags);
  const hasChanges = JSON.stringify({ tags: finalTags, excludedRange }) !== JSON.stringify(saved);
  const impacts = useMemo(
    () => (excludedRange ? findExclusionImpact(history, listDates(excludedRange)) : []),
    [history, excludedRange],
  );

  async function handleSave(): Promise<void> {
    if (await save.run(buildNoteEdits(notes, date, finalTags, excludedRange))) onClose();
  }

  if (isConfirmingDiscard) {
    const keepEditing = (): void => setIsConfirmingDiscard(false);
    return (
      <SheetContent
        title="Discard your changes?"
        onClose={keepEditing}
        footer={
          <>
            <Button title="Keep editing" onPress={keepEditing} />
            <Button variant="secondary" title="Discard" onPress={onClose} />
          </>
        }
      >
        <Text color="textSecondary">The context you added to this day hasn’t been saved.</Text>
      </SheetContent>
    );
  }

  return (
    <SheetContent
      title={formatter.formatDate(date, 'long')}
      onClose={hasChanges ? () => setIsConfirmingDiscard(true) : onClose}
      footer={
        <>
          <FailureNotice failure={save.failure} />
          <Button
            title={impacts.length > 0 ? 'Leave out and save' : 'Save'}
            isDisabled={isTagTooLong(typedText)}
            isPending={save.isPending}
            onPress={handleSave}
          />
        </>
      }
    >
      <TagEditor
        knownTags={knownTags}
        tags={tags}
        onChangeTags={setTags}
        typedText={typedText}
        onChangeTypedText={setTypedText}
      />
      <ExclusionEditor
        date={date}
        range={excludedRange}
        allowedRange={{ from: history.firstDate, to: history.today }}
        impacts={impacts}
        onChange={setExcludedRange}
      />
    </SheetContent>
  );
}

/** Tags a date, and leaves it or a range around it out of the baselines. */
export function DayNoteSheet({
  isVisible,
  ...props
}: DayNoteFormProps & { isVisible: boolean }): ReactElement {
  return (
    <SheetModal isVisible={isVisible} onClose={props.onClose}>
      <DayNoteForm {...props} />
    </SheetModal>
  );
}
