import type { ReactElement } from 'react';

import { Card } from '../../../components/common/Card';
import { CardLabel } from '../../../components/common/CardLabel';
import { Text } from '../../../components/common/Text';

export function RarityCard({ sentences }: { sentences: readonly string[] }): ReactElement {
  const [first = 'There isn’t enough earlier history to say yet', ...others] = sentences;
  return (
    <Card isHighlighted>
      <CardLabel icon="chart-bell-curve" title="How rare this is for you" />
      <Text variant="row">{first}.</Text>
      {others.map((sentence) => (
        <Text key={sentence} color="textSecondary">
          {sentence}.
        </Text>
      ))}
    </Card>
  );
}
