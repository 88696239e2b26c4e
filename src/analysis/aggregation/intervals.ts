import { bisector, sum } from 'd3-array';

import type { Instant } from '../../types/time';

export interface Interval {
  start: Instant;
  end: Instant;
}

const endBisector = bisector((interval: Interval) => interval.end);

/** Returns disjoint, non-empty intervals in order. Gaps of up to `maximumGapMs` are closed. */
export function mergeIntervals(intervals: readonly Interval[], maximumGapMs = 0): Interval[] {
  const merged: Interval[] = [];
  for (const { start, end } of [...intervals].sort((a, b) => a.start - b.start)) {
    const last = merged[merged.length - 1];
    if (last && start - last.end <= maximumGapMs) last.end = Math.max(last.end, end);
    else if (end > start) merged.push({ start, end });
  }
  return merged;
}

/** `merged` is a result of mergeIntervals. Intervals that only touch do not overlap. */
export function overlapsAny(interval: Interval, merged: readonly Interval[]): boolean {
  const next = merged[endBisector.right(merged, interval.start)];
  return next !== undefined && next.start < interval.end;
}

/** Both arguments are results of mergeIntervals. */
export function subtractIntervals(
  intervals: readonly Interval[],
  removals: readonly Interval[],
): Interval[] {
  const remainders: Interval[] = [];
  for (const interval of intervals) {
    let { start } = interval;
    for (const removal of removals) {
      if (removal.end <= start || removal.start >= interval.end) continue;
      if (removal.start > start) remainders.push({ start, end: removal.start });
      start = removal.end;
    }
    if (start < interval.end) remainders.push({ start, end: interval.end });
  }
  return remainders;
}

export function sumDurations(intervals: readonly Interval[]): number {
  return sum(intervals, ({ start, end }) => end - start);
}

export function getMidpoint({ start, end }: Interval): Instant {
  return (start + end) / 2;
}
