import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

export async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

export async function pressText(text) {
  fireEvent.press(screen.getByText(text));
  await advanceTime();
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Presses a radio button, a checkbox or a switch. */
export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}
