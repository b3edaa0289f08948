import { fireEvent, screen } from '@testing-library/react-native';

import { renderUi } from '@test/renderUi';

import { Button } from './Button';

test('calls onPress without the press event', () => {
  const onPress = jest.fn();
  renderUi(<Button label="Save" onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }), { nativeEvent: {} });

  expect(onPress.mock.calls).toEqual([[]]);
});

test.each(['loading', 'disabled'])('is disabled while %s', (state) => {
  renderUi(<Button label="Save" onPress={jest.fn()} {...{ [state]: true }} />);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('is announced as busy while loading', () => {
  renderUi(<Button label="Save" loading onPress={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
});
