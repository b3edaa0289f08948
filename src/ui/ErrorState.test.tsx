import { fireEvent, screen } from '@testing-library/react-native';

import { renderUi } from '@test/renderUi';

import { ErrorState } from './ErrorState';

test('names the missing connection when offline', () => {
  renderUi(<ErrorState variant="offline" />);

  expect(screen.getByRole('heading')).toHaveTextContent('You are offline');
});

test('offers a retry', () => {
  const onRetry = jest.fn();
  renderUi(<ErrorState onRetry={onRetry} />);

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(onRetry).toHaveBeenCalledTimes(1);
});
