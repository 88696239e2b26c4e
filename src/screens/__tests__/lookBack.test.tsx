import { screen } from '@testing-library/react-native';

import {
  press,
  recordStatements,
  renderOverview,
  selectPeriod,
} from '../../../dev/testing/renderApp';

describe('looking back', () => {
  it('marks each stored day with the number of dimensions that differed', async () => {
    await renderOverview('highHeartRateToday');

    await press(/^History/);

    expect(screen.getByLabelText('Sunday, Jan 10, 1 dimension differed')).toBeOnTheScreen();
    expect(screen.getByLabelText('Saturday, Jan 9, 0 dimensions differed')).toBeOnTheScreen();
    expect(screen.getByLabelText('Friday, Jan 1, not compared')).toBeOnTheScreen();
  });

  it('shows the insight of the chosen date', async () => {
    await renderOverview('threeHighDays');

    await press(/^History/, /^Friday, Jan 8/);

    expect(
      screen.getByText(
        'Sleep duration was higher than your usual the night that ended on Fri, Jan 8.',
      ),
    ).toBeOnTheScreen();
  });

  it('ends 7 Days on the day before the chosen date', async () => {
    await renderOverview('cooccurrence');
    await press(/^History/, /^Saturday, Jan 9/);

    selectPeriod('7 Days');

    expect(screen.getByText(/on 4 of the 7 days before Jan 9\.$/)).toBeOnTheScreen();
  });

  it('shows Detail for the chosen date', async () => {
    await renderOverview('highHeartRateToday');

    await press(/^History/, /^Friday, Jan 8/, 'Open Heart');

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
      text: /^Fri, Jan.8, 61.bpm/,
    });
    expect(screen.queryByText(/66/)).toBeNull();
  });

  it('steps to the previous day', async () => {
    await renderOverview('highHeartRateToday');

    await press(/^History/, /^Friday, Jan 8/, 'Previous day');

    expect(screen.getByText('Thursday, Jan 7')).toBeOnTheScreen();
  });

  it.each([/Back to today/, 'Next day'])(
    'returns from yesterday to today with %s',
    async (buttonName) => {
      await renderOverview('highHeartRateToday');

      await press(/^History/, /^Saturday, Jan 9/, buttonName);

      expect(screen.getByText('Sunday, Jan 10')).toBeOnTheScreen();
      expect(screen.queryByText('Back to today')).toBeNull();
    },
  );

  it('says when the stored days are too few for a period', async () => {
    await renderOverview('overview');
    await press(/^History/, 'Previous month', 'Previous month', /Nov 3,/);

    selectPeriod('30 Days');

    expect(screen.getByText(/Selfsame keeps only the last 120 days\.$/)).toBeOnTheScreen();
  });

  it('runs no query when the date changes', async () => {
    const statements = recordStatements(await renderOverview('highHeartRateToday'));

    await press(/^History/, /^Friday, Jan 8/, 'Previous day', 'Open Heart');

    expect(statements).toEqual([]);
  });
});
