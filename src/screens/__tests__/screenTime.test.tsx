import { screen } from '@testing-library/react-native';

import { press, pullToRefresh, renderOverview, selectPeriod } from '../../../dev/testing/renderApp';

const ROW_NAME = /^Screen Time, /;

function connect() {
  return press('Connect Screen Time', 'Connect Screen Time');
}

describe('connecting Screen Time', () => {
  it('shows no row and keeps the other five dimensions when it is denied', async () => {
    await renderOverview('screenTimeDenied');

    await connect();
    await screen.findByText('Screen Time wasn’t allowed');
    await press('Back');

    expect(screen.queryByLabelText(ROW_NAME)).toBeNull();
    expect(
      screen.getAllByLabelText(/^(Sleep|Heart|Vitals|Consistency|Activity), .*usual/i),
    ).toHaveLength(5);
  });

  it.each([
    ['overview', 5],
    ['screenTimeThreeApps', 3],
  ])('reports a total and the top apps in %s', async (scenario, appCount) => {
    await renderOverview(scenario);

    await connect();
    await press('Open the report');

    expect(screen.getByText('Total, Jan 10')).toBeOnTheScreen();
    expect(screen.getAllByRole('listitem')).toHaveLength(appCount);
  });

  it('adds a learning row on the day of connection', async () => {
    await renderOverview('highHeartRateToday');

    await connect();
    await screen.findByText('Screen Time is on');
    await press('Back');

    expect(
      screen.getByLabelText('Screen Time, Learning: 0 of 14 days, Ready around Jan 26'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['passcodeRequired', 'A passcode is needed'],
    ['invalidAccount', 'An Apple Account is needed'],
    ['network', 'iOS needs a connection'],
    ['restricted', 'Screen Time is restricted'],
    ['conflict', 'Another app manages Screen Time'],
    ['unavailable', 'Screen Time isn’t available'],
  ])('has its own message for the error %s', async (code, title) => {
    const { screenTimeSource } = await renderOverview('highHeartRateToday');
    screenTimeSource.authorizationError = code;

    await connect();

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  it('is not offered in a build without the module', async () => {
    await renderOverview('highHeartRateToday', { screenTimeSource: null, ScreenTimeReport: null });
    expect(screen.queryByRole('button', { name: 'Connect Screen Time' })).toBeNull();

    await press('Settings');

    expect(screen.queryByText('Screen Time')).toBeNull();
  });
});

describe('connected Screen Time', () => {
  it('can be the Change Insight', async () => {
    await renderOverview('screenTimeHigher');

    selectPeriod('7 Days');

    expect(
      screen.getByText('Screen time has been higher than your usual on 6 of the last 7 days.'),
    ).toBeOnTheScreen();
  });

  it('shows the deviation for the period of the report', async () => {
    await renderOverview('screenTimeHigher');
    await press('Open Screen Time', 'Screen time, Report');

    selectPeriod('7 Days');

    expect(screen.getByText('Total, Jan 3 – 9')).toBeOnTheScreen();
    expect(
      screen.getByText(/^About 6 h \d\d min a day\. \d\.\d spreads above your usual of about 3 h/),
    ).toBeOnTheScreen();
  });

  it('says how many days were left out', async () => {
    await renderOverview('screenTimeConnected');

    await press('Open Screen Time');

    expect(screen.getByText(/4 of the last 30 days were left out/)).toBeOnTheScreen();
  });

  it('shows No data and a reconnect button after access is revoked', async () => {
    const { screenTimeSource } = await renderOverview('screenTimeHigher');

    screenTimeSource.revokeInSettings();
    await pullToRefresh();

    expect(screen.getByLabelText(/^Screen Time, No data/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Reconnect' })).toBeOnTheScreen();
  });

  it('scores its kept history again after reconnecting', async () => {
    await renderOverview('screenTimeRevoked');

    await press('Reconnect', 'Reconnect Screen Time');
    await screen.findByText('Screen Time is on');
    await press('Back');

    expect(
      screen.getByLabelText(/^Screen Time, .*usual, About \d h \d\d min yesterday$/i),
    ).toBeOnTheScreen();
  });

  it('loses its row and stops monitoring after Disconnect', async () => {
    const { screenTimeSource } = await renderOverview('screenTimeLearning');

    await press('Settings', /^Screen Time/, 'Disconnect', 'Disconnect and delete');

    expect(await screen.findByRole('heading', { name: 'Overview' })).toBeOnTheScreen();
    expect(screen.queryByLabelText(ROW_NAME)).toBeNull();
    expect(screenTimeSource.isMonitoring).toBe(false);
  });
});
