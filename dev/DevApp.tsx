import { openDatabaseAsync } from 'expo-sqlite';
import { type ReactElement, useEffect, useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../App';
import { colors } from '../src/constants/theme';
import type { AppDependencies } from '../src/types/dependencies';
import { createFakeDependencies } from './fakes/createFakeDependencies';
import { createFakeEnvironment, type FakeEnvironment } from './fakes/createFakeEnvironment';
import { DevPanel } from './panel/DevPanel';
import { SCENARIO_NAMES, type ScenarioName, SCENARIOS } from './scenarios';

interface Session {
  id: number;
  scenarioName: ScenarioName;
  environment: FakeEnvironment;
  dependencies: AppDependencies;
}

async function startSession(scenarioName: ScenarioName): Promise<Session> {
  const environment = createFakeEnvironment(() =>
    openDatabaseAsync(':memory:', { useNewConnection: true }),
  );
  await SCENARIOS[scenarioName](environment);
  // The trip to iOS Settings ends with every type allowed.
  const dependencies = createFakeDependencies(environment, () =>
    environment.healthSource.deniedTypes.clear(),
  );
  return { id: Date.now(), scenarioName, environment, dependencies };
}

/** `?scenario=<name>` in the address chooses the first scenario. */
async function getInitialScenarioName(): Promise<ScenarioName> {
  const url = await Linking.getInitialURL();
  const requestedName = url && new URL(url).searchParams.get('scenario');
  return SCENARIO_NAMES.find((name) => name === requestedName) ?? 'welcome';
}

export function DevApp(): ReactElement {
  const [session, setSession] = useState<Session | null>(null);

  useEffect(() => {
    getInitialScenarioName().then(startSession).then(setSession);
  }, []);

  return (
    <View style={styles.root}>
      {session && (
        <SafeAreaProvider>
          <App key={session.id} dependencies={session.dependencies} />
          <DevPanel
            scenarioName={session.scenarioName}
            environment={session.environment}
            onSelectScenario={(name) => startSession(name).then(setSession)}
          />
        </SafeAreaProvider>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
