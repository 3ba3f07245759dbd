import { screen, userEvent } from '@testing-library/react-native';
import { advanceTime } from './advance-time';

function createUser() {
  return userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
}

/** Presses the button labelled `name`, and lets the resulting requests and renders finish. */
export async function pressButton(name: string | RegExp) {
  await createUser().press(screen.getByRole('button', { name }));
  await advanceTime();
}

/** Replaces the text of the input labelled `label`, and lets the resulting requests and renders finish. */
export async function fillField(label: string, text: string) {
  await createUser().paste(screen.getByLabelText(label), text);
  await advanceTime();
}
