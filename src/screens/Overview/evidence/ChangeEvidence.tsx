import { Fragment, type ReactElement } from 'react';

import { describeRarity } from '../../../analysis/evidence/rarity';
import type { ResultView } from '../../../store/selectors';
import type { Insight } from '../../../types/analysis';
import { listInsightDimensions, listNamedScores } from '../insightParts';
import { DimensionParts } from './DimensionParts';
import { RarityCard } from './RarityCard';
import { ScoreBasis, ScoreComparison } from './ScoreEvidence';

export interface EvidenceProps {
  view: ResultView;
  insight: Insight;
  /** Runs before another screen opens. */
  onLeave: () => void;
}

export function ChangeEvidence({ view, insight, onLeave }: EvidenceProps): ReactElement {
  const { history, result, period, date, formatter } = view;
  return (
    <>
      {listNamedScores(result, insight).map((score) => (
        <Fragment key={score.metric}>
          <ScoreComparison view={view} score={score} onLeave={onLeave} />
          <RarityCard sentences={describeRarity(history, score, period, date)} />
          <ScoreBasis view={view} score={score} />
        </Fragment>
      ))}
      {listInsightDimensions(result, insight).map(({ state }) => (
        <DimensionParts key={state.dimension} state={state} formatter={formatter} />
      ))}
    </>
  );
}
