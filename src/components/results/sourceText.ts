import type { SourceChange } from '../../analysis/evidence/sourceChanges';
import type { Formatter } from '../../utils/createFormatter';
import { formatSourceName } from '../../utils/text';

export function describeSourceChange(
  formatter: Formatter,
  { date, previousName, name }: SourceChange,
): string {
  const change =
    name === previousName
      ? `to another device named ${formatSourceName(name)}`
      : `from ${formatSourceName(previousName)} to ${formatSourceName(name)}`;
  return `Source changed on ${formatter.formatDate(date, 'short')}, ${change}`;
}
