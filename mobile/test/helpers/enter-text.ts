import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime } from './render-app';

/** Enters `text` one keystroke at a time, and leaves the focus in the field. */
export async function typeText(label: string, text: string): Promise<void> {
  for (let length = 0; length <= text.length; length++) {
    await enterText(label, text.slice(0, length));
  }
}

export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}
