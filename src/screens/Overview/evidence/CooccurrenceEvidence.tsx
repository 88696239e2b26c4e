import { greatest } from 'd3-array';
import type { ReactElement } from 'react';

import { describeCooccurrenceRarity } from '../../../analysis/evidence/rarity';
import { listSharedDates } from '../../../analysis/insights/cooccurrenceInsight';
import { Card } from '../../../components/common/Card';
import { Section } from '../../../components/common/Section';
import { Text } from '../../../components/common/Text';
import { DIMENSIONS } from '../../../constants/dimensions';
import { formatList } from '../../../utils/text';
import { CooccurrenceStrips } from '../CooccurrenceStrips';
import { listInsightDimensions } from '../insightParts';
import type { EvidenceProps } from './ChangeEvidence';
import { DimensionParts } from './DimensionParts';
import { Fact } from './Fact';
import { RarityCard } from './RarityCard';
import { ScoreBasis, ScoreComparison } from './ScoreEvidence';

export function CooccurrenceEvidence({
  view,
  insight,
  onLeave,
}: EvidenceProps): ReactElement | null {
  const { history, result, period, date, formatter } = view;
  const [first, second] = listInsightDimensions(result, insight);
  if (!first || !second) return null;
  const sharedDates = listSharedDates(first.deviation, second.deviation).map((sharedDate) =>
    formatter.formatDate(sharedDate, 'short'),
  );

  return (
    <>
      <Card>
        <Text>{insight.text}</Text>
        <CooccurrenceStrips view={view} insight={insight} />
        <Fact
          icon="calendar-check-outline"
          text={`Both were outside your usual range on ${formatList(sharedDates)}.`}
        />
      </Card>
      <RarityCard
        sentences={describeCooccurrenceRarity(
          history,
          [first.deviation, second.deviation],
          period,
          date,
        )}
      />
      {[first, second].map(({ state, deviation }) => {
        const leadingScore = greatest(state.metrics, ({ z }) =>
          deviation.direction === 'higher' ? z : -z,
        );
        return (
          leadingScore && (
            <Section key={state.dimension} title={DIMENSIONS[state.dimension].label}>
              <ScoreComparison view={view} score={leadingScore} onLeave={onLeave} />
              <ScoreBasis view={view} score={leadingScore} />
              {state.metrics.length > 1 && <DimensionParts state={state} formatter={formatter} />}
            </Section>
          )
        );
      })}
    </>
  );
}
