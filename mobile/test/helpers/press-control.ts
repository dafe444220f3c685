import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime } from './render-app';

/** Presses the control with `role` and `name`, and runs the promises that the press starts. */
export async function pressControl(
  role: 'button' | 'checkbox' | 'link' | 'radio' | 'switch',
  name: string | RegExp,
): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

/** Presses a button, and advances the clock by 100 ms for the loads that the press starts. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await pressControl('button', name);
  await advanceTime(100);
}
