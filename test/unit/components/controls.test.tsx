import { fireEvent, render, screen } from '@testing-library/react-native';
import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { BookRow } from '@/components/BookRow';
import { Button } from '@/components/Button';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { StarRatingInput } from '@/components/StarRating';
import { TextField } from '@/components/TextField';

test.each([
  [{}, 1],
  [{ isDisabled: true }, 0],
  [{ isLoading: true }, 0],
])('a button with %j reports %i presses', (props, expectedCount) => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} {...props} />);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(onPress).toHaveBeenCalledTimes(expectedCount);
});

test('a password is masked until the reader shows it', () => {
  render(<TextField label="Password" isPassword />);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  fireEvent.press(screen.getByRole('button', { name: 'Show password' }));
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('a field error replaces the hint', () => {
  render(<TextField label="Email" hint="We send a link." error="Enter an email address." />);
  expect(screen.getByRole('alert')).toHaveTextContent('Enter an email address.');
  expect(screen.queryByText('We send a link.')).toBeNull();
});

describe('SegmentedControl', () => {
  function renderControl() {
    const onChange = jest.fn();
    const segments = [
      { value: 'fiction', label: 'Fiction' },
      { value: 'nonfiction', label: 'Non-fiction' },
    ];
    render(
      <SegmentedControl
        accessibilityLabel="Category"
        segments={segments}
        value="fiction"
        onChange={onChange}
      />,
    );
    return onChange;
  }

  test('reports the pressed segment', () => {
    const onChange = renderControl();
    fireEvent.press(screen.getByRole('tab', { selected: false }));
    expect(onChange).toHaveBeenCalledWith('nonfiction');
  });

  test('shows a check mark on Android only', () => {
    renderControl();
    expect(screen.UNSAFE_queryAllByType(Check)).toHaveLength(Platform.OS === 'android' ? 1 : 0);
  });
});

test.each([
  ['4 stars', 4],
  ['2 stars', null],
])('pressing %s on a rating of 2 reports %s', (name, expectedRating) => {
  const onChange = jest.fn();
  render(<StarRatingInput accessibilityLabel="Your rating" rating={2} onChange={onChange} />);
  fireEvent.press(screen.getByRole('radio', { name }));
  expect(onChange).toHaveBeenCalledWith(expectedRating);
});

test('a settings row with isOn is a switch', () => {
  render(<SettingsRow icon={Bell} label="Share usage data" isOn onPress={jest.fn()} />);
  expect(screen.getByRole('switch', { name: 'Share usage data' })).toBeChecked();
});

test('a book row offers Remove as an accessibility action', () => {
  const onRemove = jest.fn();
  const book = {
    id: 'circe',
    title: 'Circe',
    authors: ['Madeline Miller'],
    categories: [],
    is_fiction: true,
  };
  render(<BookRow book={book} rating={5} onPress={jest.fn()} onRemove={onRemove} />, {
    wrapper: GestureHandlerRootView,
  });
  const row = screen.getByRole('button', { name: 'Circe by Madeline Miller, 5 stars' });
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'remove' } });
  expect(onRemove).toHaveBeenCalledTimes(1);
});
