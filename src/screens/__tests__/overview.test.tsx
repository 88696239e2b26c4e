import { act, screen } from '@testing-library/react-native';

import { BANNED_WORD_PATTERN } from '../../../dev/testing/bannedWords';
import {
  pullToRefresh,
  recordStatements,
  renderApp,
  renderOverview,
  returnToForeground,
  selectPeriod,
  waitForRefresh,
} from '../../../dev/testing/renderApp';
import { DAY_MS, MINUTE_MS } from '../../constants/time';

afterEach(() => jest.restoreAllMocks());

describe('Overview', () => {
  it('names resting heart rate when today is 66 against 20 days of 60 ± 1', async () => {
    await renderOverview('highHeartRateToday');

    expect(screen.getByRole('button', { name: /^Heart, Higher than usual/ })).toBeOnTheScreen();
    expect(
      screen.getByText('Resting heart rate was higher than your usual today.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('66 bpm · usually 60 bpm')).toBeOnTheScreen();
  });

  it('keeps 7 Days usual when only 3 days are high', async () => {
    await renderOverview('threeHighDays');

    selectPeriod('7 Days');

    expect(
      screen.getByRole('button', { name: /^Sleep, Usual, .*Higher on 3 days only$/ }),
    ).toBeOnTheScreen();
  });

  it('shows the association sentence when sleep is lower and activity higher on 5 common days', async () => {
    await renderOverview('cooccurrence');

    selectPeriod('7 Days');

    expect(
      screen.getByText(
        'Lower sleep and higher activity, on 5 days, appeared together; this does not mean one caused the other.',
      ),
    ).toBeOnTheScreen();
  });

  it.each(['Today', '7 Days', '30 Days'])(
    'shows an insight without a banned word in %s',
    async (period) => {
      await renderOverview('overview');

      selectPeriod(period);

      expect(screen.getByText(/than your usual/)).toBeOnTheScreen();
      expect(screen.queryAllByText(BANNED_WORD_PATTERN)).toEqual([]);
    },
  );

  it('says that nothing stands out when every dimension is usual', async () => {
    await renderOverview('nothingStandsOut');

    expect(
      screen.getByText('Nothing stands out from your usual in this period.'),
    ).toBeOnTheScreen();
  });

  it('gives the date on which learning is expected to end', async () => {
    await renderOverview('learning');

    expect(
      screen.getByText('Comparisons start after 14 days of history, around Thursday, Jan 14.'),
    ).toBeOnTheScreen();
  });

  it('names differing metrics on the row of a usual dimension', async () => {
    await renderOverview('oppositeHeartChanges');

    expect(
      screen.getByRole('button', {
        name: /^Heart, Usual, .*Resting heart rate higher · Heart rate variability lower$/,
      }),
    ).toBeOnTheScreen();
  });

  it('points to permissions for a dimension without any sample', async () => {
    await renderOverview('highHeartRateToday');

    expect(
      screen.getByLabelText('Activity, No data — check permissions in Settings.'),
    ).toBeOnTheScreen();
  });

  it('explains the empty dimensions to a user with only a phone', async () => {
    await renderOverview('phoneOnly');

    expect(screen.getByText('Activity only, for now')).toBeOnTheScreen();
  });

  it('dates the last reading when the data is stale', async () => {
    await renderApp('staleData');

    expect(await screen.findByText('No new readings since Jan 10')).toBeOnTheScreen();
  });

  it('follows the region and the units chosen in Health', async () => {
    await renderOverview('germanRegion');

    expect(screen.getByText('Updated 09:41')).toBeOnTheScreen();
    expect(screen.getByText(/^\d\d\.\d{3} steps yesterday$/)).toBeOnTheScreen();
  });

  it('gives the radar a spoken summary', async () => {
    await renderOverview('highHeartRateToday');

    expect(
      screen.getByRole('img', {
        name: /^Radar chart\. Sleep: No data\. Heart: Higher than usual\./,
      }),
    ).toBeOnTheScreen();
  });

  it('runs no query when the period changes', async () => {
    const statements = recordStatements(await renderOverview('cooccurrence'));

    selectPeriod('7 Days');
    await screen.findByText('On the same days');

    expect(statements).toEqual([]);
  });
});

describe('refreshing Overview', () => {
  it('shows stored results while the refresh at launch is still running', async () => {
    await renderApp('refreshing');

    expect(await screen.findByText('Updating…')).toBeOnTheScreen();
    expect(screen.getByText(/^Resting heart rate was higher/)).toBeOnTheScreen();
  });

  it('refreshes on a pull', async () => {
    const { clock } = await renderOverview('highHeartRateToday');

    clock.advance(10 * MINUTE_MS);
    await pullToRefresh();

    expect(screen.getByText('Updated 9:51 AM')).toBeOnTheScreen();
  });

  it('refreshes on return to the foreground', async () => {
    const { clock } = await renderOverview('highHeartRateToday');

    clock.advance(10 * MINUTE_MS);
    returnToForeground();

    expect(await screen.findByText('Updated 9:51 AM')).toBeOnTheScreen();
  });

  it('moves to the new date when midnight passes while it is open', async () => {
    const setIntervalSpy = jest.spyOn(globalThis, 'setInterval');
    const { clock } = await renderOverview('highHeartRateToday');
    const [checkClock] = setIntervalSpy.mock.calls.find(([, delay]) => delay === MINUTE_MS);

    clock.advance(DAY_MS);
    await act(async () => checkClock());
    await waitForRefresh();

    expect(screen.getByText('Monday, Jan 11')).toBeOnTheScreen();
    expect(
      screen.getByText('Resting heart rate was higher than your usual yesterday.'),
    ).toBeOnTheScreen();
  });
});
