import { fireEvent, screen } from '@testing-library/react-native';

import { press, renderOverview, selectPeriod } from '../../../dev/testing/renderApp';

describe('Dimension Detail', () => {
  it('shows the value, its distance in spreads and the usual range', async () => {
    await renderOverview('highHeartRateToday');

    await press(/^Heart, /);

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: /^Today, 66.bpm/ });
    expect(screen.getByText('4.0 spreads above your usual')).toBeOnTheScreen();
    expect(screen.getByText('Your usual: 59–61 bpm, from 20 days')).toBeOnTheScreen();
  });

  it('lists the dated values', async () => {
    await renderOverview('highHeartRateToday');

    await press('Open Heart');

    expect(screen.getByLabelText('Resting heart rate Fri, Jan 8: 61 bpm')).toBeOnTheScreen();
  });

  it('reads out an earlier day when VoiceOver steps through the chart', async () => {
    await renderOverview('highHeartRateToday');
    await press('Open Heart');

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: /^Yesterday, 60.bpm/ });
  });

  it('says that an earlier day had no baseline yet', async () => {
    await renderOverview('learning');
    await press('Open Heart');

    fireEvent(screen.getAllByRole('adjustable')[0], 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(screen.getByText('Your usual wasn’t known yet')).toBeOnTheScreen();
  });

  it('shows a running total as so far', async () => {
    await renderOverview('cooccurrence');

    await press('Open Activity');

    expect(screen.getByLabelText(/^Steps today: [\d,]+ steps, so far$/)).toBeOnTheScreen();
  });

  it('explains why 7 Days is usual', async () => {
    await renderOverview('threeHighDays');
    selectPeriod('7 Days');

    await press('Open Sleep');

    expect(
      screen.getByText(
        /higher than the usual range on 3 days\. A difference needs 1 spread and 4 days\.$/,
      ),
    ).toBeOnTheScreen();
  });

  it('shows the sleep midpoint without scoring it', async () => {
    await renderOverview('threeHighDays');

    await press('Open Sleep');

    expect(screen.getByText('Sleep midpoint')).toBeOnTheScreen();
    expect(screen.getByText('Shown, not compared')).toBeOnTheScreen();
  });

  it('leaves out temperature and oxygen when they have no samples', async () => {
    await renderOverview('missingTypes');

    await press('Open Vitals');

    expect(screen.getByText('Respiratory rate')).toBeOnTheScreen();
    expect(screen.queryByText(/Wrist temperature|Blood oxygen/)).toBeNull();
  });

  it('points to permissions for any other type without samples', async () => {
    await renderOverview('missingTypes');

    await press('Open Activity');

    expect(screen.getAllByText('No data — check permissions in Settings.')).toHaveLength(1);
  });

  it('says when only time in bed is recorded', async () => {
    await renderOverview('phoneOnly');

    await press('Open Sleep');

    expect(screen.getByText(/^Only time in bed is recorded, which/)).toBeOnTheScreen();
  });

  it('shows wrist temperature as a difference in the unit chosen in Health', async () => {
    await renderOverview('imperialUnits');

    await press('Open Vitals');

    expect(screen.getByText(/^Your usual: −0\.\d to \+0\.\d °F/)).toBeOnTheScreen();
  });

  it('marks the date of a new watch', async () => {
    await renderOverview('newWatch');

    await press('Open Heart');

    expect(
      screen.getAllByText(/^Source changed on Dec 29, from .Apple Watch. to .Apple Watch Ultra.$/),
    ).toHaveLength(2);
  });

  it('does not show a carried cardio fitness as a running value', async () => {
    await renderOverview('overview');

    await press('Open Activity', 'Fitness');

    expect(screen.getByLabelText(/^Cardio fitness today: .*, earlier reading$/)).toBeOnTheScreen();
  });
});
