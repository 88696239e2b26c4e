import type { ReactElement } from 'react';

import { ListCard } from '../../components/common/ListCard';
import { ListRow } from '../../components/common/ListRow';
import { ScreenBody } from '../../components/common/ScreenBody';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Section } from '../../components/common/Section';
import { Text } from '../../components/common/Text';
import { DISCLAIMER } from '../../constants/text';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectFormatter } from '../../store/selectors';
import { listAnalysisTopics } from './analysisTopics';
import { WorkedExample } from './WorkedExample';

export function AboutAnalysisScreen(): ReactElement {
  const formatter = useAppSelector(selectFormatter);
  return (
    <ScreenFrame>
      <ScreenHeader title="About analysis" />
      <ScreenBody>
        <Text variant="lead">
          Selfsame compares you only with you. There are no scores, targets or hidden weights: these
          are the rules.
        </Text>
        <WorkedExample />
        {listAnalysisTopics(formatter).map(([sectionTitle, topics]) => (
          <Section key={sectionTitle} title={sectionTitle}>
            <ListCard>
              {topics.map(({ icon, title, text }) => (
                <ListRow key={title} icon={icon} title={title} subtitle={text} />
              ))}
            </ListCard>
          </Section>
        ))}
        <Text variant="caption" color="textSecondary">
          {DISCLAIMER}
        </Text>
      </ScreenBody>
    </ScreenFrame>
  );
}
