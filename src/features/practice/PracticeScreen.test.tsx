import { screen } from '@testing-library/react-native';

import { pressButton, pressText, typeText } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { createTestServices } from '@test/services/createTestServices';

async function submitAnswer(text) {
  await typeText('Your answer', text);
  await pressButton('Check answer');
}

// The first exercise is then 210 g of water in 400 g of flour, and the phone is offline.
beforeEach(async () => {
  jest.spyOn(Math, 'random').mockReturnValue(0.0001);
  const services = createTestServices();
  services.setOnline(false);
  await renderApp({ url: '/practice', services });
});

afterEach(() => jest.mocked(Math.random).mockRestore());

test.each(['52.5', '၅၂.၅'])('the answer %s is correct', async (text) => {
  await submitAnswer(text);

  expect(screen.getByText('1 of 1 correct')).toBeOnTheScreen();
});

test('a wrong answer shows the right one and the working', async () => {
  await submitAnswer('34.4');

  expect(screen.getByText('You answered 34.4. The answer is 52.5%.')).toBeOnTheScreen();
  expect(screen.getByText('210 ÷ 400 × 100 = 52.5%')).toBeOnTheScreen();
});

test('an answer with too few decimals names the rounding as the cause', async () => {
  await submitAnswer('၅၃');

  expect(screen.getByText('Almost: check the rounding')).toBeOnTheScreen();
});

test('text that is not a number shows an error and does not count', async () => {
  await submitAnswer('abc');

  expect(screen.getByRole('alert')).toBeOnTheScreen();
  expect(screen.queryByText(/of 1 correct/)).toBeNull();
});

test('the next exercise starts with an empty answer', async () => {
  await submitAnswer('52.5');

  await pressButton('Next exercise');

  expect(screen.getByTestId('exercise-question')).toHaveTextContent(/^A recipe for 8 buns/);
  expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('');
});

test('a ppm exercise carries the disclaimer', async () => {
  await pressText('Preservative ppm');

  expect(screen.getByText(/^Estimates are for education/)).toBeOnTheScreen();
});
