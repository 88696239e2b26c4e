import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { BottomSheet } from '../../src/components/common/BottomSheet';
import { Chip } from '../../src/components/common/Chip';
import { ChipRow } from '../../src/components/common/ChipRow';
import { Icon } from '../../src/components/common/Icon';
import { Section } from '../../src/components/common/Section';
import { Text } from '../../src/components/common/Text';
import { Touchable } from '../../src/components/common/Touchable';
import { colors, sizes, spacing } from '../../src/constants/theme';
import { getClockWallTime } from '../../src/utils/localDate';
import type { FakeEnvironment } from '../fakes/createFakeEnvironment';
import { SCENARIO_NAMES, type ScenarioName } from '../scenarios';
import { CLOCK_ACTIONS, SAMPLE_ACTIONS } from './panelActions';

interface DevPanelProps {
  scenarioName: ScenarioName;
  environment: FakeEnvironment;
  onSelectScenario: (name: ScenarioName) => void;
}

export function DevPanel({
  scenarioName,
  environment,
  onSelectScenario,
}: DevPanelProps): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  const { clock } = environment;
  const wallTime = new Date(getClockWallTime(clock, clock.getNow()))
    .toISOString()
    .slice(0, 16)
    .replace('T', ' ');

  function renderChip(title: string, action: () => void, isSelected = false): ReactElement {
    function handlePress(): void {
      action();
      setIsVisible(false);
    }
    return <Chip key={title} title={title} isSelected={isSelected} onPress={handlePress} />;
  }

  function renderActions(actions: typeof SAMPLE_ACTIONS): ReactElement {
    return (
      <ChipRow>
        {Object.entries(actions).map(([title, action]) =>
          renderChip(title, () => action(environment)),
        )}
      </ChipRow>
    );
  }

  return (
    <>
      <Touchable
        aria-label="Development panel"
        onPress={() => setIsVisible(true)}
        style={styles.tab}
      >
        <Icon name="flask-outline" size={14} color="textSecondary" />
      </Touchable>
      <BottomSheet title="Development" isVisible={isVisible} onClose={() => setIsVisible(false)}>
        <Text color="textSecondary">After a change, refresh Overview with its Updated button.</Text>
        <Section title="Sources">{renderActions(SAMPLE_ACTIONS)}</Section>
        <Section title={`Clock: ${wallTime}`}>{renderActions(CLOCK_ACTIONS)}</Section>
        <Section title="Scenario">
          <ChipRow>
            {SCENARIO_NAMES.map((name) =>
              renderChip(name, () => onSelectScenario(name), name === scenarioName),
            )}
          </ChipRow>
        </Section>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  // Narrower than the gutter, so it never covers content.
  tab: {
    position: 'absolute',
    right: 0,
    bottom: '22%',
    alignItems: 'center',
    justifyContent: 'center',
    width: spacing.gutter - 2,
    height: sizes.touchTarget,
    borderTopLeftRadius: spacing.sm,
    borderBottomLeftRadius: spacing.sm,
    backgroundColor: colors.control,
  },
});
