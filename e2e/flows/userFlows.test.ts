import assert from 'node:assert/strict';

import { testFlow } from '../support/testFlow';

testFlow('leads from Welcome to an insight in every period', 'welcome', async (app) => {
  await app.connectHealth();

  await app.expectText('Resting heart rate was higher than your usual today.');
  await app.selectPeriod('7 Days');
  await app.expectText('Sleep duration has been lower than your usual on 5 of the last 7 days.');
  await app.selectPeriod('30 Days');
  await app.expectText('Resting heart rate has been higher than your usual over the last 30 days.');
});

testFlow('reaches Overview after access is allowed in Settings', 'healthDenied', async (app) => {
  await app.connectHealth();

  await app.press('Open Settings', 'Choose types again', 'Continue');

  await app.expectText('Change Insight');
});

testFlow('reads a day by dragging across a chart', 'highHeartRateToday', async (app) => {
  await app.press('Open Heart');

  await app.dragChart(0.1);
  await app.expectText('No value');
  await app.page.mouse.up();

  await app.expectText('4.0 spreads above your usual');
});

testFlow('scrolls through pages of steps with few rows mounted', 'learning', async (app) => {
  await app.press(/^Activity,/, 'Steps, Readings');
  // The oldest date, which no scroll step can pass. FlashList also mounts headings off screen for
  // a moment, so only the one above the list shows the position.
  const oldestDate = app.page.getByTestId('top-date').getByText('Thursday, Dec 31');

  await app.scrollListUntilVisible(oldestDate);

  assert((await app.page.getByRole('listitem').count()) < 60);
});

testFlow('filters readings by a picked range', 'highHeartRateToday', async (app) => {
  await app.press(
    'All Collected Data',
    /^Dates/,
    /^From/,
    '2027-01-03',
    /^To:/,
    '2027-01-05',
    'Done',
  );

  await app.expectText('3 readings');
});

testFlow('drops a deleted sample on refresh', 'highHeartRateToday', async (app) => {
  await app.changeSource('Delete the latest resting heart rate');

  await app.expectText('Resting 60 bpm yesterday');
  await app.press('All Collected Data');
  await app.expectText('20 readings');
});

testFlow('follows the clock to the next date', 'highHeartRateToday', async (app) => {
  await app.changeSource('+1 day');

  await app.expectText('Monday, Jan 11');
});

testFlow('recovers from a failed import on retry', 'importFailed', async (app) => {
  await app.expectText('Health couldn’t be read');

  await app.press('Development panel', 'End all failures', 'Try again');

  await app.expectNoText('Health couldn’t be read');
});

testFlow('imports again after replacing a corrupt database', 'databaseCorrupt', async (app) => {
  await app.press('Import again', 'Replace and import');

  await app.expectText('Change Insight');
});

testFlow('removes a type that is turned off', 'learning', async (app) => {
  await app.press('Settings', /^Adjust health types/);
  await app.toggleSwitch('Sleep');

  await app.press('Save', 'Done', 'Back');

  await app.expectText('Turned off in Settings');
});

testFlow('rebuilds the baseline', 'learning', async (app) => {
  await app.press('Settings', /^Rebuild baseline/);

  await app.expectText('Rebuilt from your stored readings');
});

testFlow('onboards again after Delete all local data', 'learning', async (app) => {
  await app.press('Settings', 'Delete all local data', 'Delete everything');

  await app.connectHealth();

  await app.expectText('Getting to know your usual');
});

testFlow('shows the top five apps after connecting Screen Time', 'overview', async (app) => {
  await app.press('Connect Screen Time', 'Connect Screen Time', 'Open the report');

  await app.expectText('Most used');
  assert.equal(await app.page.getByRole('listitem').count(), 5);
});

testFlow('restores Screen Time after a revoke and a reconnect', 'screenTimeHigher', async (app) => {
  await app.changeSource('Revoke Screen Time');
  await app.expectText('Access was turned off in iOS');

  await app.press('Reconnect', 'Reconnect Screen Time');
  await app.expectText('Screen Time is on');
  await app.press('Back');

  await app.expectText('About 6 h 40 min yesterday');
});

testFlow('removes the Screen Time row on Disconnect', 'screenTimeLearning', async (app) => {
  await app.press('Settings', /^Screen Time/, 'Disconnect', 'Disconnect and delete');

  await app.expectText('Screen Time +');
});

testFlow('looks back at a date and returns to today', 'highHeartRateToday', async (app) => {
  await app.press(/^History/, /^Friday, Jan 8/, 'Previous day');
  await app.expectText('Resting 59 bpm on Thu, Jan 7');

  await app.press(/Back to today/);

  await app.expectText('Resting 66 bpm today');
});

testFlow(
  'reaches the readings behind an insight in two taps',
  'highHeartRateToday',
  async (app) => {
    await app.press(/Change Insight/, 'Resting heart rate, Readings');

    await app.expectText('1 reading');
  },
);

testFlow('tags a day and leaves a range out of the baseline', 'highHeartRateToday', async (app) => {
  await app.press(/^Add context/);
  await app.page.getByRole('textbox', { name: 'A tag of your own' }).fill('Night shift');
  await app.toggleSwitch('Leave out of my usual');
  await app.press(/^From/, '2027-01-08', 'Save');
  await app.expectText(/Night shift. · Left out of your usual/);

  await app.press('Open Heart');

  await app.expectText('Your usual: 59–61 bpm, from 18 days');
});

testFlow('loads every screen while offline', 'screenTimeLearning', async (app) => {
  await app.expectText(/^Updated/);
  await app.page.waitForLoadState('networkidle');
  await app.page.context().setOffline(true);
  const requests: string[] = [];
  app.page.on('request', (request) => requests.push(request.url()));

  await app.press(
    /^Updated/,
    'Open Heart',
    'Resting heart rate, Readings',
    'Back',
    'Back',
    'Settings',
  );
  await app.press(/^About analysis/, 'Back', /^Privacy/, 'Back', /^Adjust health types/, 'Back');
  await app.press(/^Screen Time/, 'Open the report');

  await app.expectText('Most used');
  assert.deepEqual(requests, []);
});
