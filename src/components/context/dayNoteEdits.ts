import { findOnDate } from '../../analysis/history/series';
import { MAXIMUM_TAG_LENGTH, SUGGESTED_TAGS } from '../../constants/tags';
import type { DayNote } from '../../types/metric';
import type { DateRange, LocalDate } from '../../types/time';
import { listDates, shiftDate } from '../../utils/localDate';
import { isolateText } from '../../utils/text';

export function getDayNote(notes: readonly DayNote[], date: LocalDate): DayNote {
  return findOnDate(notes, date) ?? { date, tags: [], isExcluded: false };
}

/** The tags and the exclusion of a date as one line; empty when it has neither. */
export function describeDayNote({ tags, isExcluded }: DayNote): string {
  return [...tags.map(isolateText), ...(isExcluded ? ['Left out of your usual'] : [])].join(' · ');
}

/** The suggested tags, then the user's own. */
export function listKnownTags(notes: readonly DayNote[], draftTags: readonly string[]): string[] {
  return [...new Set([...SUGGESTED_TAGS, ...notes.flatMap(({ tags }) => tags), ...draftTags])];
}

export function normalizeTag(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

export function isTagTooLong(text: string): boolean {
  return [...normalizeTag(text)].length > MAXIMUM_TAG_LENGTH;
}

/** Adds typed `text` to `tags`, in the spelling of a known tag that differs only in case. */
export function addTypedTag(
  tags: readonly string[],
  text: string,
  knownTags: readonly string[],
): string[] {
  const typed = normalizeTag(text);
  const tag = knownTags.find((known) => known.toLowerCase() === typed.toLowerCase()) ?? typed;
  return tag === '' || tags.includes(tag) ? [...tags] : [...tags, tag];
}

/** The unbroken run of excluded dates around `date`; null when `date` is not excluded. */
export function findExcludedRange(notes: readonly DayNote[], date: LocalDate): DateRange | null {
  if (!getDayNote(notes, date).isExcluded) return null;
  function findEnd(step: number): LocalDate {
    let end = date;
    while (getDayNote(notes, shiftDate(end, step)).isExcluded) end = shiftDate(end, step);
    return end;
  }
  return { from: findEnd(-1), to: findEnd(1) };
}

/** The notes to save so that `date` has `tags`, and `excludedRange` replaces its excluded run. */
export function buildNoteEdits(
  notes: readonly DayNote[],
  date: LocalDate,
  tags: string[],
  excludedRange: DateRange | null,
): DayNote[] {
  const previousRange = findExcludedRange(notes, date);
  const excludedDates = excludedRange ? listDates(excludedRange) : [];
  const editedDates = new Set([
    date,
    ...excludedDates,
    ...(previousRange ? listDates(previousRange) : []),
  ]);
  return [...editedDates].map((editedDate) => ({
    date: editedDate,
    tags: editedDate === date ? tags : getDayNote(notes, editedDate).tags,
    isExcluded: excludedDates.includes(editedDate),
  }));
}
