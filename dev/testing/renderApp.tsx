import { jest } from '@jest/globals';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, Dimensions, RefreshControl } from 'react-native';

import { App } from '../../App';
import type { AppDependencies } from '../../src/types/dependencies';
import { createFakeDependencies } from '../fakes/createFakeDependencies';
import { createFakeEnvironment, type FakeEnvironment } from '../fakes/createFakeEnvironment';
import { createNodeDatabaseFile } from '../node/createNodeDatabaseFile';
import { type ScenarioName, SCENARIOS } from '../scenarios';
import type { Scenario } from '../scenarios/steps';

configure({ asyncUtilTimeout: 20_000 });

/** Renders the whole app on real SQLite, as at a launch. */
export async function renderApp(
  scenario: ScenarioName | Scenario,
  overrides?: Partial<AppDependencies>,
): Promise<FakeEnvironment> {
  const environment = createFakeEnvironment(createNodeDatabaseFile().open);
  await (typeof scenario === 'string' ? SCENARIOS[scenario] : scenario)(environment);
  render(
    <App
      dependencies={{ ...createFakeDependencies(environment, () => undefined), ...overrides }}
    />,
  );
  return environment;
}

export async function waitForRefresh(): Promise<void> {
  await screen.findByText(/^Updated/, { includeHiddenElements: true });
}

/** Renders the app, and waits until the refresh at launch has ended. */
export async function renderOverview(
  ...parameters: Parameters<typeof renderApp>
): Promise<FakeEnvironment> {
  const environment = await renderApp(...parameters);
  await waitForRefresh();
  return environment;
}

/** Presses each button in turn. The last match is the one in the topmost sheet. */
export async function press(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    const button = (await screen.findAllByRole('button', { name, disabled: false })).at(-1);
    if (button) await act(async () => fireEvent.press(button));
  }
}

export function selectPeriod(name: string): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

export function setSwitch(name: string, isOn: boolean): void {
  fireEvent(screen.getByRole('switch', { name }), 'valueChange', isOn);
}

export async function openHealthPermission(): Promise<void> {
  const x = 2 * Dimensions.get('window').width;
  fireEvent.scroll(await screen.findByTestId('welcome-pager'), {
    nativeEvent: { contentOffset: { x } },
  });
  await press('Connect Health');
}

export async function connectHealth(): Promise<void> {
  await openHealthPermission();
  await press('Continue');
}

/** Pulls the topmost screen down, and waits until its spinner has stopped. */
export async function pullToRefresh(): Promise<void> {
  const getControl = (): ReturnType<typeof screen.UNSAFE_getByType> | undefined =>
    screen.UNSAFE_getAllByType(RefreshControl).at(-1);
  act(() => void getControl()?.props.onRefresh());
  await waitFor(() => {
    if (getControl()?.props.refreshing) throw new Error('RefreshControl is still refreshing');
  });
}

/** React Native's Jest preset replaces AppState with a mock that records its listeners. */
export function returnToForeground(): void {
  const subscriptions = jest.mocked(AppState.addEventListener).mock.calls;
  act(() => subscriptions.forEach(([event, listener]) => event === 'change' && listener('active')));
}

/** Returns a list that collects each SQL statement from now on. */
export function recordStatements({ databaseFile }: FakeEnvironment): string[] {
  const statements: string[] = [];
  databaseFile.beforeStatement = (sql) => statements.push(sql);
  return statements;
}
