import { screen } from '@testing-library/react-native';

import { NEW_WATCH } from '../../../dev/history/sources';
import { startWithHistory } from '../../../dev/scenarios/steps';
import { BANNED_WORD_PATTERN } from '../../../dev/testing/bannedWords';
import { press, renderOverview, selectPeriod } from '../../../dev/testing/renderApp';

function changeWatch(daysAgoOfChange) {
  return startWithHistory({
    dayCount: 60,
    types: ['restingHeartRate'],
    adjustDay: ({ daysAgo }) => ({
      ...(daysAgo <= daysAgoOfChange && { watch: NEW_WATCH }),
      ...(daysAgo === 0 && { restingHeartRate: 70 }),
    }),
  });
}

describe('the evidence sheet', () => {
  it('shows the usual range, the days behind it and the source', async () => {
    await renderOverview('highHeartRateToday');

    await press(/Change Insight/);

    expect(screen.getByText('Your usual: 59–61 bpm, from 20 days')).toBeOnTheScreen();
    expect(
      screen.getByText('Your usual comes from 20 days in Dec 13 – Jan 9. 8 days had no value.'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/^Recorded by .Apple Watch.\.$/)).toBeOnTheScreen();
  });

  it('says how rare the result is', async () => {
    await renderOverview('highHeartRateToday');

    await press(/Change Insight/);

    expect(screen.getByText('Your highest in at least 21 days.')).toBeOnTheScreen();
  });

  it('shows the part of each metric in the dimension', async () => {
    await renderOverview('oppositeHeartChanges');

    await press(/Change Insight/);

    expect(
      screen.getByText(/^These count equally\. .* so Heart reads “usual”\.$/),
    ).toBeOnTheScreen();
  });

  it('leads to the readings behind the sentence with a second tap', async () => {
    await renderOverview('highHeartRateToday');

    await press(/Change Insight/, 'Resting heart rate, Readings');

    expect(await screen.findByText('1 reading')).toBeOnTheScreen();
    expect(screen.getByText('66 bpm')).toBeOnTheScreen();
  });

  it('names the shared days of a co-occurrence', async () => {
    await renderOverview('cooccurrence');
    selectPeriod('7 Days');

    await press(/On the same days/);

    expect(
      screen.getByText(
        'Both were outside your usual range on Jan 5, Jan 6, Jan 7, Jan 8 and Jan 9.',
      ),
    ).toBeOnTheScreen();
  });

  it('mentions a new watch while the baseline spans both sources', async () => {
    await renderOverview(changeWatch(10));

    await press(/Change Insight/);

    expect(screen.getByText(/^Source changed on Dec 31/)).toBeOnTheScreen();
  });

  it('omits a new watch once the baseline holds only its days', async () => {
    await renderOverview(changeWatch(30));

    await press(/Change Insight/);

    expect(screen.getByText(/^Recorded by .Apple Watch Ultra/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Source changed/)).toBeNull();
  });

  it.each([
    ['Today', /Change Insight/],
    ['7 Days', /Change Insight/],
    ['7 Days', /On the same days/],
    ['30 Days', /Change Insight/],
  ])('has no banned word in %s under %s', async (period, cardName) => {
    await renderOverview('newWatch');
    selectPeriod(period);

    await press(cardName);

    expect(screen.getByText('How rare this is for you')).toBeOnTheScreen();
    expect(screen.queryAllByText(BANNED_WORD_PATTERN)).toEqual([]);
  });
});
