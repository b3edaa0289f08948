import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { renderUi } from '@test/renderUi';

import { Button } from './Button';
import { List } from './List';
import { SelectField } from './SelectField';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { TextField } from './TextField';

const UNITS = [
  { value: 'g', label: 'Grams' },
  { value: 'viss', label: 'Viss' },
];

function PackForm() {
  const [isOpen, setIsOpen] = useState(false);
  const [name, setName] = useState('');
  const [unit, setUnit] = useState('g');
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Sheet visible={isOpen} title="Pack" isDirty={name !== ''} onClose={() => setIsOpen(false)}>
        <TextField label="Name" value={name} onChangeText={setName} />
        <SelectField label="Unit" options={UNITS} value={unit} onChange={setUnit} />
      </Sheet>
    </>
  );
}

async function pressButton(name) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

async function openPackForm() {
  renderUi(<PackForm />);
  await pressButton('Open');
}

async function dragHeader(end) {
  // The gesture receives the callbacks of the latest render asynchronously.
  await act(() => jest.runOnlyPendingTimersAsync());
  await act(async () => {
    fireGestureHandler(getByGestureTestId('sheet-drag'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.END, ...end },
    ]);
    await jest.runOnlyPendingTimersAsync();
  });
}

beforeEach(() => jest.useFakeTimers());

test('does not mount its content while closed', () => {
  renderUi(<PackForm />);

  expect(screen.queryByLabelText('Name', { includeHiddenElements: true })).toBeNull();
});

test('hides the screen from screen readers while open', async () => {
  await openPackForm();

  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

test('unmounts its content after the close button is pressed', async () => {
  await openPackForm();

  await pressButton('Close');
  act(() => jest.runOnlyPendingTimers());

  expect(screen.queryByLabelText('Name', { includeHiddenElements: true })).toBeNull();
});

test.each([
  ['a long drag', { translationY: 200, velocityY: 0 }],
  ['a flick', { translationY: 30, velocityY: 900 }],
])('closes after %s', async (_name, end) => {
  await openPackForm();

  await dragHeader(end);

  expect(screen.queryByLabelText('Name')).toBeNull();
});

test('stays open after a short drag', async () => {
  await openPackForm();

  await dragHeader({ translationY: 40, velocityY: 0 });

  expect(screen.getByLabelText('Name')).toBeOnTheScreen();
});

test('asks before a drag closes a changed form', async () => {
  await openPackForm();
  fireEvent.changeText(screen.getByLabelText('Name'), 'Flour');

  await dragHeader({ translationY: 200, velocityY: 0 });

  expect(screen.getByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});

test('keeps a changed form when the user declines to discard it', async () => {
  await openPackForm();
  fireEvent.changeText(screen.getByLabelText('Name'), 'ဂျုံ');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('ဂျုံ');
});

test('closes a changed form when the user discards it', async () => {
  await openPackForm();
  fireEvent.changeText(screen.getByLabelText('Name'), 'Flour');

  await pressButton('Close');
  await pressButton('Discard');

  expect(screen.queryByLabelText('Name')).toBeNull();
});

test('returns to the lower sheet after a choice in a stacked sheet', async () => {
  await openPackForm();
  await pressButton('Unit');

  fireEvent.press(screen.getByRole('radio', { name: 'Viss' }));

  expect(screen.getByRole('button', { name: 'Unit' })).toHaveTextContent('Viss');
});

test('closes only the top sheet on the hardware back button', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await openPackForm();
  await pressButton('Unit');

  await act(async () => addEventListener.mock.lastCall[1]());

  expect(screen.getByRole('heading')).toHaveTextContent('Pack');
});

test('mounts only the visible rows of a list body', () => {
  const rows = Array.from({ length: 5000 }, (_, index) => `Row ${index}`);

  renderUi(
    <Sheet visible title="Rows" body="list" onClose={jest.fn()}>
      <List data={rows} renderItem={({ item }) => <Text>{item}</Text>} />
    </Sheet>,
  );

  expect(screen.getAllByText(/^Row \d/).length).toBeLessThan(30);
});
