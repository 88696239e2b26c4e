import { sort } from 'd3-array';

import { describeDifferingMetrics, describeState } from '../../src/analysis/scoring/stateText';
import { DIMENSIONS } from '../../src/constants/dimensions';
import { ALL_PERIODS, PERIODS } from '../../src/constants/periods';
import { NOTHING_STANDS_OUT } from '../../src/constants/text';
import type { DimensionState, Insight, Period, PeriodResult } from '../../src/types/analysis';
import type { Formatter } from '../../src/utils/createFormatter';
import type { ReplayResult } from './replayExport';

const LABEL_WIDTH = 13;
const STATE_WIDTH = 29;

function joinInsightText({ text, detail }: Insight): string {
  return detail === null ? text : `${text} ${detail}`;
}

function toPeriodJson({ dimensions, insights }: PeriodResult): object {
  return {
    dimensions: dimensions.map(({ dimension, state, z, daysAvailable }) => ({
      dimension,
      state,
      z,
      daysAvailable,
    })),
    insights: insights.map((insight) => ({
      kind: insight.kind,
      metric: insight.metric,
      direction: insight.direction,
      text: joinInsightText(insight),
    })),
  };
}

export function formatJsonReport({ readingCount, history, analysis }: ReplayResult): string {
  const days = sort(Object.values(history.series).flat(), ({ date }) => date);
  const report = {
    readingCount,
    dailyMetrics: days.map(({ date, metric, value }) => ({ date, metric, value })),
    periods: Object.fromEntries(
      ALL_PERIODS.map((period) => [period, toPeriodJson(analysis.periods[period])]),
    ),
  };
  return JSON.stringify(report, null, 2);
}

function formatDimensionRow(state: DimensionState, formatter: Formatter): string {
  const zScore = state.z === null ? '' : `z ${formatter.formatNumber(state.z, 2).padStart(5)}`;
  const differences = describeDifferingMetrics(state) ?? '';
  const label = DIMENSIONS[state.dimension].label.padEnd(LABEL_WIDTH);
  return `${label}${describeState(state).padEnd(STATE_WIDTH)}${zScore}  ${differences}`;
}

function formatPeriod(period: Period, { analysis, formatter }: ReplayResult): string {
  const { dimensions, insights } = analysis.periods[period];
  const isAnyScored = dimensions.some(({ z }) => z !== null);
  const hasChange = insights.some(({ kind }) => kind === 'change');
  const lines = [
    ...(isAnyScored && !hasChange ? [NOTHING_STANDS_OUT] : []),
    ...insights.map(joinInsightText),
    ...dimensions.map((state) => formatDimensionRow(state, formatter)),
  ];
  return [PERIODS[period].label, ...lines.map((line) => `  ${line}`.trimEnd())].join('\n');
}

export function formatTextReport(result: ReplayResult): string {
  const { readingCount, history, analysis, formatter } = result;
  const heading = [
    `Results for ${analysis.date}`,
    `Stored dates: ${history.firstDate} to ${history.today}`,
    `Readings: ${formatter.formatNumber(readingCount)}`,
  ].join('\n');
  return [heading, ...ALL_PERIODS.map((period) => formatPeriod(period, result))].join('\n\n');
}
