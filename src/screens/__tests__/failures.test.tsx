import { screen } from '@testing-library/react-native';

import { US_LOCALE } from '../../../dev/fakes/locales';
import { SCENARIOS } from '../../../dev/scenarios';
import { combineSteps } from '../../../dev/scenarios/steps';
import { INVALID_VALUE_PATTERN } from '../../../dev/testing/bannedWords';
import {
  press,
  renderApp,
  renderOverview,
  selectPeriod,
  waitForRefresh,
} from '../../../dev/testing/renderApp';
import { DAY_MS } from '../../constants/time';

const STORED_INSIGHT = 'Resting heart rate was higher than your usual today.';

afterEach(() => jest.restoreAllMocks());

describe('a failed refresh', () => {
  it.each([
    ['phoneLocked', 'Your iPhone was locked'],
    ['importFailed', /^Steps and workouts didn’t update\./],
    ['accessNotRequested', 'Health needs your permission'],
    ['diskFull', 'This iPhone is out of space'],
  ])('names the cause and keeps the stored results in %s', async (scenario, message) => {
    await renderApp(scenario);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByText(STORED_INSIGHT)).toBeOnTheScreen();
  });

  it('dates the stored results when they are from an earlier day', async () => {
    await renderApp(combineSteps(SCENARIOS.diskFull, ({ clock }) => clock.advance(3 * DAY_MS)));

    expect(
      await screen.findByText(/The results below are from Sunday, Jan 10\.$/),
    ).toBeOnTheScreen();
  });

  it('clears its message after a successful retry', async () => {
    const { healthSource } = await renderOverview('phoneLocked');

    healthSource.queryErrors.clear();
    await press('Try again');
    await waitForRefresh();

    expect(screen.queryByText('Your iPhone was locked')).toBeNull();
  });
});

describe('a database that does not open', () => {
  it('opens on retry once the fault has ended', async () => {
    const { databaseFile } = await renderApp('databaseUnreadable');
    await screen.findByText('Selfsame couldn’t reach its data');

    databaseFile.beforeStatement = () => undefined;
    await press('Try again');
    await waitForRefresh();

    expect(screen.getByText(STORED_INSIGHT)).toBeOnTheScreen();
  });

  it('says what would be lost before it replaces a corrupt file', async () => {
    await renderApp('databaseCorrupt');

    await press('Import again');

    expect(
      screen.getByText(/Screen Time history, your tags and the days you left out .* would be lost/),
    ).toBeOnTheScreen();
  });

  it('imports again after replacing a corrupt file', async () => {
    await renderApp('databaseCorrupt');

    await press('Import again', 'Replace and import');
    await waitForRefresh();

    expect(screen.getByText(STORED_INSIGHT)).toBeOnTheScreen();
  });

  it('offers no way to replace a file from a newer version', async () => {
    await renderApp('databaseFromNewerVersion');

    expect(await screen.findByText('Update Selfsame to continue')).toBeOnTheScreen();
    expect(screen.queryAllByRole('button')).toEqual([]);
  });
});

describe('a render error', () => {
  it('shows the error screen, and recovers when the cause has ended', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    let languageTag = 'not a language tag';
    await renderApp('highHeartRateToday', { getLocale: () => ({ ...US_LOCALE, languageTag }) });
    await screen.findByText('This screen couldn’t be shown');

    languageTag = 'en-US';
    await press('Start again');
    await waitForRefresh();

    expect(screen.getByText(STORED_INSIGHT)).toBeOnTheScreen();
  });
});

describe('invalid readings', () => {
  it.each([
    ['Overview', []],
    ['Heart', ['Open Heart']],
    ['Activity', ['Open Activity']],
    ['the evidence', [/Change Insight/]],
    ['All Collected Data', ['All Collected Data', /^Dates/]],
  ])('put no invalid number on %s', async (_, buttonNames) => {
    await renderOverview('unusualReadings');
    selectPeriod('7 Days');

    await press(...buttonNames);

    expect(await screen.findAllByText(/bpm|steps|min/)).not.toHaveLength(0);
    expect(screen.queryAllByText(INVALID_VALUE_PATTERN)).toEqual([]);
  });
});
