import NativeDatePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { SystemDatePicker } from '../SystemDatePicker';

jest.mock('@react-native-community/datetimepicker', () => 'NativeDatePicker');
jest.useFakeTimers();

function renderPicker(date = '2026-03-10') {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  const allowedRange = { from: '2026-03-01', to: '2026-03-20' };
  render(
    <SystemDatePicker title="Start date" date={date} allowedRange={allowedRange} {...callbacks} />,
  );
  return callbacks;
}

/** Presses a button, ends the exit animation, and returns the native dismissal handler. */
function pressButton(name: string): () => void {
  fireEvent.press(screen.getByRole('button', { name }));
  act(() => jest.runAllTimers());
  return screen.UNSAFE_getByType(Modal).props.onDismiss;
}

it('opens with its title when it is mounted', () => {
  renderPicker();

  expect(screen.getByRole('header', { name: 'Start date' })).toBeOnTheScreen();
});

it('confirms the selected day in the local time zone', () => {
  const { onConfirm } = renderPicker();
  fireEvent(screen.UNSAFE_getByType(NativeDatePicker), 'change', {}, new Date(2026, 2, 12, 23, 30));

  const dismissModal = pressButton('Confirm');
  dismissModal();

  expect(onConfirm.mock.calls).toEqual([['2026-03-12']]);
});

it('does not call back before the native modal is dismissed', () => {
  const { onConfirm } = renderPicker();

  pressButton('Confirm');

  expect(onConfirm).not.toHaveBeenCalled();
});

it('calls onCancel after Cancel', () => {
  const { onCancel } = renderPicker();

  const dismissModal = pressButton('Cancel');
  dismissModal();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

it('clamps an initial date that is outside the allowed range', () => {
  const { onConfirm } = renderPicker('2026-04-01');

  const dismissModal = pressButton('Confirm');
  dismissModal();

  expect(onConfirm.mock.calls).toEqual([['2026-03-20']]);
});
