import { fireEvent, screen } from '@testing-library/react-native';

import { durationsMs } from '@/theme';

import { advanceTime } from './renderApp';

/** Presses a control, and waits for the navigation or sheet transition that follows. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(durationsMs.fade);
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}
