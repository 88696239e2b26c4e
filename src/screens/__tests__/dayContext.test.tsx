import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { press, pullToRefresh, renderOverview, setSwitch } from '../../../dev/testing/renderApp';

const EXCLUSION_SWITCH = 'Leave out of my usual';

function typeTag(text) {
  fireEvent.changeText(screen.getByLabelText('A tag of your own'), text);
}

async function save(title = 'Save') {
  await press(title);
  await waitFor(() => expect(screen.queryByLabelText(EXCLUSION_SWITCH)).toBeNull());
}

describe('tags', () => {
  it('shows a tag in the calendar, on the chart and in the dated list', async () => {
    await renderOverview('highHeartRateToday');
    await press(/^Add context/, 'Travel');
    await save();

    await press(/^History/);
    expect(screen.getByLabelText(/^Sunday, Jan 10, .*Travel/)).toBeOnTheScreen();
    await press('Close', 'Open Heart');
    expect(screen.getByText('Tagged day')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Today' })).toHaveTextContent(/Travel/);
  });

  it('keeps a tag out of the insight', async () => {
    await renderOverview('highHeartRateToday');

    await press(/^Add context/, 'Unwell');
    await save();

    expect(screen.getByRole('button', { name: /Change Insight/ })).not.toHaveTextContent(/Unwell/);
  });

  it('saves typed text that was not added yet', async () => {
    await renderOverview('highHeartRateToday');
    await press(/^Add context/);

    typeTag('  Night   shift ');
    await save();

    expect(screen.getByRole('button', { name: 'Context for today' })).toHaveTextContent(
      /Night shift/,
    );
  });

  it.each([
    [30, false],
    [31, true],
  ])('with %i characters sets Save to disabled: %s', async (length, disabled) => {
    await renderOverview('highHeartRateToday');
    await press(/^Add context/);

    typeTag('🏃'.repeat(length));

    expect(screen.getByRole('button', { name: 'Save', disabled })).toBeOnTheScreen();
  });

  it('asks before discarding typed text, and keeps it', async () => {
    await renderOverview('highHeartRateToday');
    await press(/^Add context/);
    typeTag('Night shift');

    await press('Close', 'Keep editing');

    expect(screen.getByDisplayValue('Night shift')).toBeOnTheScreen();
  });

  it('shows a failed save and keeps the draft', async () => {
    const { databaseFile } = await renderOverview('highHeartRateToday');
    databaseFile.failStatements(/day_notes/, 'database or disk is full');

    await press(/^Add context/, 'Travel', 'Save');

    expect(await screen.findByText('This iPhone is out of space')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Travel' })).toBeSelected();
  });

  it('survives a refresh and Rebuild baseline', async () => {
    await renderOverview('highHeartRateToday');
    await press(/^Add context/, 'Alcohol');
    await save();

    await pullToRefresh();
    await press('Settings', /^Rebuild baseline/);
    await screen.findByText('Rebuilt from your stored readings');
    await press('Back');

    expect(screen.getByRole('button', { name: 'Context for today' })).toHaveTextContent(/Alcohol/);
  });
});

describe('excluded days', () => {
  async function excludeFrom(date) {
    await renderOverview('highHeartRateToday');
    await press(/^Add context/);
    setSwitch(EXCLUSION_SWITCH, true);
    await press(/^From/, date);
  }

  it('still scores an excluded day, against a baseline without the range', async () => {
    await excludeFrom('2027-01-08');
    await save();

    await press(/Change Insight/);

    expect(
      screen.getByText(/^Your usual comes from 18 days .* You left out 2 days\.$/),
    ).toBeOnTheScreen();
  });

  it('warns before a range sends a metric back to learning', async () => {
    await excludeFrom('2026-12-31');

    expect(screen.getByText(/Today would stop comparing resting heart rate\./)).toBeOnTheScreen();
  });

  it('returns to learning once that range is saved', async () => {
    await excludeFrom('2026-12-31');

    await save('Leave out and save');

    expect(screen.getByLabelText(/^Heart, Learning: 10 of 14 days/)).toBeOnTheScreen();
  });

  it('restores the whole range when the switch is turned off', async () => {
    await excludeFrom('2026-12-31');
    await save('Leave out and save');

    await press(/^Context for today/);
    setSwitch(EXCLUSION_SWITCH, false);
    await save();

    expect(screen.getByText('66 bpm · usually 60 bpm')).toBeOnTheScreen();
  });
});
