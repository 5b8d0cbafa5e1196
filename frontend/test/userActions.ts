import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './environment';

/** Presses the element and lets immediate responses render. */
export async function pressRole(role: string, name: string | RegExp) {
  const element = screen.getByRole(role, { name });
  await act(async () => void fireEvent.press(element));
  await advanceTime();
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export function pressButton(name: string | RegExp) {
  return pressRole('button', name);
}

/** Replaces the text of the field with the given label. */
export async function enterText(label: string, text: string) {
  const field = screen.getByLabelText(label);
  await act(async () => void fireEvent.changeText(field, text));
  await advanceTime();
}
