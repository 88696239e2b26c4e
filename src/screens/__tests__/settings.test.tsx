import { fireEvent, screen } from '@testing-library/react-native';

import { press, renderOverview, setSwitch, waitForRefresh } from '../../../dev/testing/renderApp';
import { loadTableRows } from '../../../dev/testing/tableRows';

async function countStoredRows({ databaseFile }) {
  return Object.values(await loadTableRows(await databaseFile.open())).flat().length;
}

async function setHeartRateEnabled(isOn) {
  await press('Settings', /^Adjust health types/);
  setSwitch('Resting heart rate', isOn);
  await press('Save', 'Done', 'Back');
  await waitForRefresh();
}

describe('Settings', () => {
  it('returns to Welcome with an empty database after Delete all local data', async () => {
    const environment = await renderOverview('taggedDays');

    await press('Settings', 'Delete all local data', 'Delete everything');

    expect(await screen.findByText('You, compared with you')).toBeOnTheScreen();
    expect(await countStoredRows(environment)).toBe(0);
    expect(environment.settingsStorage.items.size).toBe(0);
  });

  it('deletes nothing when the confirmation is canceled', async () => {
    const environment = await renderOverview('highHeartRateToday');
    const rowCount = await countStoredRows(environment);

    await press('Settings', 'Delete all local data', 'Cancel');

    expect(await countStoredRows(environment)).toBe(rowCount);
  });

  it('removes a type from the analysis when it is turned off', async () => {
    await renderOverview('highHeartRateToday');

    await setHeartRateEnabled(false);

    expect(screen.queryByText(/^Resting heart rate was higher/)).toBeNull();
    expect(screen.getByText('No health data available')).toBeOnTheScreen();
  });

  it('backfills a type when it is turned on again', async () => {
    await renderOverview('highHeartRateToday');
    await setHeartRateEnabled(false);

    await setHeartRateEnabled(true);

    expect(screen.getByText('66 bpm · usually 60 bpm')).toBeOnTheScreen();
  });

  it('shows the way to the switches in Health when iOS does not reopen its sheet', async () => {
    await renderOverview('highHeartRateToday');

    await press('Settings', /^Adjust health types/, 'Save');

    expect(
      await screen.findByText('Settings › Privacy & Security › Health › Selfsame'),
    ).toBeOnTheScreen();
    await waitForRefresh();
  });

  it('shows the progress of Rebuild baseline, and then its end', async () => {
    await renderOverview('highHeartRateToday');

    await press('Settings');

    fireEvent.press(screen.getByText('Rebuild baseline'));

    expect(screen.getByRole('progressbar', { name: 'Rebuild' })).toBeOnTheScreen();
    expect(await screen.findByText('Rebuilt from your stored readings')).toBeOnTheScreen();
  });

  it('says why Rebuild baseline failed', async () => {
    const { databaseFile } = await renderOverview('highHeartRateToday');
    databaseFile.failStatements(/^INSERT/, 'database or disk is full');

    await press('Settings', /^Rebuild baseline/);

    expect(await screen.findByText(/^This iPhone is out of space\./)).toBeOnTheScreen();
  });

  it('works an example through in About analysis', async () => {
    await renderOverview('highHeartRateToday');

    await press('Settings', /^About analysis/);

    expect(screen.getByText('z = (64 − 58) ÷ 3.0 = 2.0')).toBeOnTheScreen();
  });
});

describe('without a network', () => {
  it('loads every screen and makes no request', async () => {
    const requests = ['fetch', 'XMLHttpRequest', 'WebSocket'].map(
      (name) => (globalThis[name] = jest.fn()),
    );
    await renderOverview('screenTimeLearning');

    await press('Open Heart', 'Resting heart rate, Readings');
    await screen.findAllByRole('listitem');
    await press('Back', 'Back', 'Settings', /^About analysis/, 'Back', /^Privacy/, 'Back');
    await press(/^Adjust health types/, 'Back', /^Screen Time/, 'Open the report');

    expect(screen.getByText('Most used')).toBeOnTheScreen();
    expect(requests.flatMap((request) => request.mock.calls)).toEqual([]);
  });
});
