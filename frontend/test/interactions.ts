import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './environment';

/** Presses the element with `role` and `name`, and waits for the resulting responses. */
export async function pressByRole(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name: string | RegExp) {
  return pressByRole('button', name);
}

/** Replaces the text of the field with `label` and leaves the field. */
export async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent(screen.getByLabelText(label), 'blur');
  await advanceTime();
}
