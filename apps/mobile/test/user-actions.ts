import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { advanceTime } from './advance-time';

/** Presses the button labeled `name`, and lets the resulting requests and renders finish. */
export async function pressButton(name: string | RegExp) {
  await userEvent.setup({ advanceTimers: jest.advanceTimersByTime }).press(screen.getByRole('button', { name }));
  await advanceTime();
}

/** Replaces the text of the input labeled `label`, and lets the resulting requests and renders finish. */
export async function fillField(label: string, text: string) {
  // `userEvent.paste` ends with a blur event, which throws if the new text has submitted the form and unmounted it.
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}
