import { fireEvent, screen } from '@testing-library/react-native';

import { renderUi } from '@test/renderUi';

import { NumberField } from './NumberField';

function renderWeightField(props) {
  renderUi(<NumberField label="Weight" value="12" onChangeText={jest.fn()} {...props} />);
  return screen.getByLabelText('Weight');
}

test('opens the decimal keypad', () => {
  expect(renderWeightField()).toHaveProp('keyboardType', 'decimal-pad');
});

test('passes the text on as typed', () => {
  const onChangeText = jest.fn();

  fireEvent.changeText(renderWeightField({ onChangeText }), '၁,၂၀၀.');

  expect(onChangeText).toHaveBeenCalledWith('၁,၂၀၀.');
});

test('shows its value again when the owner rejects the typed text', () => {
  const input = renderWeightField();

  fireEvent.changeText(input, 'abc');

  expect(input).toHaveDisplayValue('12');
});

test('calls onNext for the return key', () => {
  const onNext = jest.fn();

  fireEvent(renderWeightField({ onNext }), 'submitEditing');

  expect(onNext).toHaveBeenCalledTimes(1);
});

test('keeps the keyboard open when there is a next field', () => {
  expect(renderWeightField({ onNext: jest.fn() })).toHaveProp('submitBehavior', 'submit');
});

test('replaces the hint with the error', () => {
  renderWeightField({ hint: 'In grams', error: 'Enter a number' });

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a number');
  expect(screen.queryByText('In grams')).toBeNull();
});

test('stops selecting its text after the first keystroke', () => {
  const input = renderWeightField();

  fireEvent.changeText(input, '၁');

  expect(input).toHaveProp('selectTextOnFocus', false);
});

test('selects its text again at the next focus', () => {
  const input = renderWeightField();
  fireEvent.changeText(input, '၁');

  fireEvent(input, 'blur');

  expect(input).toHaveProp('selectTextOnFocus', true);
});
