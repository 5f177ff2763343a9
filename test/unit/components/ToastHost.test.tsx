import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { ToastHost } from '@/components/toast/ToastHost';
import { hideToast, showToast } from '@/components/toast/toastStore';

beforeEach(() => {
  jest.useFakeTimers();
  hideToast();
  render(<ToastHost />);
});

afterEach(() => jest.useRealTimers());

test('Undo runs the action and hides the toast', () => {
  const onPress = jest.fn();
  act(() => showToast({ message: 'Removed Circe', action: { label: 'Undo', onPress } }));
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Removed Circe')).toBeNull();
});

test('the close button hides the toast without running its action', () => {
  const onPress = jest.fn();
  act(() => showToast({ message: 'Removed Circe', action: { label: 'Undo', onPress } }));
  fireEvent.press(screen.getByRole('button', { name: 'Hide message' }));
  expect(onPress).not.toHaveBeenCalled();
  expect(screen.queryByText('Removed Circe')).toBeNull();
});

test('a toast hides after its timeout', () => {
  act(() => showToast({ message: 'Saved' }));
  act(() => jest.advanceTimersByTime(5000));
  expect(screen.queryByText('Saved')).toBeNull();
});

test('a replacement toast gets its own timeout', () => {
  act(() => showToast({ message: 'Saved' }));
  act(() => jest.advanceTimersByTime(3000));
  act(() => showToast({ message: 'Saved' }));
  act(() => jest.advanceTimersByTime(3000));
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});
