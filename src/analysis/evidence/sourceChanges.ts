import { pairs } from 'd3-array';

import type { Metric } from '../../types/metric';
import type { DateRange, LocalDate } from '../../types/time';
import { isInRange } from '../../utils/localDate';
import type { History } from '../buildHistory';
import { isRunning } from '../scoring/metricScore';

/** A shorter run of another source is a stand-in, such as the phone while the watch charged. */
const MINIMUM_RUN_DAYS = 3;

export interface SourceChange {
  /** The first date from the new source. */
  date: LocalDate;
  previousName: string;
  name: string;
}

interface SourceRun {
  date: LocalDate;
  sourceId: string;
  sourceName: string;
  dayCount: number;
}

function listRuns(history: History, metric: Metric, lastDate: LocalDate): SourceRun[] {
  const runs: SourceRun[] = [];
  for (const day of history.series[metric]) {
    const { date, sourceId, sourceName, sampleCount } = day;
    if (date > lastDate || sampleCount === 0 || isRunning(history, metric, day)) continue;
    const run = runs.at(-1);
    if (run?.sourceId === sourceId) run.dayCount += 1;
    else if (sourceId !== null)
      runs.push({ date, sourceId, sourceName: sourceName ?? '', dayCount: 1 });
  }
  return runs;
}

/** The dates in `range` on which `metric` moved to another source, as known at the range's end. */
export function listSourceChanges(
  history: History,
  metric: Metric,
  range: DateRange,
): SourceChange[] {
  const runs = listRuns(history, metric, range.to);
  // A source never seen before counts from its first day, when its effect is most surprising.
  const isNewSource = (run: SourceRun): boolean =>
    run === runs.at(-1) && run === runs.find(({ sourceId }) => sourceId === run.sourceId);
  const sustainedRuns = runs.filter((run) => run.dayCount >= MINIMUM_RUN_DAYS || isNewSource(run));
  return pairs(sustainedRuns)
    .filter(
      ([previous, next]) => previous.sourceId !== next.sourceId && isInRange(next.date, range),
    )
    .map(([previous, next]) => ({
      date: next.date,
      previousName: previous.sourceName,
      name: next.sourceName,
    }));
}
