import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderUi } from '@test/renderUi';

import { Button } from './Button';
import { useConfirm } from './useConfirm';

function AskButton({ onAnswer }) {
  const confirm = useConfirm();
  const options = { title: 'Delete the recipe?', confirmLabel: 'Delete' };
  return <Button label="Ask" onPress={() => confirm(options).then(onAnswer)} />;
}

async function pressButton(name) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

test.each([
  ['Delete', true],
  ['Cancel', false],
])('%s resolves to %s', async (buttonName, expected) => {
  const onAnswer = jest.fn();
  renderUi(<AskButton onAnswer={onAnswer} />);
  await pressButton('Ask');

  await pressButton(buttonName);

  expect(onAnswer.mock.calls).toEqual([[expected]]);
});

test('the hardware back button resolves to false', async () => {
  const onAnswer = jest.fn();
  renderUi(<AskButton onAnswer={onAnswer} />);
  await pressButton('Ask');

  await act(async () => fireEvent(screen.getByTestId('confirm-dialog'), 'requestClose'));

  expect(onAnswer.mock.calls).toEqual([[false]]);
});
