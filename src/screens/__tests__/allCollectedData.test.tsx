import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { FlashList } from '@shopify/flash-list';

import { press, pullToRefresh, renderOverview } from '../../../dev/testing/renderApp';

function getLoadedReadings() {
  return screen.UNSAFE_getByType(FlashList).props.data;
}

function scrollToRow(index) {
  const rowHeight = 68;
  fireEvent.scroll(screen.getByTestId('reading-list'), {
    nativeEvent: { contentOffset: { x: 0, y: index * rowHeight + 1 } },
  });
}

describe('All Collected Data', () => {
  it('opens filtered to steps, with dated readings, from Activity and then Steps', async () => {
    await renderOverview('learning');

    await press(/^Activity, /, 'Steps, Readings');

    const rows = await screen.findAllByRole('listitem');
    expect(screen.getByRole('button', { name: 'Type: Steps' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
    expect(rows.filter((row) => within(row).queryByText('Steps') === null)).toEqual([]);
    expect(rows[0]).toHaveTextContent(/9:\d\d–9:\d\d AM · .Apple Watch/);
  });

  it('drops a sample that was deleted in Health after a pull to refresh', async () => {
    const { healthSource } = await renderOverview('highHeartRateToday');
    await press('All Collected Data');
    await screen.findByText('66 bpm');

    healthSource.deleteSample(
      'restingHeartRate',
      healthSource.listSamples('restingHeartRate').at(-1).id,
    );
    await pullToRefresh();

    expect(await screen.findByText('20 readings')).toBeOnTheScreen();
    expect(screen.queryByText('66 bpm')).toBeNull();
  });

  it('keeps the date of the top row above the list while scrolling', async () => {
    await renderOverview('highHeartRateToday');
    await press('All Collected Data');
    await screen.findAllByRole('listitem');

    scrollToRow(5);

    expect(screen.getByTestId('top-date')).toHaveTextContent('Tuesday, Jan 5');
  });

  it('changes the date above the list when a refresh replaces the top row', async () => {
    const { healthSource } = await renderOverview('highHeartRateToday');
    await press('All Collected Data');
    await screen.findAllByRole('listitem');

    healthSource.deleteSample(
      'restingHeartRate',
      healthSource.listSamples('restingHeartRate').at(-1).id,
    );
    await pullToRefresh();

    await screen.findByText('20 readings');
    expect(screen.getByTestId('top-date')).toHaveTextContent('Saturday, Jan 9');
  });

  it('recomputes the daily value after a sample was deleted in Health', async () => {
    const { healthSource } = await renderOverview('highHeartRateToday');

    healthSource.deleteSample(
      'restingHeartRate',
      healthSource.listSamples('restingHeartRate').at(-1).id,
    );
    await pullToRefresh();

    expect(screen.getByLabelText('Heart, Usual, Resting 60 bpm yesterday')).toBeOnTheScreen();
  });

  it('filters by a picked date range', async () => {
    await renderOverview('highHeartRateToday');

    await press(
      'All Collected Data',
      /^Dates/,
      /^From/,
      '2027-01-03',
      /^To:/,
      '2027-01-05',
      'Done',
    );

    expect(await screen.findByText('3 readings')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Dates: Jan 3 – 5' })).toBeOnTheScreen();
  });

  it('opens the readings of one date from its daily value', async () => {
    await renderOverview('highHeartRateToday');

    await press('Open Heart', /^Resting heart rate Fri, Jan 8/);

    expect(await screen.findByText('1 reading')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Friday, Jan 8' })).toBeOnTheScreen();
  });

  it('shows the empty state for a type without readings', async () => {
    await renderOverview('highHeartRateToday');

    await press('All Collected Data', /^Type/, 'Workouts');

    expect(await screen.findByText('No readings yet for this type.')).toBeOnTheScreen();
  });

  it('names the stage of a sleep reading', async () => {
    await renderOverview('learning');

    await press('All Collected Data', /^Type/, 'Sleep');

    expect(await screen.findAllByText('REM sleep')).not.toHaveLength(0);
  });

  it('marks a reading in the future as not counted', async () => {
    await renderOverview('unusualReadings');

    await press('All Collected Data');

    expect(await screen.findByText('Not counted: it is in the future')).toBeOnTheScreen();
  });

  it('appends one page when the end is reached twice at once', async () => {
    await renderOverview('learning');
    await press('All Collected Data');
    await screen.findAllByRole('listitem');

    const { onEndReached } = screen.UNSAFE_getByType(FlashList).props;
    await act(() => Promise.all([onEndReached(), onEndReached()]));

    expect(getLoadedReadings()).toHaveLength(200);
  });

  it('offers a retry when the query fails', async () => {
    const { databaseFile } = await renderOverview('highHeartRateToday');
    databaseFile.failStatements(/FROM readings/, 'disk I/O error');
    await press('All Collected Data');
    await screen.findByText('Selfsame couldn’t reach its data');

    databaseFile.beforeStatement = () => undefined;
    await press('Try again');

    expect(await screen.findByText('21 readings')).toBeOnTheScreen();
  });

  it('includes a reading that starts on the evening before its date', async () => {
    const { healthSource } = await renderOverview('highHeartRateToday');
    const [sample] = healthSource.listSamples('restingHeartRate');
    const [start, end] = [
      Date.parse('2027-01-08T23:57-05:00'),
      Date.parse('2027-01-09T21:40-05:00'),
    ];
    healthSource.addSamples('restingHeartRate', [{ ...sample, id: 'overnight', start, end }]);
    await pullToRefresh();

    await press('Open Heart', /^Resting heart rate yesterday/);

    expect(await screen.findByText(/^11:57 PM – Jan 9, 9:40 PM/)).toBeOnTheScreen();
  });
});
