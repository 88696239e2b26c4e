import { type ReactElement, useState } from 'react';

import { BottomSheet } from '../../components/common/BottomSheet';
import { Card } from '../../components/common/Card';
import { CardLabel } from '../../components/common/CardLabel';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import type { ResultView } from '../../store/selectors';
import type { Insight } from '../../types/analysis';
import { CooccurrenceStrips } from './CooccurrenceStrips';
import { CooccurrenceEvidence } from './evidence/CooccurrenceEvidence';

export function CooccurrenceCard({
  view,
  insight,
}: {
  view: ResultView;
  insight: Insight;
}): ReactElement {
  const [isEvidenceVisible, setIsEvidenceVisible] = useState(false);
  const closeEvidence = (): void => setIsEvidenceVisible(false);
  return (
    <>
      <Touchable accessibilityHint="Shows the evidence" onPress={() => setIsEvidenceVisible(true)}>
        <Card>
          <CardLabel icon="set-center" title="On the same days" linkTitle="See why" />
          <Text>{insight.text}</Text>
          <CooccurrenceStrips view={view} insight={insight} />
        </Card>
      </Touchable>
      <BottomSheet
        title="What appeared together"
        isVisible={isEvidenceVisible}
        onClose={closeEvidence}
      >
        <CooccurrenceEvidence view={view} insight={insight} onLeave={closeEvidence} />
      </BottomSheet>
    </>
  );
}
