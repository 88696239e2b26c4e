import { type ReactElement, useState } from 'react';

import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { describeDayNote, getDayNote } from '../../components/context/dayNoteEdits';
import { DayNoteSheet } from '../../components/context/DayNoteSheet';
import type { ResultView } from '../../store/selectors';
import { describeDate } from '../../utils/metricText';

export function ContextCard({ view }: { view: ResultView }): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const description = describeDayNote(getDayNote(view.notes, view.date));
  const day = describeDate(view, view.date);
  return (
    <>
      <ListCard>
        <ListRow
          icon="tag-outline"
          title={description ? `Context for ${day}` : 'Add context'}
          subtitle={description || `Tag ${day}, or leave it out of your usual`}
          onPress={() => setIsSheetVisible(true)}
        />
      </ListCard>
      <DayNoteSheet
        view={view}
        date={view.date}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
