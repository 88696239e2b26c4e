import { type ReactElement, useState } from 'react';

import { getPeriodRange } from '../../analysis/scoring/metricScore';
import { DayStrip } from '../../components/charts/DayStrip';
import { BottomSheet } from '../../components/common/BottomSheet';
import { Card } from '../../components/common/Card';
import { CardLabel } from '../../components/common/CardLabel';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { DIMENSIONS } from '../../constants/dimensions';
import { METRICS } from '../../constants/metrics';
import { NOTHING_STANDS_OUT } from '../../constants/text';
import type { ResultView } from '../../store/selectors';
import type { Insight, MetricScore } from '../../types/analysis';
import { capitalize } from '../../utils/text';
import { ChangeEvidence } from './evidence/ChangeEvidence';
import { listNamedScores } from './insightParts';

interface FindingCardProps {
  view: ResultView;
  insight: Insight;
  score: MetricScore;
}

function FindingCard({ view, insight, score }: FindingCardProps): ReactElement {
  const { period, date, formatter } = view;
  const [isEvidenceVisible, setIsEvidenceVisible] = useState(false);
  const closeEvidence = (): void => setIsEvidenceVisible(false);
  const { dimension, isCarriedForward } = METRICS[score.metric];
  return (
    <>
      <Touchable accessibilityHint="Shows the evidence" onPress={() => setIsEvidenceVisible(true)}>
        <Card isHighlighted>
          <CardLabel icon={DIMENSIONS[dimension].icon} title="Change Insight" linkTitle="See why" />
          <Text variant="heading">{insight.text}</Text>
          {insight.detail && <Text color="textSecondary">{capitalize(insight.detail)}</Text>}
          {period !== 'today' && !isCarriedForward && (
            <DayStrip
              range={getPeriodRange(period, date)}
              days={score.days}
              direction={insight.direction}
              formatter={formatter}
            />
          )}
        </Card>
      </Touchable>
      <BottomSheet
        title="Why this stands out"
        isVisible={isEvidenceVisible}
        onClose={closeEvidence}
      >
        <ChangeEvidence view={view} insight={insight} onLeave={closeEvidence} />
      </BottomSheet>
    </>
  );
}

export function ChangeInsightCard({ view }: { view: ResultView }): ReactElement {
  const insight = view.result.insights.find(({ kind }) => kind === 'change');
  const [score] = insight ? listNamedScores(view.result, insight) : [];
  if (insight && score) return <FindingCard view={view} insight={insight} score={score} />;
  return (
    <Card>
      <CardLabel icon="approximately-equal" title="Change Insight" />
      <Text variant="heading">{NOTHING_STANDS_OUT}</Text>
    </Card>
  );
}
