import { screen } from '@testing-library/react-native';

import { combineSteps, addHistory } from '../../../dev/scenarios/steps';
import {
  connectHealth,
  openHealthPermission,
  press,
  renderApp,
  returnToForeground,
  setSwitch,
} from '../../../dev/testing/renderApp';
import { ALL_SOURCE_TYPES, SOURCE_TYPES } from '../../constants/sourceTypes';
import { createAppServices } from '../../services/createAppServices';

describe('onboarding', () => {
  it('shows every dimension as learning, and no insight, after ten days of history', async () => {
    await renderApp('tenDays');

    await connectHealth();

    expect(await screen.findAllByText('Learning: 10 of 14 days')).toHaveLength(5);
    expect(screen.queryByText('Change Insight')).toBeNull();
    expect(screen.queryByText(/Nothing stands out/)).toBeNull();
  });

  it('lists the 11 source types, all on', async () => {
    await renderApp('tenDays');

    await openHealthPermission();

    expect(screen.getAllByRole('switch', { checked: true })).toHaveLength(11);
  });

  it('does not import a type that is switched off', async () => {
    await renderApp('tenDays');
    await openHealthPermission();

    setSwitch('Sleep', false);
    await press('Continue');

    expect(
      await screen.findByLabelText('Sleep, No data, Turned off in Settings'),
    ).toBeOnTheScreen();
  });

  it('disables Continue while every type is off', async () => {
    await renderApp('tenDays');
    await openHealthPermission();

    for (const type of ALL_SOURCE_TYPES) setSwitch(SOURCE_TYPES[type].label, false);

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('shows a progress bar for the type that is being imported', async () => {
    await renderApp('firstImportPaused');

    await connectHealth();

    expect(await screen.findByRole('progressbar', { name: 'Active energy' })).toBeOnTheScreen();
    expect(screen.getAllByText('Waiting')).toHaveLength(4);
  });

  it('offers system Settings when every type was denied', async () => {
    const openSystemSettings = jest.fn();
    await renderApp('healthDenied', { openSystemSettings });
    await connectHealth();
    await screen.findByText('No health data available');

    await press('Open Settings');

    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('continues to Overview on return from Settings with access allowed', async () => {
    const { healthSource } = await renderApp('healthDenied');
    await connectHealth();
    await screen.findByText('No health data available');

    healthSource.deniedTypes.clear();
    returnToForeground();

    expect(await screen.findByText('Change Insight')).toBeOnTheScreen();
  });

  it('says that Health is unavailable', async () => {
    await renderApp('healthUnavailable');

    await connectHealth();

    expect(await screen.findByText('Health isn’t available')).toBeOnTheScreen();
  });

  it('reaches Overview when a failed first import is retried', async () => {
    const { healthSource } = await renderApp('firstImportFailed');
    await connectHealth();
    await screen.findByText('Health couldn’t be read');

    healthSource.queryErrors.clear();
    await press('Try again');

    expect(await screen.findByText('Change Insight')).toBeOnTheScreen();
  });

  it('resumes an interrupted first import without showing Welcome', async () => {
    await renderApp(
      combineSteps(
        (environment) => addHistory(environment, { dayCount: 10 }),
        async (environment) =>
          void (await createAppServices(environment).setEnabledTypes(['sleep'])),
      ),
    );

    expect(await screen.findByRole('heading', { name: 'Overview' })).toBeOnTheScreen();
  });

  it('does not blame permissions for a type that could not be read', async () => {
    const { healthSource } = await renderApp('tenDays');
    healthSource.queryErrors.set('sleep', 'locked');

    await connectHealth();

    expect(
      await screen.findByLabelText('Sleep, No data, Not read from Health yet'),
    ).toBeOnTheScreen();
  });

  it('keeps a declined type off when the types are chosen again', async () => {
    await renderApp('healthDenied');
    await openHealthPermission();
    setSwitch('Sleep', false);

    await press('Continue', 'Choose types again');

    expect(screen.getByRole('switch', { name: 'Sleep' })).not.toBeChecked();
  });
});
