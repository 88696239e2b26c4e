import * as constants from '../../constants/analysis';
import { ALL_METRICS, METRICS } from '../../constants/metrics';
import { PERIODS } from '../../constants/periods';
import { HOUR_MS } from '../../constants/time';
import type { IconName } from '../../types/icon';
import type { Formatter } from '../../utils/createFormatter';
import { formatCount, uncapitalize } from '../../utils/text';

interface Topic {
  icon: IconName;
  title: string;
  text: string;
}

function describeMinimumSpreads(formatter: Formatter): string {
  return ALL_METRICS.flatMap((metric) => {
    const { label, quantity, minimumSpread } = METRICS[metric];
    const differenceQuantity = quantity === 'temperature' ? 'temperatureDifference' : quantity;
    if (minimumSpread === undefined) return [];
    return `${uncapitalize(label)} ${formatter.formatQuantity(differenceQuantity, minimumSpread).replace(/^(\+|about )/, '')}`;
  }).join(', ');
}

/** The sections of About analysis. Every number is the constant that the analysis uses. */
export function listAnalysisTopics(formatter: Formatter): [title: string, topics: Topic[]][] {
  const formatDays = (count: number): string => formatCount(count, 'day');
  const formatHours = (durationMs: number): string => formatCount(durationMs / HOUR_MS, 'hour');
  const formatSpreads = (z: number): string => `${formatter.formatNumber(z, 1)} spreads`;
  const { today, '7d': week, '30d': month } = PERIODS;

  return [
    [
      'Your usual',
      [
        {
          icon: 'chart-bell-curve',
          title: 'The middle and the spread',
          text: `Your usual is the median of the ${formatDays(constants.BASELINE_WINDOW_DAYS)} before the day being compared, so one odd day barely moves it. It needs ${formatDays(constants.BASELINE_MINIMUM_DAYS)} with a value. A spread is a robust SD: ${formatter.formatNumber(constants.MAD_TO_SD, 4)} × the median absolute deviation (MAD). Days you leave out are skipped.`,
        },
        {
          icon: 'arrow-collapse-vertical',
          title: 'The smallest spread',
          text: `So that a very steady measure doesn’t make a tiny change look large, a spread is at least ${constants.MINIMUM_SPREAD_FRACTION * 100}% of the median (except for temperature), and at least: ${describeMinimumSpreads(formatter)}. For workouts it is also at least your typical workout day.`,
        },
      ],
    ],
    [
      'The three periods',
      [
        {
          icon: 'calendar-today',
          title: today.label,
          text: `Higher or lower from ${formatSpreads(today.threshold)}. Sleep, vitals and resting heart rate use last night or today. Anything that builds up over a day uses yesterday, because part of a day would always look low. A night counts ${formatHours(constants.SLEEP_SETTLING_MS)} after it ends.`,
        },
        {
          icon: 'calendar-week',
          title: week.label,
          text: `Each of the last ${week.dayCount} complete days is compared with its own usual. Higher or lower needs an average of ${formatSpreads(week.threshold)}, and ${formatDays(constants.WEEK_MINIMUM_DAYS)} outside the usual range on that side, so a few big days aren’t enough.`,
        },
        {
          icon: 'calendar-month',
          title: month.label,
          text: `The median of the last ${month.dayCount} complete days is compared with days ${constants.MONTH_BASELINE_NEWEST_DAY} to ${constants.MONTH_BASELINE_OLDEST_DAY} before today. It needs ${constants.MONTH_MINIMUM_DAYS} recent values and ${constants.MONTH_BASELINE_MINIMUM_DAYS} earlier ones. Higher or lower from ${formatSpreads(month.threshold)}.`,
        },
      ],
    ],
    [
      'What you are shown',
      [
        {
          icon: 'hexagon-outline',
          title: 'Dimensions',
          text: 'A dimension is the plain average of its measures. An average can hide one of them, so each row also names any measure that differs.',
        },
        {
          icon: 'text-short',
          title: 'Change Insight',
          text: `It names the leading measure of the dimension that differs most. If none differs, it names resting heart rate and heart rate variability when they moved opposite ways, or else one measure that is ${constants.FALLBACK_THRESHOLD_FACTOR} times past the threshold. Ordinary swings cross a threshold now and then: tap the card to see how rare yours is.`,
        },
        {
          icon: 'set-center',
          title: 'On the same days',
          text: `Shown when two dimensions were outside their usual range together on ${week.cooccurrenceMinimumDays} of ${formatDays(week.dayCount)}, or ${month.cooccurrenceMinimumDays} of ${month.dayCount}. It never says that one caused the other.`,
        },
      ],
    ],
    [
      'From readings to days',
      [
        {
          icon: 'watch',
          title: 'Several devices',
          text: 'Where readings overlap, only one counts: what you typed, then your watch, then your iPhone, then other apps. Impossible readings are marked “Not counted”. A day without readings is a gap, not a zero, except that a day with steps and no workout or flight has none of those.',
        },
        {
          icon: 'weather-night',
          title: 'Sleep',
          text: `Sleep belongs to the day you wake up. Naps add to it, and time in bed doesn’t. Breaks of up to ${formatHours(constants.SLEEP_SESSION_GAP_MS)} stay in one night, and a night needs ${formatHours(constants.MAIN_SESSION_MINIMUM_MS)} asleep. Consistency is the SD of your bedtime and midpoint over ${constants.VARIATION_WINDOW_NIGHTS} nights.`,
        },
        {
          icon: 'run-fast',
          title: 'Cardio fitness',
          text: `It is measured only now and then, so the latest reading stands for up to ${formatDays(constants.CARRY_FORWARD_DAYS)}.`,
        },
        {
          icon: 'earth',
          title: 'Time zones',
          text: 'A reading keeps the local time it was first read with, so travel never moves a past day. Few readings carry a zone: a first import made abroad dates the rest in that zone.',
        },
      ],
    ],
  ];
}
