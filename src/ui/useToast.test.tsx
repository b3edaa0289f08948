import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { renderUi } from '@test/renderUi';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { useToast } from './useToast';

function ToastButton({ options }) {
  const showToast = useToast();
  return <Button label="Show" onPress={() => showToast(options)} />;
}

function renderToast(options) {
  renderUi(<ToastButton options={options} />);
  fireEvent.press(screen.getByRole('button', { name: 'Show' }));
}

beforeEach(() => jest.useFakeTimers());

test('shows the message', () => {
  renderToast({ message: 'Saved' });

  expect(screen.getByTestId('toast')).toHaveTextContent('Saved');
});

test('hides the message after its timeout', () => {
  renderToast({ message: 'Saved' });

  act(() => jest.advanceTimersByTime(3000));

  expect(screen.queryByText('Saved')).toBeNull();
});

test('runs the action and hides', () => {
  const onPress = jest.fn();
  renderToast({ message: 'Deleted', action: { label: 'Undo', onPress } });

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Deleted')).toBeNull();
});

test('a toast with an action hides when a sheet opens', () => {
  function SheetButton() {
    const [isOpen, setIsOpen] = useState(false);
    return (
      <>
        <Button label="Open" onPress={() => setIsOpen(true)} />
        <Sheet visible={isOpen} title="Price" onClose={jest.fn()}>
          {null}
        </Sheet>
      </>
    );
  }
  const options = { message: 'Deleted', action: { label: 'Undo', onPress: jest.fn() } };
  renderUi(
    <>
      <ToastButton options={options} />
      <SheetButton />
    </>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Show' }));

  fireEvent.press(screen.getByRole('button', { name: 'Open' }));

  expect(screen.queryByText('Deleted', { includeHiddenElements: true })).toBeNull();
});
