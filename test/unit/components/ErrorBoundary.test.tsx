import { fireEvent, render, screen } from '@testing-library/react-native';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { Text } from '@/components/Text';

afterEach(() => jest.restoreAllMocks());

test('Retry renders the children again after a render error', () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let shouldThrow = true;
  function FailingScreen() {
    if (shouldThrow) throw new Error('render failed');
    return <Text>Tonight</Text>;
  }
  render(
    <ErrorBoundary>
      <FailingScreen />
    </ErrorBoundary>,
  );

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Tonight')).toBeOnTheScreen();
});
