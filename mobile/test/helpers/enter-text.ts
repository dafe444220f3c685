import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime } from './render-app';

export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}
