import { ascending } from 'd3-array';

import type { Measurement, ReadingSource, SourceKind } from '../../types/reading';
import { type Interval, mergeIntervals, overlapsAny } from './intervals';

const SOURCE_KIND_PRIORITY: readonly SourceKind[] = ['manual', 'watch', 'phone', 'app'];

export interface SourceGroup {
  source: ReadingSource;
  readings: Measurement[];
}

function compareGroups(a: SourceGroup, b: SourceGroup): number {
  return (
    SOURCE_KIND_PRIORITY.indexOf(a.source.sourceKind) -
      SOURCE_KIND_PRIORITY.indexOf(b.source.sourceKind) ||
    b.readings.length - a.readings.length ||
    ascending(a.source.sourceName, b.source.sourceName) ||
    ascending(a.source.sourceId, b.source.sourceId)
  );
}

/** Returns the groups with the top-priority source first. */
export function groupBySource(readings: readonly Measurement[]): SourceGroup[] {
  const groups: SourceGroup[] = [];
  for (const reading of readings) {
    // The kind is part of the identity: one app can hold both typed and measured readings.
    const group = groups.find(
      ({ source }) =>
        source.sourceKind === reading.sourceKind && source.sourceId === reading.sourceId,
    );
    if (group) group.readings.push(reading);
    else groups.push({ source: reading, readings: [reading] });
  }
  return groups.sort(compareGroups);
}

/** The overlap rule: drops each reading that overlaps a kept reading of an earlier group. */
export function dropOverlappedReadings(groups: readonly SourceGroup[]): SourceGroup[] {
  const keptGroups: SourceGroup[] = [];
  let covered: Interval[] = [];
  for (const { source, readings } of groups) {
    const previous = keptGroups.at(-1);
    if (previous) covered = mergeIntervals(covered.concat(previous.readings));
    keptGroups.push({
      source,
      readings: readings.filter((reading) => !overlapsAny(reading, covered)),
    });
  }
  return keptGroups;
}
