import type { ScenarioName } from '../../dev/scenarios';
import type { AppPage } from './AppPage';

type Step = (app: AppPage) => Promise<void>;

/** How to reach one state of one screen, and a text that shows that it was reached. */
export type ScreenState = [scenario: ScenarioName, expectedText: string | RegExp, ...steps: Step[]];

const press =
  (...names: (string | RegExp)[]): Step =>
  (app) =>
    app.press(...names);
const selectPeriod =
  (name: string): Step =>
  (app) =>
    app.selectPeriod(name);
const showPanel =
  (pageNumber: number): Step =>
  (app) =>
    app.showWelcomePanel(pageNumber);
const connectHealth: Step = (app) => app.connectHealth();
const selectWeek = selectPeriod('7 Days');
const selectMonth = selectPeriod('30 Days');
const openEvidence = press(/Change Insight/);
const connectScreenTime = press('Connect Screen Time', 'Connect Screen Time');
const openReport = press('Open Screen Time', 'Screen time, Report');

export const SCREEN_STATES = {
  'welcome-purpose': ['welcome', 'You, compared with you'],
  'welcome-privacy': ['welcome', 'It all stays here', showPanel(2)],
  'welcome-disclaimer': ['welcome', 'Connect Health', showPanel(3)],
  'health-permission': ['welcome', 'Choose what to read', showPanel(3), press('Connect Health')],
  'health-unavailable': ['healthUnavailable', 'Health isn’t available', connectHealth],
  'import-progress': ['firstImportPaused', /^6,\d{3}$|^7,\d{3}$/, connectHealth],
  'import-failed': ['firstImportFailed', 'Health couldn’t be read', connectHealth],
  'import-no-data': ['healthDenied', 'No health data available', connectHealth],

  'overview-today': ['overview', /^Updated/],
  'overview-week': ['screenTimeConnected', 'On the same days', selectWeek],
  'overview-month': ['overview', /over the last 30 days/, selectMonth],
  'overview-learning': ['learning', 'Getting to know your usual'],
  'overview-learning-month': ['learning', /^Learning: 0 of 45/, selectMonth],
  'overview-nothing': ['nothingStandsOut', /^Nothing stands out/],
  'overview-few-days': ['threeHighDays', /^Higher on 3 days only/, selectWeek],
  'overview-opposite': ['oppositeHeartChanges', /heart rate variability lower/],
  'overview-after-midnight': ['afterMidnight', /the night that ended yesterday/],
  'overview-phone-only': ['phoneOnly', 'Activity only, for now'],
  'overview-stale': ['staleData', 'No new readings since Jan 10'],
  'overview-refreshing': ['refreshing', 'Updating…'],
  'overview-locked': ['phoneLocked', 'Your iPhone was locked'],
  'overview-import-failed': ['importFailed', /^Steps and workouts didn’t update/],
  'overview-not-requested': ['accessNotRequested', 'Health needs your permission'],
  'overview-disk-full': ['diskFull', 'This iPhone is out of space'],
  'overview-first-load': ['databaseMissing', /^6,\d{3}$|^7,\d{3}$/],
  'overview-german': ['germanRegion', 'Updated 09:41', selectWeek],
  'overview-revoked': ['screenTimeRevoked', 'Screen Time access is off'],
  'overview-past': ['taggedDays', 'Back to today', press(/^History/, /^Tuesday, Jan 5/)],
  'overview-past-too-few': [
    'overview',
    /^Too few stored days/,
    press(/^History/, 'Previous month', 'Previous month', /Nov 3,/),
    selectMonth,
  ],

  history: ['taggedDays', 'December 2026', press(/^History/, 'Previous month')],
  'evidence-today': ['overview', 'How rare this is for you', openEvidence],
  'evidence-week': ['newWatch', /^Source changed/, selectWeek, openEvidence],
  'evidence-month': ['taggedDays', /that set it/, selectMonth, openEvidence],
  'evidence-together': ['overview', /^Before this period/, selectWeek, press(/On the same days/)],
  context: ['taggedDays', 'A tag of your own', press(/^Context for today/)],
  'context-learning': [
    'highHeartRateToday',
    'This goes back to learning',
    press(/^Add context/),
    (app) => app.toggleSwitch('Leave out of my usual'),
    press(/^From/, '2026-12-28'),
  ],
  'context-discard': [
    'learning',
    'Discard your changes?',
    press(/^Add context/, 'Travel', 'Close'),
  ],

  'detail-heart': ['overview', 'Daily values', press('Open Heart')],
  'detail-sleep-week': ['taggedDays', 'Sleep midpoint', selectWeek, press('Open Sleep')],
  'detail-vitals': ['imperialUnits', '°F', press('Open Vitals')],
  'detail-consistency': ['overview', 'Lower means more regular', press('Open Consistency')],
  'detail-activity-month': ['germanRegion', 'Today so far', selectMonth, press('Open Activity')],
  'detail-new-watch': ['newWatch', /^Source changed on Dec 29/, press('Open Heart')],
  'detail-learning': ['learning', 'Still learning your usual', press('Open Heart')],
  'detail-in-bed': ['phoneOnly', /^Only time in bed is recorded,/, press('Open Sleep')],
  'detail-no-data': ['highHeartRateToday', 'Adjust health types', press('Open Heart')],
  'detail-screen-time': [
    'screenTimeConnected',
    /^iOS reports time.*4 of the last 30 days/,
    press('Open Screen Time'),
  ],

  readings: ['overview', /^[\d,]+ readings$/, press('All Collected Data')],
  'readings-sleep': ['overview', 'REM sleep', press('Open Sleep', /^Sleep duration yesterday/)],
  'readings-unusual': ['unusualReadings', /^Not counted/, press('All Collected Data')],
  'readings-empty': [
    'missingTypes',
    'No readings yet for this type.',
    press('All Collected Data', /^Type/, 'Workouts'),
  ],
  'readings-type-filter': ['learning', 'Cardio fitness', press('All Collected Data', /^Type/)],
  'readings-date-filter': ['learning', 'Done', press('All Collected Data', /^Dates/, '7 days')],

  settings: ['learning', 'Version 1.0.0', press('Settings')],
  'settings-delete': [
    'learning',
    'Delete all local data?',
    press('Settings', 'Delete all local data'),
  ],
  'health-types': ['learning', 'Health types', press('Settings', /^Adjust health types/)],
  'health-types-saved': [
    'learning',
    'Where the switches are',
    press('Settings', /^Adjust health types/, 'Save'),
  ],
  'about-analysis': ['learning', 'The three periods', press('Settings', /^About analysis/)],
  privacy: ['learning', 'No network', press('Settings', /^Privacy/)],

  'screen-time-connect': ['learning', 'Add Screen Time', press('Connect Screen Time')],
  'screen-time-connected': ['learning', 'Screen Time is on', connectScreenTime],
  'screen-time-error': ['screenTimeOffline', 'iOS needs a connection', connectScreenTime],
  'screen-time-reconnect': ['screenTimeRevoked', 'Reconnect Screen Time', press('Reconnect')],
  'screen-time-disconnect': [
    'learning',
    'Disconnect Screen Time?',
    connectScreenTime,
    press('Disconnect'),
  ],
  'screen-time-report': ['screenTimeConnected', 'Most used', selectWeek, openReport],
  'screen-time-report-empty': [
    'screenTimeNoApps',
    'No screen time in this period',
    connectScreenTime,
    press('Open the report'),
  ],

  'database-unreadable': ['databaseUnreadable', 'Selfsame couldn’t reach its data'],
  'database-corrupt': ['databaseCorrupt', 'Import again?', press('Import again')],
  'database-newer': ['databaseFromNewerVersion', 'Update Selfsame to continue'],
  'render-error': ['renderError', 'This screen couldn’t be shown'],
} satisfies Record<string, ScreenState>;

export async function reachState(
  app: AppPage,
  [, expectedText, ...steps]: ScreenState,
): Promise<void> {
  for (const step of steps) await step(app);
  await app.expectText(expectedText);
}
